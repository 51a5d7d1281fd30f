import { CardGone } from '@/components/reports/CardGone';
import { ReportForm } from '@/components/reports/ReportForm';
import { useCard } from '@/hooks/useCard';
import type { ScreenProps } from '@/navigation/routes';

export function ReportOptionsScreen({ route }: ScreenProps<'ReportOptions'>) {
  const card = useCard(route.params, 'comps');
  return card ? <ReportForm address={route.params} card={card} /> : <CardGone title="Personalize" />;
}
