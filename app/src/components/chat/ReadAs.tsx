import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, Inline, Stack, Tag, Text, Touchable } from '@/components/ui';
import { size, space } from '@/theme';

/** How the question was read: one line, which opens to every criterion. */
export function ReadAs({ criteria }: { criteria: string[] }) {
  const [open, setOpen] = useState(false);
  return (
    <Stack style={styles.note}>
      <Touchable aria-expanded={open} onPress={() => setOpen(!open)} style={styles.line}>
        <Icon name={open ? 'chevron-down' : 'chevron-forward'} tone="faint" size={size.iconSmall} />
        <Text variant="caption" tone="faint" numberOfLines={1} style={styles.text}>
          {open ? 'Read as' : `Read as: ${criteria.join(' · ')}`}
        </Text>
      </Touchable>
      {open && (
        <Inline gap="xs" wrap style={styles.criteria}>
          {criteria.map((criterion) => (
            <Tag key={criterion} label={criterion} />
          ))}
        </Inline>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  note: { marginVertical: -space.md },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  text: { flex: 1 },
  criteria: { paddingBottom: space.md },
});
