import { countOf, escapeMarkdown, formatMoney, formatStreet, priceOf } from '../format';
import { draftDescription } from './description';
import { photoActions } from './photos';
import { describeRivals, priceActions, standingOf } from './price';
import { describeTime } from './time';
import type { Action, Evidence } from './types';
import { wordActions } from './words';

const MOST_ACTIONS = 5;

const UNKNOWNS =
  'The MLS data has no showings, web views or buyer feedback, so this review cannot weigh them.';

const PRICE_VERBS = {
  active: 'is listed at',
  pending: 'went under contract while listed at',
  closed: 'sold for',
  withdrawn: 'was listed at',
  expired: 'was listed at',
};

function describePrice(evidence: Evidence) {
  const { listing } = evidence;
  const home = escapeMarkdown(formatStreet(listing));
  const price = priceOf(listing);
  if (price === null) return `The MLS data has no price for ${home}.`;
  const standing = standingOf(price, evidence);
  const priced = `${home} ${PRICE_VERBS[listing.status]} ${formatMoney(price)}`;
  if (!standing) return `${priced}. I found no comparable sales to judge that by.`;
  return `${priced}, ${standing.phrase} from ${countOf(standing.comps, 'recent sale')}.`;
}

function verdictOn(evidence: Evidence, actions: Action[]) {
  if (evidence.listing.status !== 'active') return 'Looking back:';
  const position = standingOf(evidence.listing.listPrice, evidence)?.position;
  if (position === 'above') return 'It is priced above the comps.';
  if (position === 'below') return 'It is priced below the comps.';
  if (!position) return 'I cannot judge the price.';
  return actions.length > 0
    ? 'The price is sound, and there is room to do better.'
    : 'This listing is sound.';
}

export const byEffect = (actions: Action[]) =>
  [...actions].sort((a, b) => b.effect - a.effect).slice(0, MOST_ACTIONS);

/** A verdict, then at most five actions in order of effect. A listing that is off the market gets a look back and no advice. */
export function writeReview(evidence: Evidence, focus: 'pricing' | 'feedback') {
  const isActive = evidence.listing.status === 'active';
  const isFull = isActive && focus === 'feedback';
  const actions = byEffect([
    ...(isActive ? priceActions(evidence) : []),
    ...(isFull ? [...photoActions(evidence), ...wordActions(evidence)] : []),
  ]);
  return [
    `**${verdictOn(evidence, actions)}** ${describePrice(evidence)}`,
    [describeTime(evidence), isActive && describeRivals(evidence)].filter(Boolean).join(' '),
    actions.map(({ text }, index) => `${index + 1}. ${text}`).join('\n'),
    isFull && `A description from the listing's own facts:\n\n> ${draftDescription(evidence.listing)}`,
    UNKNOWNS,
  ]
    .filter(Boolean)
    .join('\n\n');
}
