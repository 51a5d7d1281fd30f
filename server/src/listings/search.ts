import type { ListingSummary, Page, Sort } from '@mls/core/contracts';
import { count, eq, sql } from 'drizzle-orm';
import { onlyRow } from '../platform/database';
import { listingColumns, summaryColumns } from './columns';
import { fieldSql, matching, type PlacedCriteria } from './criteria-sql';
import type { Mls } from './mls';
import { listings } from './schema';

export async function findListing(mls: Mls, listingKey: string) {
  const [listing] = await mls.select(listingColumns(mls.today), eq(listings.listingKey, listingKey));
  return listing;
}

/** A search means active listings unless it says otherwise. */
const searchCondition = (mls: Mls, criteria: PlacedCriteria) =>
  matching(
    { ...criteria, status: criteria.status ?? (criteria.not?.status ? undefined : ['active']) },
    mls.today,
  );

export async function countMatches(mls: Mls, criteria: PlacedCriteria) {
  return onlyRow(await mls.select({ total: count() }, searchCondition(mls, criteria))).total;
}

const newestFirst = ({ status }: PlacedCriteria): Sort => ({
  field: status?.length === 1 && status[0] === 'closed' ? 'closeDate' : 'listDate',
  descending: true,
});

interface Slice {
  sort?: Sort | undefined;
  offset: number;
  limit: number;
}

export async function listMatches(
  mls: Mls,
  criteria: PlacedCriteria,
  { sort = newestFirst(criteria), offset, limit }: Slice,
): Promise<Page<ListingSummary>> {
  const direction = sql.raw(sort.descending ? 'desc' : 'asc');
  const rows = await mls
    .select(summaryColumns(mls.today), searchCondition(mls, criteria))
    .orderBy(sql`${fieldSql(mls.today)[sort.field]} ${direction} nulls last`, listings.listingKey)
    .limit(limit + 1)
    .offset(offset);
  return { items: rows.slice(0, limit), nextCursor: rows.length > limit ? String(offset + limit) : null };
}
