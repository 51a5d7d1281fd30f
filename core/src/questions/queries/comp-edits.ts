import type { CompsEditQuery } from '../../contracts';
import type { Clues } from '../readers/clues';
import type { Edits } from '../readers/edits';
import type { Draft } from './draft';
import { hasPlace, says, wanted } from './evidence';
import { readFacts } from './facts';

/** Whether the rest of the message could be about the subject, and not a new question. */
export const isAboutSubject = (clues: Clues) =>
  clues.homes.length === 0 &&
  !hasPlace(clues) &&
  clues.metrics.length === 0 &&
  wanted(clues, 'status').length === 0 &&
  !says(clues, 'afresh', 'nearby', 'middle', 'count', 'market') &&
  !(says(clues, 'list', 'wish') && !says(clues, 'it', 'comps')) &&
  !clues.quantities.some(({ field, isAssumed }) => field === 'price' && !isAssumed) &&
  !/\b(homes|houses|condos|listings|townhomes|townhouses)\b/i.test(clues.message.text);

export function buildCompsEdit(edits: Edits, clues: Clues): Draft | undefined {
  const { facts, unused } = readFacts(clues);
  const query: CompsEditQuery = {
    kind: 'compsEdit',
    ...edits,
    ...(Object.keys(facts).length > 0 && { facts }),
  };
  if (Object.keys(query).length === 1 || !isAboutSubject(clues)) return undefined;
  return {
    query,
    unused: [...unused, ...clues.periods, ...clues.quantities.filter(({ field }) => field === 'price')],
  };
}
