import Ionicons from '@expo/vector-icons/Ionicons';
import { size as sizes, useTheme } from '@/theme';
import { type Tone, TONES } from './Text';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  tone?: Tone;
  size?: number;
}

export function Icon({ name, tone = 'plain', size = sizes.icon }: Props) {
  return <Ionicons aria-hidden name={name} size={size} color={useTheme().colors[TONES[tone]]} />;
}
