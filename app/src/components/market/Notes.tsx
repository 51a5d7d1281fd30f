import { Text } from '@/components/ui';

/** What limits a card's figures. */
export function Notes({ notes }: { notes: string[] }) {
  if (notes.length === 0) return null;
  return (
    <Text variant="caption" tone="secondary">
      {notes.join(' ')}
    </Text>
  );
}
