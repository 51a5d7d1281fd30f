import type { Card } from '@mls/core/contracts';
import { useEffect } from 'react';
import type { CardAddress } from '@/navigation/routes';
import { useThreadStore } from '@/stores/threadStore';

/** A card of a cached thread; undefined if it is gone or of another type. */
export function useCard<Type extends Card['type']>(
  { conversationId, messageId, cardIndex }: CardAddress,
  ...types: Type[]
) {
  useEffect(() => void useThreadStore.getState().restore(conversationId), [conversationId]);
  const card = useThreadStore(
    (state) =>
      state.threads[conversationId]?.messages.find(({ id }) => id === messageId)?.cards[Number(cardIndex)],
  );
  return types.some((type) => type === card?.type) ? (card as Card & { type: Type }) : undefined;
}
