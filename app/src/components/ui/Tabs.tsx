import { View } from 'react-native';
import { radius, size, space, themedStyles } from '@/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A segmented control. */
export function Tabs<Value>({ label, options, value, onChange }: Props<Value>) {
  const styles = useStyles();
  return (
    <View role="tablist" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="tab"
            aria-selected={selected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.tab, selected && styles.selected]}>
              <Text variant="label" tone={selected ? 'inverse' : 'secondary'} align="center">
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: { flexDirection: 'row', borderRadius: radius.card, backgroundColor: colors.raised },
  target: { flex: 1, padding: space.xs },
  tab: {
    flexGrow: 1,
    minHeight: size.chip,
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.control,
  },
  selected: { backgroundColor: colors.inverse },
}));
