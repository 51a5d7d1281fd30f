import { View } from 'react-native';
import { Text } from '@/components/ui';
import { size, space, themedStyles } from '@/theme';

export function Facts({ facts }: { facts: { label: string; value: string }[] }) {
  const styles = useStyles();
  return (
    <View style={styles.grid}>
      {facts.map(({ label, value }) => (
        <View key={label} accessible style={styles.fact}>
          <Text variant="caption" tone="secondary">
            {label}
          </Text>
          <Text selectable>{value}</Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingTop: space.xs,
    borderTopWidth: size.line,
    borderColor: colors.border,
  },
  fact: { width: '50%', paddingVertical: space.sm, paddingRight: space.sm },
}));
