import damerau from 'damerau-levenshtein';
import { distance } from 'fastest-levenshtein';

const LONG_NAME = 9;

const digitsOf = (text: string) => text.replaceAll(/\D/g, '');

/** Letters and digits alone, so that Harborview is Harbor View and 5 is 5th. */
export const squeeze = (text: string) => text.replaceAll(/(?<=\d)(st|nd|rd|th)\b| /g, '');

/** One slip of the finger, or two in a long name. A different number is never a slip. */
export function isTypoOf(typed: string, known: string) {
  const allowed = known.length >= LONG_NAME ? 2 : 1;
  // The first two tests are quick, and rule out nearly every name before the slow one that knows of swaps.
  return (
    Math.abs(typed.length - known.length) <= allowed &&
    distance(typed, known) <= 2 * allowed &&
    damerau(typed, known).steps <= allowed &&
    digitsOf(typed) === digitsOf(known)
  );
}
