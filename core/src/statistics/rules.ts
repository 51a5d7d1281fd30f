import type { Metric } from '../contracts';
import type { Coverage } from './coverage';
import { mean, type Measure, median, total } from './measures';
import type { DayNumber, EventDay, MarketRecord } from './records';

/** A price this far from asking is a typing error or no open-market sale. */
const SANE_RATIO = { least: 0.5, most: 1.5 };

export const SUPPLY_MONTHS = 6;

function ratio(price: number | null, asking: number | null) {
  if (price === null || asking === null) return null;
  return price / asking >= SANE_RATIO.least && price / asking <= SANE_RATIO.most ? price / asking : null;
}

function soldOverAsking({ price, listPrice }: MarketRecord) {
  const toList = ratio(price, listPrice);
  return toList === null ? null : Number(toList > 1);
}

export interface SalesRule {
  /** Null drops the sale from this figure alone. */
  of: (sale: MarketRecord) => number | null;
  summarize: (values: number[]) => Measure;
}

const price = (sale: MarketRecord) => sale.price;

/** Figures that summarize the sales closed in a period. */
export const SALES_RULES = {
  medianPrice: { of: price, summarize: median },
  averagePrice: { of: price, summarize: mean },
  closedVolume: { of: price, summarize: total },
  medianPricePerSqft: {
    of: (sale) => (sale.price === null || sale.sqft === null ? null : sale.price / sale.sqft),
    summarize: median,
  },
  medianDom: { of: (sale) => sale.dom, summarize: median },
  saleToList: { of: (sale) => ratio(sale.price, sale.listPrice), summarize: median },
  saleToOriginalList: { of: (sale) => ratio(sale.price, sale.originalListPrice), summarize: median },
  soldOverAskingShare: { of: soldOverAsking, summarize: mean },
} satisfies Partial<Record<Metric, SalesRule>>;

interface CountRule {
  on: EventDay;
  /** A file of sales alone lacks the listings that have not sold, so it cannot count them. */
  isKnown: (coverage: Coverage) => boolean;
}

/** Figures that count the events of a period. */
export const COUNT_RULES = {
  closedCount: { on: 'closeDay', isKnown: () => true },
  newListings: { on: 'listDay', isKnown: (data) => data.hasActives && data.hasListDates },
  pendingSales: { on: 'contractDay', isKnown: (data) => data.hasActives && data.hasContractDates },
  expiredCount: { on: 'expiredDay', isKnown: (data) => data.hasExpirations },
} satisfies Partial<Record<Metric, CountRule>>;

export type SalesMetric = keyof typeof SALES_RULES;
export type CountMetric = keyof typeof COUNT_RULES;

export const isSalesMetric = (metric: Metric): metric is SalesMetric => metric in SALES_RULES;
export const isCountMetric = (metric: Metric): metric is CountMetric => metric in COUNT_RULES;

export const isAboutSales = (metric: Metric) => isSalesMetric(metric) || metric === 'closedCount';

/** Inventory, supply and price cuts describe one day, not a period. */
export const isSnapshot = (metric: Metric) => !isSalesMetric(metric) && !isCountMetric(metric);

export const hasPriceCut = ({ listPrice, originalListPrice }: MarketRecord) =>
  listPrice === null || originalListPrice === null ? null : Number(listPrice < originalListPrice);

/** Whether the dates tell when a listing came onto the market and, unless it is still there, when it left. */
export const hasSpell = ({ active, listDay, leftDay }: MarketRecord) =>
  listDay !== null && (active || (leftDay !== null && leftDay > listDay));

export const wasOnMarket = (record: MarketRecord, day: DayNumber) =>
  hasSpell(record) && (record.listDay ?? Infinity) <= day && day < (record.leftDay ?? Infinity);
