import { countOf, formatMoney, formatPercent, joinWords, roundToThousand } from '../format';
import type { Action, Evidence } from './types';

/** Buyers cap their searches at round prices. */
const CUT_OFF_STEP = 25_000;
const JUST_OVER_CUT_OFF = 0.02;
/** Fewer included comps than this are too thin to advise a new price on. */
const FEWEST_COMPS = 3;

export interface PriceStanding {
  position: 'above' | 'within' | 'below';
  /** "is $45,000 (7.1%) above the comp range of …" */
  phrase: string;
  middle: number;
  comps: number;
}

export function standingOf(price: number | null, { compSet }: Evidence): PriceStanding | null {
  const { suggestedLow: low, suggestedPrice: middle, suggestedHigh: high, comps = [] } = compSet ?? {};
  if (!price || !low || !middle || !high) return null;
  const position = price > high ? 'above' : price < low ? 'below' : 'within';
  const edge = position === 'above' ? high : low;
  const gap = Math.abs(price - edge);
  const distance = position === 'within' ? '' : `${formatMoney(gap)} (${formatPercent(gap / edge)}) `;
  return {
    position,
    phrase: `${distance}${position} the comp range of ${formatMoney(low)} to ${formatMoney(high)}`,
    middle,
    comps: comps.filter(({ included }) => included).length,
  };
}

function cutOffJustBelow(price: number) {
  const cutOff = Math.floor(price / CUT_OFF_STEP) * CUT_OFF_STEP;
  return price > cutOff && price <= cutOff * (1 + JUST_OVER_CUT_OFF) ? cutOff : null;
}

/** For an active listing only. */
export function priceActions(evidence: Evidence): Action[] {
  const { listPrice } = evidence.listing;
  if (!listPrice) return [];
  const standing = standingOf(listPrice, evidence);
  if (standing?.position === 'above' && standing.comps >= FEWEST_COMPS) {
    const middle = roundToThousand(standing.middle);
    const target = cutOffJustBelow(middle) ?? middle;
    const cut = `${formatMoney(listPrice - target)} (${formatPercent(1 - target / listPrice)})`;
    return [
      {
        effect: 100,
        text: `**Reprice to ${formatMoney(target)}.** That is a cut of ${cut}, to about the middle of the comp range.`,
      },
    ];
  }
  const cutOff = cutOffJustBelow(listPrice);
  if (!cutOff || standing?.position === 'below') return [];
  const text = `**List at ${formatMoney(cutOff)}.** For ${formatMoney(listPrice - cutOff)} less, it appears in every search capped at ${formatMoney(cutOff)}.`;
  return [{ effect: 60, text }];
}

/** Where it stands among similar listings, and what has become of them. */
export function describeRivals({ listing, rivals }: Evidence) {
  const { active, cheaper, pendingSinceListed: pending, expiredSinceListed: expired } = rivals;
  const rank =
    active === 0
      ? 'No similar home is for sale nearby.'
      : `Of ${countOf(active, 'similar home')} for sale nearby, ${cheaper === 0 ? 'none asks' : `${cheaper} ${cheaper === 1 ? 'asks' : 'ask'}`} less.`;
  if (!listing.listDate) return rank;
  const moves = [pending > 0 && `${pending} went under contract`, expired > 0 && `${expired} expired`].filter(
    (move) => move !== false,
  );
  return `${rank} Since it was listed, ${moves.length > 0 ? joinWords(moves) : 'none has gone under contract or expired'}.`;
}
