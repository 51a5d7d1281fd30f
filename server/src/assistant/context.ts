import { createVocabulary, type Previous, type ReadingContext } from '@mls/core/questions';
import { findMember } from '../accounts/roster';
import type { History } from '../conversations/messages';
import type { Turn } from '../conversations/responder';
import { perDataLoad } from '../listings/derived';
import { directoryOf } from '../listings/directory';

const vocabularyOf = perDataLoad(async (mls) => createVocabulary((await directoryOf(mls)).names));

function previousIn(history: History): Previous | undefined {
  const replies = history.filter(({ role, status }) => role === 'assistant' && status === 'done');
  const latest = replies.at(-1);
  if (!latest) return undefined;
  const asked = replies.findLast(({ query }) => query);
  return {
    query: asked?.query ?? null,
    outcome: latest.outcome,
    resultIds: asked?.digests[0]?.resultIds ?? [],
    candidates: latest.candidates,
  };
}

/** What a question may lean on without saying it: the day, the asker and the conversation so far. */
export async function contextOf({ agent, history }: Turn): Promise<ReadingContext> {
  const member = await findMember(agent.mls, agent.memberId);
  return {
    today: agent.mls.today,
    vocabulary: await vocabularyOf(agent.mls),
    asker: { memberId: agent.memberId, officeId: member?.officeId ?? null },
    previous: previousIn(history),
    hasCompSet: history.some(({ digests }) => digests.some(({ type }) => type === 'comps')),
  };
}
