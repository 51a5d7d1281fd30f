import { bisectLeft, bisectRight } from 'd3-array';
import { memoize } from 'es-toolkit';
import { lastMonths } from '../calendar';
import { type Day, type Figures, Metric, type Period } from '../contracts';
import { type Coverage, coveredPart, covers } from './coverage';
import { mean, type Measure, tally, UNKNOWN } from './measures';
import {
  type DayNumber,
  dayNumber,
  dayNumbers,
  type EventDay,
  happenedIn,
  type MarketRecord,
} from './records';
import {
  COUNT_RULES,
  hasPriceCut,
  hasSpell,
  isCountMetric,
  isSalesMetric,
  SALES_RULES,
  type SalesRule,
  SUPPLY_MONTHS,
  wasOnMarket,
} from './rules';

export type Measures = Record<Metric, Measure>;

/** The dates of a figure: a period, and the day of the figures that describe one day. */
export interface When {
  period: Period;
  day: Day;
}

/** A period with the inventory of its own last day. */
export const atEndOf = (period: Period): When => ({ period, day: period.to });

export function byMetric<Value>(valueOf: (metric: Metric) => Value) {
  return Object.fromEntries(Metric.options.map((metric) => [metric, valueOf(metric)])) as Record<
    Metric,
    Value
  >;
}

function sortedDays(records: readonly MarketRecord[], field: EventDay | 'leftDay') {
  const days = new Int32Array(records.length);
  let count = 0;
  for (const record of records) {
    const day = record[field];
    if (day !== null) days[count++] = day;
  }
  return days.subarray(0, count).sort();
}

function indexesIn(days: ArrayLike<DayNumber>, period: Period) {
  const [first, last] = dayNumbers(period);
  return [bisectLeft(days, first), bisectRight(days, last)] as const;
}

/**
 * The listings of one scope. Each figure's values are laid out by date the first time that it is
 * measured, so any further month or period costs only the sales within it.
 */
export class Market {
  private readonly actives: MarketRecord[];

  /** `records` are in order of closing. */
  constructor(
    readonly records: readonly MarketRecord[],
    readonly coverage: Coverage,
  ) {
    this.actives = records.filter(({ active }) => active);
  }

  measure(metric: Metric, { period, day }: When): Measure {
    if (metric === 'inventory') return this.inventory(day);
    if (metric === 'monthsOfSupply') return this.supply(day);
    if (metric === 'priceCutShare') return this.isNow(day) ? mean(this.priceCuts()) : UNKNOWN;
    if (!coveredPart(this.coverage, period)) return UNKNOWN;
    if (isSalesMetric(metric)) {
      const { of, summarize } = SALES_RULES[metric];
      const { days, values } = this.salesValues(of);
      return summarize(values.slice(...indexesIn(days, period)));
    }
    const { on, isKnown } = COUNT_RULES[metric];
    if (!isKnown(this.coverage)) return UNKNOWN;
    const [start, end] = indexesIn(this.eventDays(on), period);
    return tally(end - start);
  }

  measures(when: When): Measures {
    return byMetric((metric) => this.measure(metric, when));
  }

  /** The listings that a figure is made of, latest first. */
  listingsBehind(metric: Metric, when: When) {
    if (this.measure(metric, when).value === null) return [];
    const latest = isCountMetric(metric)
      ? COUNT_RULES[metric].on
      : isSalesMetric(metric)
        ? 'closeDay'
        : 'listDay';
    return this.records
      .filter(this.countsIn(metric, when))
      .sort((a, b) => (b[latest] ?? 0) - (a[latest] ?? 0));
  }

  private countsIn(metric: Metric, { period, day }: When): (record: MarketRecord) => boolean {
    if (isCountMetric(metric)) return happenedIn(COUNT_RULES[metric].on, period);
    if (isSalesMetric(metric)) {
      const closed = happenedIn('closeDay', period);
      return (record) => closed(record) && SALES_RULES[metric].of(record) !== null;
    }
    if (metric === 'priceCutShare') return (record) => record.active && hasPriceCut(record) !== null;
    const number = dayNumber(day);
    return this.isNow(day) ? (record) => record.active : (record) => wasOnMarket(record, number);
  }

  private isNow(day: Day) {
    return day >= this.coverage.asOf;
  }

  private inventory(day: Day) {
    const { coverage } = this;
    if (!coverage.hasActives) return UNKNOWN;
    if (this.isNow(day)) return tally(this.actives.length);
    if (!coverage.hasListDates || !covers(coverage, { from: day, to: day })) return UNKNOWN;
    const by = (end: 'listDay' | 'leftDay') => bisectRight(this.spellDays(end), dayNumber(day));
    return tally(by('listDay') - by('leftDay'));
  }

  private supply(day: Day): Measure {
    const recent = lastMonths(SUPPLY_MONTHS, this.isNow(day) ? this.coverage.asOf : day);
    const active = this.inventory(day).value;
    const sold = this.measure('closedCount', atEndOf(recent)).count;
    if (active === null || sold === 0 || !covers(this.coverage, recent)) return UNKNOWN;
    const value = active / (sold / SUPPLY_MONTHS);
    return { value, count: sold, error: () => value * Math.sqrt(1 / Math.max(active, 1) + 1 / sold) };
  }

  private priceCuts() {
    return this.actives.map(hasPriceCut).filter((cut) => cut !== null);
  }

  private readonly eventDays = memoize((event: EventDay) => sortedDays(this.records, event));

  private readonly spellDays = memoize((end: 'listDay' | 'leftDay') =>
    sortedDays(this.records.filter(hasSpell), end),
  );

  private readonly salesValues = memoize((of: SalesRule['of']) => {
    const days: DayNumber[] = [];
    const values: number[] = [];
    for (const record of this.records) {
      if (record.closeDay === null) continue;
      const value = of(record);
      if (value === null) continue;
      days.push(record.closeDay);
      values.push(value);
    }
    return { days, values };
  });
}

export const figuresOf = (measures: Measures): Figures => byMetric((metric) => measures[metric].value);

export const inOrderOfClosing = (records: MarketRecord[]) =>
  records.sort((a, b) => (a.closeDay ?? 0) - (b.closeDay ?? 0));
