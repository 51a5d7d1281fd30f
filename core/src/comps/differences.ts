import { formatCondition, gradeOf } from '../condition';
import type { HomeFacts } from '../contracts';
import { countOf, formatLot, formatNumber, formatSqft } from '../format';

/** Lots within this share of each other read as alike. */
const NOTABLE_LOT_GAP = 0.2;

type Compare = (comp: HomeFacts, subject: HomeFacts) => string | false;
type FactOf<Value> = {
  [Fact in keyof HomeFacts]: HomeFacts[Fact] extends Value | null ? Fact : never;
}[keyof HomeFacts];

const measured =
  (fact: FactOf<number>, say: (gap: number, isMore: boolean) => string): Compare =>
  (comp, subject) => {
    const [theirs, ours] = [comp[fact], subject[fact]];
    return theirs !== null && ours !== null && theirs !== ours && say(Math.abs(theirs - ours), theirs > ours);
  };

const counted = (fact: FactOf<number>, one: string, many = `${one}s`) =>
  measured(
    fact,
    (gap, isMore) => `${formatNumber(gap)} ${isMore ? 'more' : 'fewer'} ${gap > 1 ? many : one}`,
  );

/** Listings rarely say "no pool", so a comp's pool is worth naming unless the subject is known to have one. */
const featured =
  (fact: FactOf<boolean>, has: string, lacks: string): Compare =>
  (comp, subject) =>
    comp[fact] ? !subject[fact] && has : comp[fact] === false && !!subject[fact] && lacks;

const lot: Compare = ({ lotSqft: theirs }, { lotSqft: ours }) =>
  !!theirs &&
  !!ours &&
  Math.abs(theirs / ours - 1) > NOTABLE_LOT_GAP &&
  `${theirs > ours ? 'Larger' : 'Smaller'} lot: ${formatLot(theirs)}`;

const condition: Compare = ({ conditionScore: theirs }, { conditionScore: ours }) =>
  theirs !== null &&
  ours !== null &&
  gradeOf(theirs) !== gradeOf(ours) &&
  `${theirs > ours ? 'Better' : 'Worse'} condition: ${formatCondition(theirs)}`;

const COMPARISONS: Compare[] = [
  measured('livingSqft', (gap, isMore) => `${formatSqft(gap)} ${isMore ? 'larger' : 'smaller'}`),
  counted('beds', 'bed'),
  counted('bathsTotal', 'bath'),
  measured('yearBuilt', (gap, isMore) => `${countOf(gap, 'year')} ${isMore ? 'newer' : 'older'}`),
  condition,
  featured('waterfront', 'On the water', 'Not on the water'),
  featured('pool', 'Has a pool', 'No pool'),
  featured('view', 'Has a view', 'No view'),
  lot,
  counted('garageSpaces', 'garage space'),
  counted('stories', 'story', 'stories'),
];

/** How a comp differs from the subject, a phrase each. */
export const differencesOf = (comp: HomeFacts, subject: HomeFacts) =>
  COMPARISONS.map((compare) => compare(comp, subject)).filter((phrase) => phrase !== false);
