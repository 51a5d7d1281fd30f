import { EmptyState, Screen } from '@/components/ui';
import { StatusBanner } from './StatusBanner';

/** Stands in for Home and Chat while the membership is expired. */
export function LockedScreen() {
  return (
    <Screen title="MLS Assistant" leading="none" banner={<StatusBanner />}>
      <EmptyState
        icon="lock-closed-outline"
        title="Chat is locked"
        text="Membership is checked every 30 days. Your conversations will be here once you’re verified again."
      />
    </Screen>
  );
}
