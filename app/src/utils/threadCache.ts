import { userCache } from './cache';
import type { Thread } from './thread';

// Android's AsyncStorage reads at most 2 MB a row and holds 6 MB in all; a browser holds about 5 million characters.
export const THREAD_CHARACTERS = 1_500_000;
export const TOTAL_CHARACTERS = 4_000_000;

const INDEX = 'threads';
const keyOf = (id: string) => `thread:${id}`;

/** The saved threads and their lengths, most recently saved first. */
type Index = [id: string, length: number][];

function serialize(thread: Thread): string {
  const text = JSON.stringify(thread);
  if (text.length <= THREAD_CHARACTERS) return text;
  const newerPart = thread.messages.slice(Math.ceil(thread.messages.length / 4));
  return serialize({ messages: newerPart, olderCursor: null, trimmed: true });
}

/** Makes room by dropping the threads that were used longest ago. With no text, it removes the thread. */
async function store(id: string, text: string | null) {
  const others = (JSON.parse((await userCache.getItem(INDEX)) ?? '[]') as Index).filter(
    ([other]) => other !== id,
  );
  const kept: Index = text === null ? [] : [[id, text.length]];
  let total = text?.length ?? 0;
  for (const [other, length] of others) {
    total += length;
    if (total <= TOTAL_CHARACTERS) kept.push([other, length]);
    else await userCache.removeItem(keyOf(other));
  }
  await userCache.setItem(INDEX, JSON.stringify(kept));
  await (text === null ? userCache.removeItem(keyOf(id)) : userCache.setItem(keyOf(id), text));
}

// Writes take turns, because each rewrites the index.
let writing = Promise.resolve();
const inTurn = (write: () => Promise<void>) => (writing = writing.then(write, write));

export const threadCache = {
  read: async (id: string) => JSON.parse((await userCache.getItem(keyOf(id))) ?? 'null') as Thread | null,
  write: (id: string, thread: Thread) => inTurn(() => store(id, serialize(thread))),
  remove: (id: string) => inTurn(() => store(id, null)),
};
