import { Criteria, type NumberRange, type Period, PLACE_FIELDS } from '../../contracts';
import type { Clues } from '../readers/clues';
import { EARLIEST_DAY } from '../readers/periods';
import type { Quantity } from '../readers/quantities';
import { NEARBY_MILES } from '../readers/radius';
import type { Wish } from '../readers/wishes';
import { isPlace, isWanted, says } from './evidence';
import { compact, omit } from './objects';

type ListField = keyof NonNullable<Criteria['not']>;
type Lists = Partial<Record<ListField, string[]>>;

const LONGEST_LIST = 50;

export function yearsOf({ from, to }: Period): NumberRange {
  const [gte, lte] = [from, to].map((day) => Number(day.slice(0, 4)));
  return from === EARLIEST_DAY ? { lte } : { gte, lte };
}

const lowest = ({ gt, gte }: NumberRange) => gt ?? gte;
const highest = ({ lt, lte }: NumberRange) => lt ?? lte;

/** A new bound replaces the one on its side, and keeps the other unless they clash. */
function mergeRange(earlier: NumberRange | undefined, { range, isAssumed }: Quantity): NumberRange {
  if (!earlier) return range;
  const [bound, ...others] = Object.keys(earlier);
  const [value] = Object.values(range);
  if (isAssumed)
    return bound && others.length === 0 && (bound !== 'eq' || 'eq' in range)
      ? { [bound]: value }
      : 'lte' in range
        ? mergeBounds(earlier, range)
        : range;
  return mergeBounds(earlier, range);
}

function mergeBounds(earlier: NumberRange, range: NumberRange): NumberRange {
  if (range.eq !== undefined || earlier.eq !== undefined) return range;
  const floor = lowest(range) === undefined ? earlier : range;
  const ceiling = highest(range) === undefined ? earlier : range;
  if ((lowest(floor) ?? -Infinity) >= (highest(ceiling) ?? Infinity)) return range;
  return compact({ gt: floor.gt, gte: floor.gte, lt: ceiling.lt, lte: ceiling.lte });
}

/** Applies one message's clues to the criteria so far. */
class CriteriaDraft {
  private rest: Criteria;
  private readonly lists: Lists;
  private readonly excluded: Lists;
  /** Lists that this message has set, which its further mentions extend. */
  private readonly touched = new Set<string>();

  constructor(
    private readonly earlier: Criteria,
    private readonly clues: Clues,
  ) {
    const { status, type, city, zip, subdivision, county, agent, office, remarks, not, ...rest } = omit(
      earlier,
      ...clues.waived,
    ) as Criteria;
    this.rest = rest;
    this.lists = { status, type, city, zip, subdivision, county, agent, office, remarks };
    this.excluded = omit(not ?? {}, ...(clues.waived.filter((field) => field in this.lists) as ListField[]));
    if (
      says(clues, 'everywhere') &&
      !clues.wishes.some((wish) => isPlace(wish.feature.field) && isWanted(wish))
    )
      this.clearPlaces();
  }

  private clearPlaces() {
    for (const field of PLACE_FIELDS) this.lists[field] = undefined;
    this.rest = omit(this.rest, 'near', 'anyPlace');
  }

  private include(field: ListField, values: string[], wish: Wish) {
    const family = isPlace(field) ? 'place' : field === 'agent' || field === 'office' ? 'member' : field;
    const isAdded =
      wish.stance === 'add' ||
      (family === 'place' &&
        says(this.clues, 'compare') &&
        this.clues.wishes.filter(({ feature }) => isPlace(feature.field)).length === 1);
    const isReplaced =
      field === 'remarks'
        ? says(this.clues, 'instead') && !this.touched.has(family)
        : wish.isCorrection || !(isAdded || this.touched.has(family));
    if (isReplaced && family === 'place') this.clearPlaces();
    else if (isReplaced)
      for (const each of family === 'member' ? (['agent', 'office'] as const) : [field])
        this.lists[each] = undefined;
    if (field === 'status' && isAdded) this.lists.status ??= ['active'];
    // With no type given every dwelling already counts, so "condos too" changes nothing.
    const isCovered =
      field === 'type' &&
      isAdded &&
      !this.lists.type &&
      Object.keys(this.earlier).length > 0 &&
      !values.includes('land');
    const isRestored =
      isAdded && !this.lists[field] && values.some((value) => this.excluded[field]?.includes(value));
    this.strike(this.excluded, field, values);
    if (isCovered || isRestored) return;
    const hasOtherPlaces = PLACE_FIELDS.some((other) => other !== field && this.lists[other]);
    if (family === 'place' && hasOtherPlaces && (isAdded || wish.isAlternative)) this.rest.anyPlace = true;
    this.touched.add(family);
    this.lists[field] = [...new Set([...(this.lists[field] ?? []), ...values])].slice(0, LONGEST_LIST);
  }

  /** Takes values off a list, and tells whether any was on it. */
  private strike(lists: Lists, field: ListField, values: string[]) {
    const before = lists[field] ?? [];
    const kept = before.filter((value) => !values.includes(value));
    lists[field] = kept.length > 0 ? kept : undefined;
    return kept.length < before.length;
  }

  private list(field: ListField, values: string[], wish: Wish) {
    if (isWanted(wish)) return this.include(field, values, wish);
    const wasListed = this.strike(this.lists, field, values);
    if (wish.stance === 'waive') this.strike(this.excluded, field, values);
    const isNarrowed = field !== 'remarks' && this.lists[field] !== undefined;
    if (
      wish.stance === 'waive' ||
      (wasListed && wish.stance === 'remove') ||
      isNarrowed ||
      field === 'status'
    )
      return;
    this.excluded[field] = [...new Set([...(this.excluded[field] ?? []), ...values])].slice(0, LONGEST_LIST);
  }

  wish(wish: Wish) {
    const { feature, stance } = wish;
    if ('values' in feature) return this.list(feature.field, feature.values, wish);
    const { field } = feature;
    const wasSet = this.rest[field] !== undefined || (field === 'hoa' && this.rest.hoaFee !== undefined);
    if (stance === 'waive' || (stance === 'remove' && wasSet)) {
      this.rest = omit(this.rest, field, ...(field === 'hoa' ? (['hoaFee'] as const) : []));
    } else if (feature.field === 'garage') {
      this.rest.garage = isWanted(wish) ? (this.rest.garage ?? { gte: 1 }) : { eq: 0 };
    } else {
      this.rest[feature.field] = isWanted(wish) !== (feature.isAbsent ?? false);
    }
  }

  quantity(quantity: Quantity) {
    this.rest[quantity.field] = mergeRange(this.rest[quantity.field], quantity);
    if (quantity.field === 'hoaFee') this.rest = omit(this.rest, 'hoa');
  }

  circle() {
    const { center, radius } = this.clues;
    const address = center?.address ?? (radius && this.rest.near?.address);
    if (!address) return;
    const miles = radius?.miles ?? this.rest.near?.miles ?? NEARBY_MILES;
    if (center && !this.touched.has('place')) this.clearPlaces();
    this.rest.near = { address, miles };
  }

  finish(): Criteria {
    const not = compact(this.excluded);
    return Criteria.parse(
      compact({ ...this.lists, ...this.rest, not: Object.keys(not).length > 0 ? not : undefined }),
    );
  }
}

/** The criteria after this message, apart from dates. Whatever it does not replace or drop stays. */
export function applyClues(earlier: Criteria, clues: Clues): Criteria {
  const draft = new CriteriaDraft(earlier, clues);
  for (const wish of clues.wishes) draft.wish(wish);
  for (const quantity of clues.quantities) draft.quantity(quantity);
  const { building } = clues;
  if (building) draft.quantity({ ...building, field: 'yearBuilt', range: yearsOf(building.period) });
  draft.circle();
  return draft.finish();
}
