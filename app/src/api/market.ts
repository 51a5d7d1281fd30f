import type { Evidence, ListingSummary, Page, StatsCard, StatsQuery } from '@mls/core/contracts';
import { api } from './client';

export const getStats = (query: StatsQuery) => api.post<StatsCard>('/market/stats', query);

export const getListingsBehind = (evidence: Evidence, cursor?: string) =>
  api.post<Page<ListingSummary>>('/market/listings', { ...evidence, cursor });
