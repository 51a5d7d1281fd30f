import { escapeMarkdown, joinWords } from '../../format';
import type { Clues } from '../readers/clues';
import type { ReplyReading } from '../types';
import { countDetails, namesHomes, says, wanted } from './evidence';

const OFFER =
  'I can search listings, pull comps, give market statistics, review your listings, and research agents and offices.';

const HELP = `I answer from your MLS's data. For example:

- **Search:** “3-bed houses under 500k with a pool”, then “only the ones built after 2010”
- **Comps:** “comps for” an address or MLS number, then “drop the highest” or “it has 2,100 sq ft”
- **Market:** “median price by ZIP this year” or “is it a buyer's market?”
- **Your listings:** “my pending listings” or “review my listing at” an address
- **Agents and offices:** “top offices by volume last year”, or a name`;

export const reply = (outcome: ReplyReading['outcome'], text: string): ReplyReading => ({
  kind: 'reply',
  outcome,
  text,
});

export const quoted = (words: string[]) => joinWords(words.map((each) => `“${escapeMarkdown(each)}”`));

/** The honest answer to a question that MLS data cannot settle, unless homes or figures were asked for as well. */
export function declineOffTopic(clues: Clues): ReplyReading | undefined {
  const { topics, unrated } = clues;
  if (topics.length + unrated.length === 0) return undefined;
  const isRental =
    topics.includes('rents or leases') &&
    wanted(clues, 'status').every(({ from }) => clues.message.word(from) === 'available') &&
    !clues.quantities.some(({ field }) => field === 'price');
  const isQuestion =
    /^(how|is|are|does|do|will|can|should|would|whats|what|who|when)$/.test(clues.message.word(0)) &&
    !says(clues, 'list') &&
    wanted(clues, 'status').length === 0;
  const asksHomes =
    !isQuestion &&
    (countDetails(clues) > Number(!namesHomes(clues) && unrated.length === 0) ||
      (namesHomes(clues) &&
        (unrated.length > 0 ||
          says(clues, 'list') ||
          (!/\?/.test(clues.message.text) && clues.wishes.length > 0))));
  const asksFigures =
    (says(clues, 'comps', 'market') || clues.metrics.some((metric) => metric !== 'medianDom')) &&
    !topics.includes('the future');
  if (!isRental && (asksHomes || asksFigures)) return undefined;
  const missing =
    topics.length > 0
      ? [`I work from the MLS's sale listings, which can't tell you about ${topics.join(', or ')}.`]
      : [];
  return reply('unsupported', [...unrated, ...missing, OFFER].join(' '));
}

/** The answer to a message that asks nothing of the MLS. */
export function smallTalk(clues: Clues): ReplyReading {
  const isBrief = clues.unread.length === 0;
  if (says(clues, 'help') && (isBrief || clues.message.tokens.length < 6)) return reply('answered', HELP);
  if (says(clues, 'afresh') && isBrief)
    return reply('clarify', 'Starting fresh. What would you like to look up?');
  if (says(clues, 'greeting') && isBrief) return reply('answered', `Hello. ${OFFER}`);
  if (says(clues, 'thanks') && isBrief) return reply('answered', 'Glad to help.');
  return reply('unsupported', `I couldn't read that as a question about the MLS. ${OFFER}`);
}
