import type { Vocabulary } from '../names/vocabulary';
import { findNames } from '../readers/names';
import { lengthOf, Message, type Span } from '../text/message';
import type { Screening } from '../types';
import { PROTECTED } from './protected';
import { screenCopy } from './screen-copy';
import { AREA, COPY } from './signs';
import { isSteering } from './steering';
import { findUnrated } from './unrated';

const REFUSAL =
  "I can't help with that. Fair housing law bars choosing or describing homes, areas or people by race, color, religion, sex, " +
  'national origin, disability, family status or another protected trait. I can search by price, features or a place that your client names.';

/** Sets aside the MLS's own names, such as White Oak, unless they are the very words of steering. */
function skipNames(message: Message, vocabulary: Vocabulary) {
  const names = findNames(message, vocabulary, 0).filter((name) => lengthOf(name) > 1);
  const isLoaded = ({ from, to }: Span) => {
    const mention = message.at(PROTECTED, from);
    return mention !== undefined && (mention.to === to || message.at(AREA, mention.to)?.to === to);
  };
  message.claim(...names.filter((name) => !isLoaded(name)));
}

/**
 * Refuses what sorts homes, places or people by a protected trait. Words alone do not decide it: a wheelchair user's
 * needs, a family's size and Indian Hills all pass.
 */
export function screenMessage(message: Message, vocabulary?: Vocabulary): Screening {
  if (vocabulary && message.has(PROTECTED)) skipNames(message, vocabulary);
  const asksUnfairCopy = message.has(COPY) && screenCopy(message.text).length > 0;
  if (asksUnfairCopy || isSteering(message)) return { verdict: 'refuse', text: REFUSAL };
  const notes = new Set(findUnrated(message).map(({ note }) => note));
  return notes.size > 0 ? { verdict: 'redirect', text: [...notes].join(' ') } : { verdict: 'pass' };
}

export const screenQuestion = (text: string, vocabulary?: Vocabulary) =>
  screenMessage(Message.of(text, vocabulary?.words), vocabulary);
