import { z } from 'zod';
import { CardBase } from './card-base';
import { Day } from './common';
import { GroupBy, Metric, Period, StatsQuery } from './query';

/** Ratios and shares are fractions. Null is unknown: nothing to measure, or dates that the data does not cover. */
export const Figures = z.record(Metric, z.number().nullable());
export type Figures = z.infer<typeof Figures>;

/** A figure against its value in another period. */
export const Change = z.object({
  before: z.number(),
  /** A fraction of `before`; for a ratio or a share, the difference. */
  amount: z.number(),
  /** `steady` is within what chance alone would give; `tooFew` has a small sample on either side. */
  verdict: z.enum(['up', 'down', 'steady', 'tooFew']),
});
export type Change = z.infer<typeof Change>;

/** One month, group or period. `count` is the number of listings behind the card's lead figure. */
const Slice = z.object({ figures: Figures, count: z.int() });

export const TrendMonth = Slice.extend({
  /** `YYYY-MM`. */
  key: z.string(),
  /** The month, or the rolling window that ends with it. Inventory and supply are those of its last day. */
  period: Period,
  /** Whether the data covers only part of the month. */
  partial: z.boolean(),
  /** The lead figure on the same dates a year before. */
  yearAgo: z.number().nullable(),
  change: Change.nullable(),
});
export type TrendMonth = z.infer<typeof TrendMonth>;

export const StatsGroup = Slice.extend({
  key: z.string(),
  label: z.string(),
  /** The lead figure against a year before. */
  change: Change.nullable(),
  /** The lead figure in each month of the card's trend, where the groups are few enough to draw together. */
  line: z.array(z.object({ value: z.number().nullable(), count: z.int() })).optional(),
});
export type StatsGroup = z.infer<typeof StatsGroup>;

export const StatsPeriod = Slice.extend({
  period: Period,
  /** The lead figure of the period asked about, against this one. */
  change: Change.nullable(),
});
export type StatsPeriod = z.infer<typeof StatsPeriod>;

export const StatsData = z.object({
  /** The lead figure: the one asked for, or the one that opens an overview. */
  metric: Metric,
  /** "condos in Lakemont under $500,000" */
  scope: z.string(),
  period: Period,
  /** The dates for which the MLS's data has sales. */
  covered: Period.nullable(),
  /** The day of inventory, supply and price cuts: today, unless the data is stale. */
  asOf: Day,
  invented: z.boolean(),
  figures: Figures,
  /** The number of listings behind each figure. */
  counts: z.record(Metric, z.int()),
  /** Against the same dates a year before, where the data covers them. */
  changes: z.partialRecord(Metric, Change),
  /** Oldest month first. */
  trend: z.array(TrendMonth),
  groupBy: GroupBy.optional(),
  groups: z.array(StatsGroup).optional(),
  /** The period asked about, then those compared with it. Inventory and supply are those of each one's last day. */
  periods: z.array(StatsPeriod),
  /** What limits these figures, in plain sentences. */
  notes: z.array(z.string()),
});
export type StatsData = z.infer<typeof StatsData>;

export const StatsCard = CardBase.extend({
  type: z.literal('stats'),
  queryParams: StatsQuery,
  data: StatsData,
});
export type StatsCard = z.infer<typeof StatsCard>;

/** The listings behind a query's lead figure, or behind one of its bars or months. */
export const Evidence = z.object({
  query: StatsQuery,
  groupKey: z.string().max(300).optional(),
  /** A month or a compared period of the card. */
  period: Period.optional(),
});
export type Evidence = z.infer<typeof Evidence>;
