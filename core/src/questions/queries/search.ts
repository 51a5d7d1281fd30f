import { lastMonths } from '../../calendar';
import {
  type Criteria,
  type Day,
  type DayRange,
  ListingStatus,
  type Metric,
  type Period,
  type Query,
  type Sort,
} from '../../contracts';
import type { Clues } from '../readers/clues';
import { EARLIEST_DAY, type PeriodMention } from '../readers/periods';
import type { Span } from '../text/message';
import { applyClues } from './criteria';
import { compact, omit } from './objects';
import { criteriaOf, type Draft, type Turn } from './draft';
import { hasStatus, isMine, says, wanted } from './evidence';

const DEFAULT_MONTHS = 12;

/** The listings behind each statistic that is not about closed sales. */
const BEHIND: Partial<Record<Metric, ListingStatus[]>> = {
  inventory: ['active'],
  monthsOfSupply: ['active'],
  priceCutShare: ['active'],
  pendingSales: ['pending'],
  expiredCount: ['expired'],
  newListings: ListingStatus.options,
};

const daysOf = ({ from, to }: Period): DayRange =>
  from === EARLIEST_DAY ? { lte: to } : { gte: from, lte: to };

/** The criteria that a search takes over from the question before it: "show me those sales". */
function carriedOver(earlier: Query | undefined, clues: Clues, today: Day): Criteria {
  if (!earlier || earlier.kind === 'search' || !('criteria' in earlier)) return criteriaOf(earlier);
  const dates = daysOf(earlier.period ?? lastMonths(DEFAULT_MONTHS, today));
  const isSales = hasStatus(clues, 'closed') || (says(clues, 'them') && wanted(clues, 'status').length === 0);
  if (earlier.kind !== 'stats') {
    const members = earlier.ids && { [earlier.kind === 'agents' ? 'agent' : 'office']: earlier.ids };
    return { ...earlier.criteria, ...members, ...(isSales && { status: ['closed'], closeDate: dates }) };
  }
  const status = hasStatus(clues, 'closed') ? undefined : earlier.metric && BEHIND[earlier.metric];
  if (status)
    return { ...earlier.criteria, status, ...(earlier.metric === 'newListings' && { listDate: dates }) };
  return { ...earlier.criteria, ...(isSales && { status: ['closed'], closeDate: dates }) };
}

/** Whether a period is one of listing: its nearest word of listing is nearer than any of selling. */
function isListingPeriod(period: Span, clues: Clues) {
  const gap = (spans: Span[]) =>
    Math.min(
      ...spans.map(({ from }) => (from < period.from ? period.from - from : 2 * (from - period.from))),
    );
  const sold = wanted(clues, 'status').filter((wish) => !/active/.test(JSON.stringify(wish.feature)));
  return clues.listed.length > 0 && gap(clues.listed) < gap(sold);
}

function dated(criteria: Criteria, mention: PeriodMention, clues: Clues): Criteria | undefined {
  const { period, isYears } = mention;
  const status = criteria.status ?? ['active'];
  if (isListingPeriod(mention, clues)) return { listDate: daysOf(period) };
  if (status.includes('closed'))
    return criteria.listDate && !hasStatus(clues, 'closed')
      ? { listDate: daysOf(period) }
      : { closeDate: daysOf(period) };
  if (isYears) {
    const [gte, lte] = [period.from, period.to].map((day) => Number(day.slice(0, 4)));
    return { yearBuilt: period.from === EARLIEST_DAY ? { lte } : { gte, lte } };
  }
  const isOfPriceCut = wanted(clues, 'reduced').length > 0;
  return status.includes('active') && !isOfPriceCut ? { listDate: daysOf(period) } : undefined;
}

function sortOf({ clues, earlier }: Turn, { status, listDate }: Criteria): Sort | undefined {
  const isNew =
    !listDate &&
    clues.listed.some(({ from }) => /^(new|newly|just|whats|anything)$/.test(clues.message.word(from)));
  const sort =
    clues.sort ??
    (earlier?.kind === 'search' ? earlier.sort : undefined) ??
    (isNew ? { field: 'dom', descending: false } : undefined);
  const isLatest =
    clues.sort?.field === 'dom' && !clues.sort.descending && !/dom|days|market/i.test(clues.message.text);
  if (status?.join() === 'closed') return isLatest ? { field: 'closeDate', descending: true } : sort;
  return sort?.field === 'closeDate' ? undefined : sort;
}

export function buildSearch(turn: Turn): Draft {
  const { clues, context, earlier } = turn;
  let criteria = applyClues(carriedOver(earlier, clues, context.today), clues);
  if (isMine(clues)) criteria = { ...omit(criteria, 'office'), agent: [context.asker.memberId] };
  else if (says(clues, 'myOffice') && context.asker.officeId)
    criteria = { ...omit(criteria, 'agent'), office: [context.asker.officeId] };
  if (!criteria.status?.includes('closed') || says(clues, 'allTime')) criteria = omit(criteria, 'closeDate');
  if (hasStatus(clues, 'closed') && !criteriaOf(earlier).status?.includes('closed'))
    criteria = omit(criteria, 'listDate');

  const unused: Span[] = [];
  for (const mention of clues.periods) {
    const dates = dated(criteria, mention, clues);
    const isRepeat =
      clues.periods.indexOf(mention) > 0 && dates && Object.keys(dates).some((field) => field in criteria);
    if (dates && !isRepeat) criteria = { ...criteria, ...dates };
    else unused.push(mention);
  }
  const limit = clues.limit ?? (earlier?.kind === 'search' && !clues.sort ? earlier.limit : undefined);
  return { query: compact({ kind: 'search', criteria, sort: sortOf(turn, criteria), limit }), unused };
}
