import { formatCondition, gradeOf } from '@mls/core/condition';
import type { Grade } from '@mls/core/contracts';
import { Tag, type TagTone } from '@/components/ui';

const TONES: Record<Grade, TagTone> = {
  C1: 'good',
  C2: 'good',
  C3: 'secondary',
  C4: 'accent',
  C5: 'error',
  C6: 'error',
};

/** `invented` marks the demo's made-up scores. */
export function GradeBadge({ score, invented }: { score: number; invented?: boolean }) {
  return (
    <Tag label={`${formatCondition(score)}${invented ? ' · invented' : ''}`} tone={TONES[gradeOf(score)]} />
  );
}
