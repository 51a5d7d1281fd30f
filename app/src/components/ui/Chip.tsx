import { View } from 'react-native';
import { radius, size, space, themedStyles } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  onPress: () => void;
  icon?: IconName;
  /** Given where the chip is one of a set of choices. */
  selected?: boolean;
  disabled?: boolean;
}

export function Chip({ label, onPress, icon, selected, disabled }: Props) {
  const styles = useStyles();
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={selected}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.chip, selected && styles.selected]}>
        {icon && <Icon name={icon} size={size.iconSmall} tone={selected ? 'inverse' : 'accent'} />}
        <Text variant="small" tone={selected ? 'inverse' : 'plain'} style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  target: { justifyContent: 'center', maxWidth: '100%' },
  chip: {
    minHeight: size.chip,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.bubble,
    borderWidth: size.line,
    borderColor: colors.border,
    backgroundColor: colors.panel,
  },
  selected: { backgroundColor: colors.inverse, borderColor: colors.inverse },
  label: { flexShrink: 1 },
}));
