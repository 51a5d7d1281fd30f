import type { Card } from '@mls/core/contracts';
import type { ComponentType } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { CompsCardView } from '@/components/comps/CompsCardView';
import { ProductionCardView } from '@/components/market/ProductionCardView';
import { StatsCardView } from '@/components/market/StatsCardView';
import { Notice } from '@/components/ui';
import { reportCrash } from '@/services/crashReports';
import { ListingsCardView } from './ListingsCardView';
import type { CardProps } from './types';

const VIEWS: { [Type in Card['type']]: ComponentType<CardProps<Card & { type: Type }>> } = {
  listings: ListingsCardView,
  comps: CompsCardView,
  stats: StatsCardView,
  agents: ProductionCardView,
  offices: ProductionCardView,
};

/** One card that cannot be drawn must not blank its thread. */
export function CardView(props: CardProps<Card>) {
  const View = VIEWS[props.card.type] as ComponentType<CardProps<Card>>;
  return (
    <ErrorBoundary
      onError={reportCrash}
      resetKeys={[props.card]}
      fallback={<Notice tone="error" text="This result can’t be shown. Ask again for a fresh one." />}
    >
      <View {...props} />
    </ErrorBoundary>
  );
}
