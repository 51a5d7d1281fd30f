import type { Listing, ListingSummary, MyListingsStatus, Page, SearchRequest } from '@mls/core/contracts';
import { api } from './client';

export const getListing = (listingKey: string) =>
  api.get<Listing>(`/listings/${encodeURIComponent(listingKey)}`);

export const searchListings = (request: SearchRequest) =>
  api.post<Page<ListingSummary>>('/listings/search', request);

export const getMyListings = (status: MyListingsStatus, cursor?: string) =>
  api.get<Page<ListingSummary>>('/my-listings', { status, cursor });
