import { Text } from '@/components/ui';
import { useUser } from '@/stores/sessionStore';
import { dataDateText } from '@/utils/mlsText';

/** When the agent's MLS data was last current, and whether it is the demo's. */
export function DataDate({ align }: { align?: 'center' }) {
  const mls = useUser()?.mls;
  if (!mls) return null;
  return (
    <Text variant="tag" tone="faint" align={align}>
      {dataDateText(mls)}
    </Text>
  );
}
