import { addDays } from '../calendar';
import type { Day, Period } from '../contracts';
import type { DayNumber, MarketRecord } from './records';

/** A silence in which this many sales were due means that the data has ended, not that the market was quiet. */
const MISSED_SALES = 10;
/** A long weekend passes without a closing in any market. */
const LEAST_MARGIN_DAYS = 4;
/** Fewer sales than this show no pace, so the year around them is taken as quiet. */
const RUN_OF_SALES = 30;
const QUIET_YEAR_DAYS = 365;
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
  const daysPerSale = (at(0.75 * days.length) - at(0.25 * days.length)) / (days.length / 2);
  const daysFor = (sales: number) =>
    days.length < RUN_OF_SALES
      ? QUIET_YEAR_DAYS
      : Math.max(Math.round(sales * daysPerSale), LEAST_MARGIN_DAYS);
  const margin = daysFor(MISSED_SALES);
  const isBusy = (from: number) =>
    at(from + RUN_OF_SALES) - at(from) <= STRAY_SLOWNESS * daysFor(RUN_OF_SALES);
  const first = days.find((_, index) => isBusy(index)) ?? at(0);
  const last = days.findLast((_, index) => isBusy(index - RUN_OF_SALES)) ?? at(days.length);
  return {
    sales: { from: toDay(first), to: toDay(last) },
    span: { from: toDay(first - margin), to: toDay(last + margin) },
  };
}

/** `records` are all of an MLS's, in order of closing. */
export function surveyRecords(records: readonly MarketRecord[]): Omit<Coverage, 'asOf'> {
  const closeDays: DayNumber[] = [];
  let [actives, expirations, listed, contracted] = [0, 0, 0, 0];
  for (const { type, active, expiredDay, closeDay, listDay, contractDay } of records) {
    if (type === 'lease') continue;
    if (active) actives++;
    if (expiredDay !== null) expirations++;
    if (closeDay === null) continue;
    closeDays.push(closeDay);
    if (listDay !== null) listed++;
    if (contractDay !== null) contracted++;
  }
  return {
    ...(closeDays.length > 0 ? salesSpan(closeDays) : { sales: null, span: null }),
    hasActives: actives > 0,
    hasListDates: listed > closeDays.length / 2,
    hasContractDates: contracted > closeDays.length / 2,
    hasExpirations: expirations > 0,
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
