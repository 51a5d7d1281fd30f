import type { Day, EstimateResult } from '../contracts';
import type { Home } from './facts';
import type { Sale } from './sales';

export interface EstimateComp extends Sale {
  included: boolean;
  /** The agent's own dollars, on this comp alone. */
  adjustment?: number;
}

export interface EstimateRequest {
  subject: Home;
  comps: EstimateComp[];
  /** The listing keys of the subject's own records, which are history and never evidence. */
  ownSales: readonly string[];
  /** The agent's own dollars on the subject. */
  adjustment: number;
  /** The middle of the suggested range. */
  suggestedPrice: number | null;
  today: Day;
}

export interface Estimator {
  estimate(request: EstimateRequest): EstimateResult;
}
