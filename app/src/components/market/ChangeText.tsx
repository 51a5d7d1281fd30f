import type { Change, Metric } from '@mls/core/contracts';
import { formatChange } from '@mls/core/statistics';
import { Text } from '@/components/ui';

/** Up is good news for a seller and bad for a buyer, so both directions share one color. */
export function ChangeText({
  metric,
  change,
  align,
}: {
  metric: Metric;
  change?: Change | null;
  align?: 'right';
}) {
  if (!change || change.verdict === 'tooFew') return null;
  const isClear = change.verdict !== 'steady';
  return (
    <Text variant={isClear ? 'tag' : 'axis'} tone={isClear ? 'accent' : 'secondary'} align={align}>
      {formatChange(metric, change)}
    </Text>
  );
}
