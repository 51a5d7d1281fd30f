import type { Vocabulary } from '../names/vocabulary';
import { findNames } from '../readers/names';
import { lengthOf, Message } from '../text/message';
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
  const names = findNames(message, vocabulary).filter((name) => !name.isGuess && lengthOf(name) > 1);
  const isInnocent = ({ from, to }: { from: number; to: number }) =>
    !message.at(PROTECTED, from) || !(message.at(PROTECTED, from)?.to === to || message.at(AREA, from + 1));
  message.claim(...names.filter(isInnocent));
}

/**
 * Refuses what sorts homes, places or people by a protected trait. Words alone do not decide it: a wheelchair user's
 * needs, a family's size and Indian Hills all pass.
 */
export function screenQuestion(text: string, vocabulary?: Vocabulary): Screening {
  const message = new Message(text, (word) => vocabulary?.words.has(word) ?? false);
  if (vocabulary) skipNames(message, vocabulary);
  const asksUnfairCopy = message.has(COPY) && screenCopy(text).length > 0;
  if (asksUnfairCopy || isSteering(message)) return { verdict: 'refuse', text: REFUSAL };
  const notes = new Set(findUnrated(message).map(({ note }) => note));
  return notes.size > 0 ? { verdict: 'redirect', text: [...notes].join(' ') } : { verdict: 'pass' };
}
