import { View } from 'react-native';
import { radius, size, space, themedStyles } from '@/theme';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import type { TagTone } from './Tag';
import { Text } from './Text';

const ICONS: Record<TagTone, IconName> = {
  secondary: 'information-circle-outline',
  accent: 'warning-outline',
  good: 'checkmark-circle-outline',
  error: 'alert-circle-outline',
};

interface Props {
  text: string;
  tone?: TagTone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

/** A line of news, a warning or a failure, with what to do about it. */
export function Notice({ text, tone = 'secondary', icon = ICONS[tone], action }: Props) {
  const styles = useStyles();
  return (
    <View
      role={tone === 'error' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.notice, styles[tone]]}
    >
      <Icon name={icon} tone={tone} size={size.iconSmall} />
      <Text variant="small" style={styles.text}>
        {text}
      </Text>
      {action && <Button kind="quiet" compact {...action} style={styles.action} />}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
  },
  text: { flex: 1, paddingVertical: space.md },
  action: { marginRight: -space.md },
  secondary: { backgroundColor: colors.raised },
  accent: { backgroundColor: colors.accentSoft },
  good: { backgroundColor: colors.goodSoft },
  error: { backgroundColor: colors.errorSoft },
}));
