import type { ListingStatus } from '@mls/core/contracts';
import { STATUS_LABELS } from '@mls/core/format';
import { Tag, type TagTone } from '@/components/ui';

const TONES: Partial<Record<ListingStatus, TagTone>> = { active: 'good', pending: 'accent' };

export function StatusTag({ status }: { status: ListingStatus }) {
  return <Tag label={STATUS_LABELS[status]} tone={TONES[status]} />;
}
