import { bisectRight, group, range, sort } from 'd3-array';
import { type GroupBy, type Period, PLACE_FIELDS, type PropertyType, type StatsQuery } from '../contracts';
import { capitalize, countOf, TYPE_LABELS } from '../format';
import { bandsOf, roundBreaks } from './price-bands';
import { happenedIn, type MarketRecord } from './records';

/** Homes with this many bedrooms or more make one group. */
const MOST_BEDS = 5;

export interface Group {
  key: string;
  label: string;
  records: readonly MarketRecord[];
  /** Whether the question named it, so that it is shown even when empty. */
  named?: boolean;
}

type Records = readonly MarketRecord[];

/** Price ranges and bedrooms keep their own order; areas and types are ranked by the figure. */
export const isOrdered = (groupBy: GroupBy) => groupBy === 'priceRange' || groupBy === 'beds';

function byPrice(records: Records, { priceBreaks }: StatsQuery, period: Period): Group[] {
  const closed = happenedIn('closeDay', period);
  const prices = records.filter((record) => record.active || closed(record)).map(({ price }) => price);
  const breaks = priceBreaks
    ? sort(new Set(priceBreaks))
    : roundBreaks(prices.filter((price) => price !== null));
  const found = group(records, ({ price }) => (price === null ? null : bisectRight(breaks, price)));
  return bandsOf(breaks).map((band, index) => ({
    ...band,
    records: found.get(index) ?? [],
    named: priceBreaks !== undefined,
  }));
}

function byBeds(records: Records): Group[] {
  const found = group(records, ({ beds }) => (beds === null ? null : Math.min(beds, MOST_BEDS)));
  return range(MOST_BEDS + 1).map((beds) => ({
    key: String(beds),
    label: beds === 0 ? 'Studio' : beds === MOST_BEDS ? `${beds}+ beds` : countOf(beds, 'bed'),
    records: found.get(beds) ?? [],
  }));
}

function byName(
  records: Records,
  field: Exclude<GroupBy, 'priceRange' | 'beds'>,
  named: string[] = [],
): Group[] {
  const found = group(records, (record) => record[field]);
  const keys = new Set([...named, ...found.keys()].filter((key) => key !== null));
  return [...keys].map((key) => ({
    key,
    label: field === 'type' ? capitalize(TYPE_LABELS[key as PropertyType].many) : key,
    records: found.get(key) ?? [],
    named: named.includes(key),
  }));
}

/** A listing that lacks the field is in no group. */
export function splitIntoGroups(
  records: Records,
  query: StatsQuery,
  groupBy: GroupBy,
  period: Period,
): Group[] {
  const { criteria } = query;
  if (groupBy === 'priceRange') return byPrice(records, query, period);
  if (groupBy === 'beds') return byBeds(records);
  if (groupBy === 'type' || !criteria.anyPlace || !criteria[groupBy])
    return byName(records, groupBy, criteria[groupBy]);
  // "Lakemont against 78710": each place whole, whatever its kind.
  return PLACE_FIELDS.flatMap((field) =>
    byName(records, field, criteria[field]).filter(({ named }) => named),
  );
}
