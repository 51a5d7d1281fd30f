import type { Card } from '@mls/core/contracts';
import { formatDay } from '@mls/core/format';
import type { ReactNode } from 'react';
import { Inline, Panel, Stack, Text } from '@/components/ui';
import { useUser } from '@/stores/sessionStore';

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
  const source = useUser()?.mls?.invented ? 'Invented demo data' : 'MLS data';
  return (
    <Panel role="group" aria-label={title}>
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
        {source} as of {formatDay(card.dataDate)}
      </Text>
    </Panel>
  );
}
