import { type CompsQuery, SubjectFacts } from '../../contracts';
import type { Clues } from '../readers/clues';
import { LONGEST_ADDRESS } from '../readers/homes';
import { isAboutSubject } from './comp-edits';
import type { Draft } from './draft';
import { says, valuesIn, wanted } from './evidence';
import { readFacts } from './facts';

const LONGEST_ANSWER = 5;

/** A number on its own, where square feet were asked for. */
function bareSize({ message, names }: Clues): SubjectFacts | undefined {
  const numbers = message.tokens.flatMap(({ number }) => number ?? []);
  const isBare = numbers.length === 1 && names.length === 0 && message.tokens.length <= LONGEST_ANSWER;
  return isBare && !numbers[0]?.money
    ? SubjectFacts.safeParse({ livingSqft: numbers[0]?.value }).data
    : undefined;
}

/** The comps question that was waiting for a home's facts or its ZIP, completed; nothing if the message gives neither. */
export function supplyFacts(waiting: CompsQuery, clues: Clues): Draft | undefined {
  const places = [...wanted(clues, 'city'), ...wanted(clues, 'zip')];
  const rest = { ...clues, wishes: clues.wishes.filter((wish) => !places.includes(wish)) };
  if (!isAboutSubject(rest) || (says(clues, 'homes', 'figures', 'agents', 'offices') && places.length > 0))
    return undefined;
  const stated = readFacts(rest);
  const size = clues.quantities.some(({ field }) => field !== 'price') ? undefined : bareSize(clues);
  const facts = { ...size, ...stated.facts };
  const address =
    'address' in waiting.home &&
    places.length > 0 &&
    [waiting.home.address, ...places.flatMap(valuesIn)].join(', ');
  if (!address && Object.keys(facts).length === 0) return undefined;
  const home = address ? { address: address.slice(0, LONGEST_ADDRESS) } : waiting.home;
  return { query: { ...waiting, home, facts: { ...waiting.facts, ...facts } }, unused: stated.unused };
}
