import { aSale, TODAY } from '../support/listings';

const MILES_PER_DEGREE = 69.0941;

export const SUBJECT = '12 Larch Ct';

/** The fixtures' point, moved north. */
export const milesAway = (miles: number) => ({ lat: 41.23 + miles / MILES_PER_DEGREE });

export const aSubject = (facts = {}) =>
  aSale({
    listingKey: 'subject',
    address: SUBJECT,
    listDate: '2021-02-01',
    closeDate: '2021-04-01',
    ...facts,
  });

/** Twins of the subject that sold today, keyed c0, c1 and so on. */
export const soldAt = (...prices: number[]) =>
  prices.map((closePrice, index) =>
    aSale({ listingKey: `c${index}`, closePrice, listPrice: closePrice, closeDate: TODAY }),
  );

export async function pullComps(agent, address = SUBJECT, conversationId?: string) {
  const reply = await agent.ask(`Pull comps for ${address}`, conversationId);
  const set = reply.cards[0]?.data.compSet;
  return { ...reply, set, edit: (patch) => agent.patch(`/comp-sets/${set.id}`, patch) };
}

export const keysOf = (set) => set.comps.map(({ listingKey }) => listingKey);
export const warningsOf = (set) => set.warnings.map(({ kind }) => kind);
