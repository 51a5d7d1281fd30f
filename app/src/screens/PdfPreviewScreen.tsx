import { CardGone } from '@/components/reports/CardGone';
import { PdfPreview } from '@/components/reports/PdfPreview';
import { useCard } from '@/hooks/useCard';
import type { ScreenProps } from '@/navigation/routes';

export function PdfPreviewScreen({ route }: ScreenProps<'PdfPreview'>) {
  const card = useCard(route.params, 'listings', 'comps', 'stats');
  return card ? <PdfPreview address={route.params} card={card} /> : <CardGone title="PDF" />;
}
