import type { Listing, ListingStatus, ListingType } from '../contracts';
import { formatNumber, formatSqft } from './numbers';

export const STATUS_LABELS: Record<ListingStatus, string> = {
  active: 'Active',
  pending: 'Pending',
  closed: 'Closed',
  withdrawn: 'Withdrawn',
  expired: 'Expired',
};

export const TYPE_LABELS: Record<ListingType, { one: string; many: string }> = {
  house: { one: 'house', many: 'houses' },
  condo: { one: 'condo', many: 'condos' },
  townhouse: { one: 'townhouse', many: 'townhouses' },
  multifamily: { one: 'multifamily home', many: 'multifamily homes' },
  manufactured: { one: 'manufactured home', many: 'manufactured homes' },
  land: { one: 'lot', many: 'lots' },
  lease: { one: 'lease', many: 'leases' },
};

/** The close price once closed, else the list price. */
export const priceOf = (listing: Pick<Listing, 'status' | 'listPrice' | 'closePrice'>) =>
  listing.status === 'closed' ? listing.closePrice : listing.listPrice;

/** The street line, or the MLS number where the data has no address. */
export const formatStreet = (listing: Pick<Listing, 'address' | 'mlsNumber'>) =>
  listing.address ?? `MLS# ${listing.mlsNumber}`;

/** 412 Maple Ave, Lakemont 78701 */
export function formatAddress(listing: Pick<Listing, 'address' | 'mlsNumber' | 'city' | 'zip'>) {
  const place = [listing.city, listing.zip].filter(Boolean).join(' ');
  return place ? `${formatStreet(listing)}, ${place}` : formatStreet(listing);
}

/** 3 bd · 2.5 ba · 1,850 sq ft, leaving out what is unknown. */
export const formatSize = ({
  beds,
  bathsTotal,
  livingSqft,
}: Pick<Listing, 'beds' | 'bathsTotal' | 'livingSqft'>) =>
  [
    beds !== null && (beds === 0 ? 'Studio' : `${beds} bd`),
    bathsTotal !== null && `${formatNumber(bathsTotal)} ba`,
    livingSqft !== null && formatSqft(livingSqft),
  ]
    .filter(Boolean)
    .join(' · ');
