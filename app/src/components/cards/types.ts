import type { Card, Message } from '@mls/core/contracts';

export interface CardProps<Shown extends Card> {
  card: Shown;
  message: Message;
  /** Saves a changed card, such as a comp set that the server recomputed, in the cached thread. */
  onChange: (card: Card) => void;
  /** Sends a follow-up question. Absent while sending is not possible. */
  onAsk?: (text: string) => void;
}
