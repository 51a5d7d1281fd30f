import { addDays } from '../calendar';
import type { Day, Period } from '../contracts';
import type { DayNumber, MarketRecord } from './records';

/** A silence in which this many sales were due means that the data has ended, not that the market was quiet. */
const RUN_OF_SALES = 30;
/** A long weekend passes without a closing in any market. */
const LEAST_MARGIN_DAYS = 4;
/** A market's pace is never judged on fewer days. */
const LEAST_PACE_DAYS = 45;
/** Sales at either end that come this many times slower than usual are strays. */
const STRAY_SLOWNESS = 3;

/** What an MLS's data can speak for. An export does not say which dates it holds, so its sales must tell. */
export interface Coverage {
  /** The day that "now" means. */
  asOf: Day;
  /** From the first sale to the last, strays aside. */
  sales: Period | null;
  /** The same, with the days on either side that may simply have had no sale. */
  span: Period | null;
  hasActives: boolean;
  hasListDates: boolean;
  hasContractDates: boolean;
  hasExpirations: boolean;
}

const toDay = (day: DayNumber) => addDays('1970-01-01', day);

function salesSpan(days: DayNumber[]) {
  const at = (index: number) => days[Math.min(Math.max(Math.floor(index), 0), days.length - 1)] ?? 0;
  const middleHalf = Math.max(at(0.75 * days.length) - at(0.25 * days.length), LEAST_PACE_DAYS);
  const margin = Math.max(Math.round((RUN_OF_SALES * middleHalf) / (days.length / 2)), LEAST_MARGIN_DAYS);
  const isBusy = (from: number) => at(from + RUN_OF_SALES) - at(from) <= STRAY_SLOWNESS * margin;
  const first = days.find((_, index) => isBusy(index)) ?? at(0);
  const last = days.findLast((_, index) => isBusy(index - RUN_OF_SALES)) ?? at(days.length);
  return {
    sales: { from: toDay(first), to: toDay(last) },
    span: { from: toDay(first - margin), to: toDay(last + margin) },
  };
}

/** `records` are all of an MLS's, in order of closing. */
export function surveyRecords(records: readonly MarketRecord[]): Omit<Coverage, 'asOf'> {
  const sales = records.filter(({ closeDay }) => closeDay !== null);
  const mostSalesHave = (field: keyof MarketRecord) =>
    2 * sales.filter((sale) => sale[field] !== null).length > sales.length;
  return {
    ...(sales.length > 0
      ? salesSpan(sales.map(({ closeDay }) => closeDay ?? 0))
      : { sales: null, span: null }),
    hasActives: records.some(({ active }) => active),
    hasListDates: mostSalesHave('listDay'),
    hasContractDates: mostSalesHave('contractDay'),
    hasExpirations: records.some(({ expiredDay }) => expiredDay !== null),
  };
}

/** The part of `period` that the data covers. */
export function coveredPart({ span, asOf }: Coverage, period: Period): Period | null {
  if (!span) return null;
  const from = period.from > span.from ? period.from : span.from;
  const to = [span.to, asOf].reduce((earliest, day) => (day < earliest ? day : earliest), period.to);
  return from <= to ? { from, to } : null;
}

export function covers(coverage: Coverage, period: Period) {
  const part = coveredPart(coverage, period);
  return part?.from === period.from && part.to === period.to;
}
