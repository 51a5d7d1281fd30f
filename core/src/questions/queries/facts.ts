import { PropertyType, SubjectFacts } from '../../contracts';
import type { Clues } from '../readers/clues';
import type { RangeField } from '../readers/units';
import type { Span } from '../text/message';
import { isWanted, valuesIn } from './evidence';

const MEASURED: Partial<Record<RangeField, keyof SubjectFacts>> = {
  beds: 'beds',
  baths: 'bathsTotal',
  sqft: 'livingSqft',
  lotSqft: 'lotSqft',
  yearBuilt: 'yearBuilt',
  stories: 'stories',
  garage: 'garageSpaces',
};
const FLAGS = new Set(['pool', 'waterfront', 'view', 'fireplace']);

/** "The house at 9 Elm St" says no more than "the home" does. */
const isLooseHouse = ({ message }: Clues, { from, to }: Span) =>
  message.word(from) === 'house' &&
  to === from + 1 &&
  /^(the|this|that|their|his|her|my|sellers|clients)$/.test(message.word(from - 1));

/** What the agent says about one home, and the criteria in the message that are no such fact. */
export function readFacts(clues: Clues): { facts: SubjectFacts; unused: Span[] } {
  const facts: SubjectFacts = {};
  const unused: Span[] = [];
  const state = (span: Span, fact: object) => {
    const checked = SubjectFacts.safeParse(fact);
    if (checked.success) Object.assign(facts, checked.data);
    else unused.push(span);
  };

  for (const quantity of clues.quantities) {
    const fact = MEASURED[quantity.field];
    const bounds = Object.values(quantity.range);
    const middle = bounds.reduce((sum, bound) => sum + bound, 0) / bounds.length;
    if (fact)
      state(quantity, { [fact]: fact === 'bathsTotal' || fact === 'stories' ? middle : Math.round(middle) });
    else if (quantity.field !== 'price') unused.push(quantity);
  }
  for (const wish of clues.wishes) {
    const { field } = wish.feature;
    if (FLAGS.has(field)) state(wish, { [field]: isWanted(wish) });
    else if (field === 'garage' && !isWanted(wish)) facts.garageSpaces = 0;
    else if (field === 'remarks') unused.push(wish);
    else if (field === 'type' && isWanted(wish) && !isLooseHouse(clues, wish))
      facts.propertyType = PropertyType.parse(valuesIn(wish)[0]);
  }
  return { facts, unused };
}
