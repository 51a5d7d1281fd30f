import { type Criteria, type Day, fieldsOfKind, type Period, type Query } from '../../contracts';
import type { ReadingContext } from '../context';
import type { Clues } from '../readers/clues';
import type { StandingPeriod } from '../readers/period-changes';
import type { Span } from '../text/message';
import type { Previous } from '../types';
import { omit } from './objects';

/** How far back statistics and production look unless told. */
export const DEFAULT_MONTHS = 12;

/** A Query, and what was understood but has no place in it. */
export interface Draft {
  query: Query;
  unused: Span[];
}

/** What a builder works from. `earlier` is the question that this one follows up, if it does. */
export interface Turn {
  clues: Clues;
  context: ReadingContext;
  earlier?: Query;
}

export const criteriaOf = (query: Query | null | undefined): Criteria =>
  query && 'criteria' in query ? query.criteria : {};

export const scopeOf = (criteria: Criteria) => omit(criteria, 'status', ...fieldsOfKind('days'));

/** The period that a question covers, for a follow-up of another kind. */
export function periodOf(query: Query | undefined, today: Day): Period | undefined {
  if (query?.kind !== 'search') return query && 'period' in query ? query.period : undefined;
  const dates = query.criteria.closeDate;
  return dates?.gte ? { from: dates.gte, to: dates.lte ?? today } : undefined;
}

/** The period of a question, whichever date it bounds. */
function anyPeriodOf(query: Query | null | undefined, today: Day): Period | undefined {
  const dates = fieldsOfKind('days')
    .map((field) => criteriaOf(query)[field])
    .find(Boolean);
  return dates?.gte ? { from: dates.gte, to: dates.lte ?? today } : periodOf(query ?? undefined, today);
}

export function standingPeriodOf({ query, before }: Previous, today: Day): StandingPeriod | undefined {
  const period = anyPeriodOf(query, today);
  if (!period) return undefined;
  const isLatest = period.from !== anyPeriodOf(before, today)?.from;
  const [now, then] = [criteriaOf(query), criteriaOf(before)];
  const older = fieldsOfKind('range').filter(
    (field) => JSON.stringify(now[field]) === JSON.stringify(then[field]),
  );
  return { period, isLatest, rivals: isLatest ? omit(now, ...older) : now };
}
