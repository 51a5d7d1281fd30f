import { fileURLToPath } from 'node:url';
import { scriptedReplies } from '../../src/demo/scripted-replies';

/** Replays fixtures/replies.json, and echoes any other question. */
export const scripted = await scriptedReplies(
  fileURLToPath(new URL('../fixtures/replies.json', import.meta.url)),
  async ({ text, history }, write) => {
    write.text(`You said **${text}** after ${history.length} messages`);
    return { outcome: 'answered', query: null, readAs: [], candidates: [] };
  },
);
