import { median } from 'simple-statistics';
import { ENOUGH_COMPS } from '../comps';
import type { Comp, CompSet } from '../contracts';
import { roundToThousand } from '../format';

const STRONG = { sales: 5, similarity: 70, scatter: 0.07 };

export type EvidenceStrength = 'strong' | 'moderate' | 'thin';

export const EVIDENCE_RULE = `Evidence is strong with at least ${STRONG.sales} sales that typically score ${STRONG.similarity} or more and lie within ${Math.round(100 * STRONG.scatter)}% of their median, thin with fewer than ${ENOUGH_COMPS} sales, and otherwise moderate.`;

/** The advice as a client reads it. The range is rounded to $1,000; the agent's own price never is. */
export interface Recommendation {
  price: number;
  setByAgent: boolean;
  low: number;
  middle: number;
  high: number;
  evidence: EvidenceStrength;
}

function strengthOf(comps: Comp[], middle: number): EvidenceStrength {
  if (comps.length < ENOUGH_COMPS) return 'thin';
  const isStrong =
    comps.length >= STRONG.sales &&
    median(comps.map(({ similarity }) => similarity)) >= STRONG.similarity &&
    median(comps.map(({ adjustedPrice }) => Math.abs(adjustedPrice / middle - 1))) <= STRONG.scatter;
  return isStrong ? 'strong' : 'moderate';
}

/** Null while no comp is included. */
export function recommendationOf(compSet: CompSet): Recommendation | null {
  const { suggestedPrice, suggestedLow, suggestedHigh, recommendedPrice, comps } = compSet;
  if (suggestedPrice === null || suggestedLow === null || suggestedHigh === null) return null;
  const middle = roundToThousand(suggestedPrice);
  return {
    price: recommendedPrice ?? middle,
    setByAgent: recommendedPrice !== null,
    low: roundToThousand(suggestedLow),
    middle,
    high: roundToThousand(suggestedHigh),
    evidence: strengthOf(
      comps.filter(({ included }) => included),
      suggestedPrice,
    ),
  };
}
