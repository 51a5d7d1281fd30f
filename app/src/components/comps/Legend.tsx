import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Inline, Text } from '@/components/ui';
import { space } from '@/theme';

export function Legend({ entries }: { entries: ({ label: string; mark: ReactNode } | null | false)[] }) {
  return (
    <Inline gap="md" wrap style={styles.legend}>
      {entries.map(
        (entry) =>
          entry && (
            <Inline key={entry.label} gap="xs">
              {entry.mark}
              <Text variant="tag" tone="secondary">
                {entry.label}
              </Text>
            </Inline>
          ),
      )}
    </Inline>
  );
}

const styles = StyleSheet.create({ legend: { rowGap: space.xs } });
