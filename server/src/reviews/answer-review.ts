import type { Listing, ReviewQuery } from '@mls/core/contracts';
import { escapeMarkdown } from '@mls/core/format';
import { writeMarketing, writeReview } from '@mls/core/reviews';
import type { Answerer } from '../assistant/answer';
import { cardOfListing } from '../assistant/answers/listings-card';
import { pullComps } from '../pricing';
import { gatherEvidence, type ListingForSale } from './evidence';
import { findOwnHome } from './own-listing';

const isListedBy =
  (memberId: string) =>
  (listing: Listing | null): listing is ListingForSale =>
    listing !== null &&
    listing.propertyType !== 'lease' &&
    [listing.listAgentId, listing.coListAgentId].includes(memberId);

export const answerReview: Answerer<ReviewQuery> = async (query, turn) => {
  const { agent } = turn;
  const finding = await findOwnHome(agent, query.home);
  if (finding.kind === 'unclear') return finding.answer;
  const { home } = finding;
  const listing = home.record;
  if (!isListedBy(agent.memberId)(listing)) {
    const text = `${escapeMarkdown(home.label)} is not one of your listings, and I review only your own. I can pull comps for it.`;
    return {
      outcome: 'unsupported',
      text,
      query: { kind: 'lookup', home: query.home ?? { address: home.label } },
    };
  }

  const comps = (await pullComps(turn, home)).cards?.find((card) => card.type === 'comps');
  const evidence = await gatherEvidence(turn, home, listing, comps?.data.compSet ?? null);
  const isMarketing = query.focus === 'marketing';
  return {
    outcome: 'answered',
    text: query.focus === 'marketing' ? writeMarketing(evidence) : writeReview(evidence, query.focus),
    cards: [...(isMarketing || !comps ? [cardOfListing(agent.mls, listing)] : []), ...(comps ? [comps] : [])],
    query: { ...query, home: { listingKey: listing.listingKey } },
  };
};
