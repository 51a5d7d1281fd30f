import { median } from 'simple-statistics';
import type { Comp, CompSet } from '../contracts';
import { BAND_PERCENT } from './rules';

export type SuggestedRange = Pick<CompSet, 'suggestedPrice' | 'suggestedLow' | 'suggestedHigh'>;

/** The median of the included adjusted prices, and the band around it. Scores do not weight it. */
export function suggestedRange(comps: Pick<Comp, 'adjustedPrice' | 'included'>[]): SuggestedRange {
  const prices = comps.filter(({ included }) => included).map(({ adjustedPrice }) => adjustedPrice);
  if (prices.length === 0) return { suggestedPrice: null, suggestedLow: null, suggestedHigh: null };
  const middle = median(prices);
  return {
    suggestedPrice: Math.round(middle),
    suggestedLow: Math.round((middle * (100 - BAND_PERCENT)) / 100),
    suggestedHigh: Math.round((middle * (100 + BAND_PERCENT)) / 100),
  };
}
