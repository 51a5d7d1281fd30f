import { z } from 'zod';
import { Day } from './common';

/** What a dollar line adjusts for, in the order shown. `agent` is the agent's own adjustment. */
export const AdjustmentKind = z.enum([
  'market',
  'location',
  'type',
  'size',
  'lot',
  'age',
  'rooms',
  'garage',
  'pool',
  'waterfront',
  'view',
  'condition',
  'features',
  'agent',
]);
export type AdjustmentKind = z.infer<typeof AdjustmentKind>;

export const AdjustmentLine = z.object({ kind: AdjustmentKind, amount: z.int() });
export type AdjustmentLine = z.infer<typeof AdjustmentLine>;

/** One comp brought to the subject: `soldPrice` plus its lines is exactly `adjustedPrice`. */
export const AdjustedSale = z.object({
  listingKey: z.string(),
  soldPrice: z.int(),
  lines: z.array(AdjustmentLine),
  adjustedPrice: z.int(),
  /** Its share of the estimate; 0 when excluded. */
  weight: z.number(),
});
export type AdjustedSale = z.infer<typeof AdjustedSale>;

/** The estimated sale price: the weighted mean of the adjusted comps and the wider market's figure. */
export const Estimate = z.object({
  price: z.int(),
  /** The range that holds 80% of real prices. */
  likelyLow: z.int(),
  likelyHigh: z.int(),
  /** The median miss on this MLS's latest sales, each priced from earlier ones. 0.07 is 7%. */
  typicalError: z.number(),
  /** How many sales `typicalError` was measured on, and how many the rates were fitted to. */
  testedSales: z.int(),
  fittedSales: z.int(),
  /** The close date of the newest sale behind the rates. */
  salesThrough: Day,
  comps: z.array(AdjustedSale),
  /** What the sales around the home indicate at the same rates, with the agent's adjustment. */
  widerMarket: z.object({ price: z.int(), weight: z.number(), sales: z.int() }),
  /** The differences behind a wide gap from the suggested range, largest first; else empty. */
  gapCauses: z.array(AdjustmentLine),
  /** Facts that the sales have and the subject lacks. They are taken as typical of similar homes nearby. */
  assumed: z.array(AdjustmentKind),
});
export type Estimate = z.infer<typeof Estimate>;

export const NoEstimateReason = z.enum([
  'tooFewSales',
  'notFitted',
  'noSimilarSales',
  'allExcluded',
  'adjustedAway',
]);
export type NoEstimateReason = z.infer<typeof NoEstimateReason>;

export const EstimateResult = z.discriminatedUnion('status', [
  Estimate.extend({ status: z.literal('ready') }),
  z.object({ status: z.literal('unavailable'), reason: NoEstimateReason }),
]);
export type EstimateResult = z.infer<typeof EstimateResult>;
