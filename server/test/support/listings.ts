import type { IncomingListing } from '../../src/listings/store';

/** The market's today in every test. */
export const TODAY = '2026-06-15';

let count = 0;

/** An active house at an address of its own. */
export function aListing(facts: Partial<IncomingListing> = {}): IncomingListing {
  count++;
  return {
    listingKey: `K${count}`,
    mlsNumber: `MLS${100_000 + count}`,
    status: 'active',
    propertyType: 'house',
    listPrice: 500_000,
    listDate: '2026-05-01',
    address: `${1000 + count} Quarry Rd`,
    city: 'Brookfield',
    state: 'OH',
    zip: '44403',
    lat: 41.23,
    lng: -80.57,
    beds: 3,
    bathsTotal: 2,
    livingSqft: 2000,
    yearBuilt: 2000,
    ...facts,
  };
}

/** The same house, sold a month ago. */
export const aSale = (facts: Partial<IncomingListing> = {}) =>
  aListing({
    status: 'closed',
    listDate: '2026-03-20',
    contractDate: '2026-04-15',
    closeDate: '2026-05-15',
    closePrice: 490_000,
    ...facts,
  });
