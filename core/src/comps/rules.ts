import type { PenaltyTerm } from '../contracts';

/** Points off a perfect 100 for each unit of difference. */
export const WEIGHTS: Record<PenaltyTerm, number> = {
  /** A percent of the subject's living area. */
  sqft: 0.8,
  beds: 6,
  baths: 4,
  /** A year between the years built. */
  age: 0.3,
  /** A mile. */
  distance: 8,
  /** A month since the sale. */
  recency: 2,
  /** A point of photo condition, on its scale of 0 to 10. */
  condition: 3,
};

export const PERFECT_SCORE = 100;
export const DAYS_PER_MONTH = 30.4375;

export const LOOK_BACK_MONTHS = 12;
export const RADIUS_MILES = 1;
export const WIDER_RADIUS_MILES = 3;
/** Fewer sales than this widen the search, and fewer included comps are thin evidence. */
export const ENOUGH_COMPS = 3;
export const COMPS_SHOWN = 10;

/** The distance charged to a sale that cannot be measured from the subject. */
export const ASSUMED_MILES = { subdivision: 0.5, zip: 1 };

/** The suggested range, in percent either side of the median. */
export const BAND_PERCENT = 3;

/** A sale outside these shares of its list price was probably not at arm's length. */
export const PLAUSIBLE_SALE_TO_LIST = { least: 0.5, most: 1.5 };
/** Among this many comps or more, one that is this many times off their median is an outlier. */
export const OUTLIER = { amongAtLeast: 5, factor: 2 };

/** Shares of the subject's size, and of the close price, past which an appraiser would warn. */
export const LARGE_SIZE_GAP = 0.2;
export const LARGE_CONCESSIONS = 0.03;
