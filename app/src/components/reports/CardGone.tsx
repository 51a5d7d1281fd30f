import { EmptyState, Screen } from '@/components/ui';

export function CardGone({ title }: { title: string }) {
  return (
    <Screen title={title}>
      <EmptyState
        icon="document-text-outline"
        title="Nothing to export"
        text="Open the conversation and choose Export PDF again."
      />
    </Screen>
  );
}
