import { addMonths, lastMonths } from '../../calendar';
import {
  type Criteria,
  type GroupBy,
  type Metric,
  type Period,
  PLACE_FIELDS,
  type StatsQuery,
} from '../../contracts';
import type { Clues } from '../readers/clues';
import { applyClues } from './criteria';
import { compact, omit } from './objects';
import { criteriaOf, type Draft, periodOf, scopeOf, type Turn } from './draft';
import { hasStatus, isMine, says, wanted } from './evidence';

const MONTHS_IN_YEAR = 12;
const MOST_COMPARED = 4;

/** What "how many" counts. */
function countedBy(clues: Clues): Metric | undefined {
  if (hasStatus(clues, 'closed') || says(clues, 'sell')) return 'closedCount';
  if (hasStatus(clues, 'expired')) return 'expiredCount';
  if (hasStatus(clues, 'pending')) return 'pendingSales';
  if (clues.listed.length > 0 && clues.periods.length > 0) return 'newListings';
  return hasStatus(clues, 'active') ? 'inventory' : undefined;
}

/** The figure asked for: null for an overview, and undefined if the message does not say. */
function metricOf(clues: Clues): Metric | null | undefined {
  const hasOther = clues.metrics.length + clues.measures.length > 1;
  const measures = clues.measures.filter(
    (measure) =>
      !(hasOther && measure === 'medianPrice') &&
      !(measure === 'inventory' && clues.metrics.includes('monthsOfSupply')),
  );
  const named = [...new Set([...clues.metrics, ...measures])];
  const isMean = says(clues, 'mean') && !says(clues, 'middle');
  if (says(clues, 'share') && wanted(clues, 'reduced').length > 0) return 'priceCutShare';
  if (named.length > 1)
    return named.includes('medianPricePerSqft') &&
      named.length === 2 &&
      named.includes('medianPrice') &&
      !/\band\b|,/.test(clues.message.text)
      ? 'medianPricePerSqft'
      : null;
  if (named[0]) return named[0] === 'medianPrice' && isMean ? 'averagePrice' : named[0];
  if (says(clues, 'count'))
    return countedBy(clues) ?? (clues.periods.length > 0 ? 'closedCount' : 'inventory');
  if (says(clues, 'middle', 'mean', 'price')) return isMean ? 'averagePrice' : 'medianPrice';
  return says(clues, 'market') ? null : says(clues, 'trend') || clues.groupBy ? countedBy(clues) : undefined;
}

/** Two or more places, or types set against each other, are shown side by side. */
function comparedBy(clues: Clues, criteria: Criteria): GroupBy | undefined {
  if (says(clues, 'combined')) return undefined;
  const places = PLACE_FIELDS.filter(
    (field) =>
      wanted(clues, field).length > Number(!says(clues, 'compare')) && (criteria[field]?.length ?? 0) > 1,
  );
  return places[0] ?? (says(clues, 'compare') && (criteria.type?.length ?? 0) > 1 ? 'type' : undefined);
}

const yearBefore = ({ from, to }: Period) => ({
  from: addMonths(from, -MONTHS_IN_YEAR),
  to: addMonths(to, -MONTHS_IN_YEAR),
});

function periodsOf({ clues, context, earlier }: Turn): Pick<StatsQuery, 'period' | 'comparePeriods'> {
  const [first, ...others] = clues.periods;
  const standing = periodOf(earlier, context.today);
  const isAgainst =
    first &&
    others.length === 0 &&
    /^(vs|versus|to|with|against|than|from)$/.test(clues.message.word(first.from - 1)) &&
    says(clues, 'compare', 'trend');
  const period = first && !isAgainst ? first.period : standing;
  const current = period ?? lastMonths(MONTHS_IN_YEAR, context.today);
  const compared = (isAgainst ? [first] : others).slice(0, MOST_COMPARED);
  // Against "last year" means the same dates a year before, so that like is set beside like.
  const comparePeriods = compared.map((mention) =>
    /^last y/i.test(clues.message.quote(mention)) ? yearBefore(current) : mention.period,
  );
  if (says(clues, 'yearOverYear')) comparePeriods.push(yearBefore(current));
  const kept = earlier?.kind === 'stats' && !first ? earlier.comparePeriods : undefined;
  return {
    period,
    comparePeriods: comparePeriods.length > 0 ? comparePeriods.slice(0, MOST_COMPARED) : kept,
  };
}

export function buildStats(turn: Turn): Draft {
  const { clues, context, earlier } = turn;
  const standing = earlier?.kind === 'stats' ? earlier : undefined;
  const asked = metricOf(clues);
  const metric = asked === undefined ? standing?.metric : (asked ?? undefined);
  const isBanded =
    clues.groupBy === 'priceRange' && clues.quantities.filter(({ field }) => field === 'price').length > 1;
  const bands = isBanded ? clues.quantities.filter(({ field }) => field === 'price') : [];
  const filters = { ...clues, quantities: clues.quantities.filter((quantity) => !bands.includes(quantity)) };
  let criteria = scopeOf(applyClues(criteriaOf(earlier), filters));
  if (metric === 'priceCutShare') criteria = omit(criteria, 'reduced');
  if (isMine(clues)) criteria = { ...criteria, agent: [context.asker.memberId] };

  const wasCompared =
    PLACE_FIELDS.some((field) => field === standing?.groupBy && criteria[field]?.length === 1) ||
    (standing?.groupBy === 'type' && criteria.type?.length === 1);
  const isTrend = says(clues, 'trend') || clues.rollingMonths !== undefined;
  const groupBy =
    clues.groupBy ??
    comparedBy(clues, criteria) ??
    (wasCompared || says(clues, 'combined') ? undefined : standing?.groupBy);
  const breaks = [...new Set(bands.flatMap(({ range }) => Object.values(range)))]
    .sort((a, b) => a - b)
    .slice(0, 20);
  const query: StatsQuery = {
    kind: 'stats',
    criteria,
    metric,
    ...periodsOf(turn),
    groupBy,
    priceBreaks: isBanded ? breaks : groupBy === 'priceRange' ? standing?.priceBreaks : undefined,
    trend: isTrend || (clues.groupBy ? undefined : standing?.trend),
    rollingMonths: clues.rollingMonths ?? standing?.rollingMonths,
  };
  // A price or a pace is of closed sales, whatever status was named.
  const isOfSales = metric !== undefined && /^(median|average|sale|sold)/.test(metric);
  const unused = isOfSales && !hasStatus(clues, 'closed') ? wanted(clues, 'status') : [];
  return { query: compact(query), unused };
}
