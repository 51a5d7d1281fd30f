import { addDays, addMonths, endOfMonth } from '../calendar';
import type { Day, Metric, Period, StatsQuery, TrendMonth } from '../contracts';
import { measureYearBefore, yearOverYear } from './change';
import { type Coverage, coveredPart, covers } from './coverage';
import { atEndOf, figuresOf, type Market } from './market';

export const MOST_TREND_MONTHS = 60;
/** Where no trend was asked for, the chart still shows the figure among a year's months. */
const CONTEXT_MONTHS = 12;

const startOfMonth = (day: Day) => `${day.slice(0, 7)}-01`;

export type Month = Pick<TrendMonth, 'key' | 'period' | 'partial'>;

/** The calendar months that the period touches and the data covers. */
export function trendMonths(coverage: Coverage, query: StatsQuery, period: Period): Month[] {
  const covered = coveredPart(coverage, period);
  if (!covered || !coverage.sales) return [];
  const last = startOfMonth(covered.to);
  const context = addMonths(last, -CONTEXT_MONTHS);
  const wanted = query.trend || period.from < context ? startOfMonth(period.from) : context;
  const earliest = startOfMonth(coverage.sales.from);
  const window = query.rollingMonths ?? 1;

  const months: Month[] = [];
  for (let start = last; start >= wanted && start >= earliest; start = addMonths(start, -1)) {
    const whole = { from: addMonths(start, 1 - window), to: endOfMonth(start) };
    const part = coveredPart(coverage, whole);
    if (
      !part ||
      months.length === MOST_TREND_MONTHS ||
      (window > 1 && (part.from !== whole.from || whole.from < earliest))
    )
      break;
    const partial = !covers(coverage, whole);
    // A rolling window keeps its length, or its counts would sag at the end.
    const from = window > 1 && partial ? addMonths(addDays(part.to, 1), -window) : whole.from;
    months.unshift({ key: start.slice(0, 7), period: { from, to: part.to }, partial });
  }
  return months;
}

export const buildTrend = (market: Market, metric: Metric, months: Month[]): TrendMonth[] =>
  months.map((month) => {
    const when = atEndOf(month.period);
    const measures = market.measures(when);
    const before = measureYearBefore(market, metric, when);
    return {
      ...month,
      figures: figuresOf(measures),
      count: measures[metric].count,
      yearAgo: before.value,
      change: yearOverYear(market, metric, when, measures[metric]),
    };
  });
