import type { ListingsCard, ListingSummary, SearchQuery } from '@mls/core/contracts';
import type { Mls } from '../../listings/mls';

interface Matches {
  listings: ListingSummary[];
  total: number;
  summary: string;
}

export const listingsCard = (
  mls: Mls,
  queryParams: SearchQuery,
  { listings, total, summary }: Matches,
): ListingsCard => ({
  type: 'listings',
  queryParams,
  resultIds: listings.map(({ listingKey }) => listingKey),
  summary,
  total,
  dataDate: mls.dataDate,
  data: { listings },
});
