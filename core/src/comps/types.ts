import type { HomeIdentity } from '../addresses';
import type { Day, Listing } from '../contracts';

type Scored = Pick<Listing, 'lat' | 'lng' | 'beds' | 'bathsTotal' | 'yearBuilt' | 'conditionScore'> & {
  livingSqft: number;
};

/** What the formula needs to know of the subject. */
export type FormulaSubject = Scored &
  HomeIdentity & {
    /** The listing keys of its own records. */
    ownSales: string[];
  };

/** What it needs to know of a closed sale of the subject's type. */
export type Sale = Scored &
  HomeIdentity & {
    listingKey: string;
    closeDate: Day;
    closePrice: number;
    /** Milliseconds since 1970. */
    modifiedAt: number | null;
  };

export interface Candidate {
  sale: Sale;
  /** Null where the sale or the subject has no point. */
  distanceMi: number | null;
  /** The distance, or the one that is assumed. */
  chargedMiles: number;
}
