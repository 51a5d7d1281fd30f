import type { Card } from '@mls/core/contracts';
import type { ReactNode } from 'react';
import { Inline, Panel, Stack, Text } from '@/components/ui';
import { useUser } from '@/stores/sessionStore';
import { dataDateText } from '@/utils/mlsText';

interface Props {
  card: Pick<Card, 'dataDate'>;
  title: string;
  subtitle?: string;
  /** Compact buttons, such as Export PDF. */
  actions?: ReactNode;
  children: ReactNode;
}

/** What every card shares: its box, its title, its buttons and the date of its data. */
export function CardFrame({ card, title, subtitle, actions, children }: Props) {
  const invented = useUser()?.mls?.invented ?? false;
  return (
    <Panel testID="card" role="group" aria-label={title}>
      <Stack>
        <Text role="heading" variant="strong">
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" tone="secondary">
            {subtitle}
          </Text>
        )}
      </Stack>
      {children}
      {actions && (
        <Inline gap="sm" wrap>
          {actions}
        </Inline>
      )}
      <Text variant="tag" tone="faint">
        {dataDateText({ invented, dataDate: card.dataDate })}
      </Text>
    </Panel>
  );
}
