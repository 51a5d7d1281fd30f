import { addressKeys } from '@mls/core/addresses';
import type { Listing } from '@mls/core/contracts';
import type { Database } from '../platform/database';
import { listings } from './schema';

type Identity = 'listingKey' | 'mlsNumber' | 'status' | 'propertyType';

/** A listing on its way in. A field that is left out is one that the source does not carry. */
export type IncomingListing = Pick<Listing, Identity> &
  Partial<Omit<Listing, Identity | 'mlsId' | 'fetchedAt'>>;

const BATCH = 500;

export async function storeListings(db: Database, mlsId: string, incoming: IncomingListing[]) {
  for (let start = 0; start < incoming.length; start += BATCH) {
    await db
      .insert(listings)
      .values(
        incoming
          .slice(start, start + BATCH)
          .map((listing) => ({ ...listing, ...addressKeys(listing.address), mlsId })),
      );
  }
}
