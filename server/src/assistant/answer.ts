import type { AddressCandidate, Card, Outcome, Query } from '@mls/core/contracts';
import type { Turn } from '../conversations/responder';

export interface Answer {
  outcome: Outcome;
  /** Markdown that leads with the answer, and quotes only figures that code computed. */
  text: string;
  /** The card that answers the question comes first. */
  cards?: Card[];
  candidates?: AddressCandidate[];
  /** The Query for a follow-up to build on, where it differs from the one asked: with its home resolved, say. */
  query?: Query;
}

export type Answerer<Asked extends Query> = (query: Asked, turn: Turn) => Promise<Answer>;
