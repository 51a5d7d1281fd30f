import { Query } from '@mls/core/contracts';
import type { Responder } from '../conversations/responder';
import { runQuery } from './run-query';

export const assistant: Responder = async (turn, write) => {
  const query = Query.parse(JSON.parse(turn.text));
  const answer = await runQuery(query, turn);
  write.text(answer.text);
  for (const card of answer.cards ?? []) write.card(card);
  return {
    outcome: answer.outcome,
    query: answer.query ?? query,
    readAs: [],
    candidates: answer.candidates ?? [],
  };
};
