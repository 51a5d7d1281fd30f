import type { CompsCard } from '@mls/core/contracts';
import { CardFrame } from '@/components/cards/CardFrame';
import type { CardProps } from '@/components/cards/types';
import { Text } from '@/components/ui';

export function CompsCardView({ card }: CardProps<CompsCard>) {
  return (
    <CardFrame card={card} title={card.data.compSet.subjectAddress}>
      <Text>{card.summary}</Text>
    </CardFrame>
  );
}
