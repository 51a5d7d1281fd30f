import {
  inOrderOfClosing,
  type MarketRecord,
  RECORD_FIELDS,
  type RecordSource,
  surveyRecords,
  toRecord,
} from '@mls/core/statistics';
import { pick } from 'es-toolkit';
import { gt, type SQL } from 'drizzle-orm';
import { STORED_LISTING } from '../listings/columns';
import { perDataLoad } from '../listings/derived';
import type { Mls } from '../listings/mls';
import { listings } from '../listings/schema';

/** Other requests get their turn at the database between pages. */
const PAGE = 5000;

const COLUMNS = pick(STORED_LISTING, RECORD_FIELDS);

/** Places and ids repeat many thousands of times; keeping one copy of each halves the memory. */
function sharingText() {
  const seen = new Map<string, string>();
  return (row: Record<string, unknown>) => {
    for (const field of RECORD_FIELDS) {
      const value = row[field];
      if (typeof value !== 'string' || field === 'listingKey') continue;
      const shared = seen.get(value);
      if (shared === undefined) seen.set(value, value);
      else row[field] = shared;
    }
  };
}

async function readRecords(mls: Mls) {
  const records: MarketRecord[] = [];
  const shareText = sharingText();
  for (let after: SQL | undefined; ;) {
    const rows: RecordSource[] = await mls.select(COLUMNS, after).orderBy(listings.listingKey).limit(PAGE);
    for (const row of rows) {
      shareText(row);
      if (row.propertyType !== 'lease') records.push(toRecord(row));
    }
    const last = rows[PAGE - 1];
    if (!last) return records;
    after = gt(listings.listingKey, last.listingKey);
  }
}

/**
 * What statistics read of every listing, held in memory until the next load of data. Exact medians
 * must visit every sale in scope, and the database takes many times longer to do that.
 */
export const loadLedger = perDataLoad(async (mls) => {
  const records = inOrderOfClosing(await readRecords(mls));
  return { records, survey: surveyRecords(records) };
});
