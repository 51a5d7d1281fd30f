import type { AddressCandidate, Card, Outcome, Query } from '@mls/core/contracts';
import type { Agent } from '../accounts/accounts';
import type { Services } from '../platform/services';
import type { History } from './messages';

/** One question, and all that its answer may draw on. */
export interface Turn {
  services: Services;
  agent: Agent;
  conversationId: string;
  /** The id of the reply being written. Its row exists, so other rows may refer to it. */
  messageId: string;
  text: string;
  history: History;
  /** Aborts when the agent stops the reply. */
  signal: AbortSignal;
}

export interface ReplyWriter {
  text: (text: string) => void;
  card: (card: Card) => void;
}

export interface Ending {
  outcome: Outcome;
  /** What a follow-up builds on. */
  query: Query | null;
  readAs: string[];
  candidates: AddressCandidate[];
}

/** Writes the reply to a question: the assistant, or a scripted stand-in. */
export type Responder = (turn: Turn, write: ReplyWriter) => Promise<Ending>;
