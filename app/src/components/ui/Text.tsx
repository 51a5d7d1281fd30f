import { Text as NativeText, type TextProps } from 'react-native';
import { type Colors, type TextVariant, typography, useTheme } from '@/theme';

export const TONES = {
  plain: 'text',
  secondary: 'secondaryText',
  faint: 'faintText',
  accent: 'accentText',
  good: 'goodText',
  error: 'errorText',
  inverse: 'inverseText',
  onAccent: 'onAccent',
  onScrim: 'onScrim',
} as const satisfies Record<string, keyof Colors>;

export type Tone = keyof typeof TONES;

interface Props extends TextProps {
  variant?: TextVariant;
  tone?: Tone;
  align?: 'center' | 'right';
}

export function Text({ variant = 'row', tone = 'plain', align, style, ...props }: Props) {
  const color = useTheme().colors[TONES[tone]];
  return <NativeText {...props} style={[typography[variant], { color, textAlign: align }, style]} />;
}
