import {
  inOrderOfClosing,
  type MarketRecord,
  RECORD_FIELDS,
  type RecordSource,
  surveyRecords,
  toRecord,
} from '@mls/core/statistics';
import { count, gt, gte, sql } from 'drizzle-orm';
import { memoize } from 'es-toolkit';
import { perDataLoad } from '../listings/derived';
import type { Condition, Mls } from '../listings/mls';
import { listings } from '../listings/schema';
import { onlyRow, rowsOf } from '../platform/database';

/** Other requests get their turn at the database between pages. */
const PAGE = 2000;

const COLUMNS = sql.join(
  RECORD_FIELDS.map((field) => sql`${listings[field]} as ${sql.identifier(field)}`),
  sql`, `,
);

/**
 * What statistics read of every listing in an MLS, held in memory. An exact median must visit
 * every sale in scope, and the database takes many times longer to do that.
 */
interface Ledger {
  /** In order of closing. */
  records: MarketRecord[];
  survey: ReturnType<typeof surveyRecords>;
  /** Every change made before this instant is in `records`. */
  currentTo: string;
}

async function readRecords(mls: Mls, condition: Condition) {
  const records: MarketRecord[] = [];
  // Places and ids repeat many thousands of times, and one copy of each will do.
  const shared = memoize((text: unknown) => text);
  for (let after: Condition; ;) {
    const rows = await rowsOf<Record<string, unknown>>(
      mls.db,
      sql`select ${COLUMNS} ${mls.from(condition, after)} order by ${listings.listingKey} limit ${PAGE}`,
    );
    for (const row of rows) {
      for (const field of RECORD_FIELDS) {
        if (typeof row[field] === 'string' && field !== 'listingKey') row[field] = shared(row[field]);
      }
      records.push(toRecord(row as RecordSource));
    }
    const last = records.at(-1);
    if (!last || rows.length < PAGE) return records;
    after = gt(listings.listingKey, last.listingKey);
  }
}

/** A write that is still under way carries the time at which its transaction began. */
async function settledInstant(mls: Mls) {
  const query = sql`
    select date_trunc('milliseconds', least(now(), min(xact_start)))::text as instant
    from pg_stat_activity where datname = current_database()`;
  return onlyRow(await rowsOf<{ instant: string }>(mls.db, query)).instant;
}

/** The records of the listings that meet `condition` in the database. */
export async function recordsWhere(mls: Mls, records: MarketRecord[], condition?: Condition) {
  const found = await mls.select({ keys: sql<string[] | null>`json_agg(${listings.listingKey})` }, condition);
  const keys = new Set(onlyRow(found).keys);
  return records.filter(({ listingKey }) => keys.has(listingKey));
}

async function catchUp(mls: Mls, { records, currentTo }: Ledger) {
  const changed = await readRecords(mls, gte(listings.changedAt, currentTo));
  const keys = new Set(changed.map(({ listingKey }) => listingKey));
  const merged = records.filter(({ listingKey }) => !keys.has(listingKey)).concat(changed);
  const { stored } = onlyRow(await mls.select({ stored: count() }));
  // A removed listing leaves no trace but the count.
  return stored === merged.length ? merged : recordsWhere(mls, merged);
}

/** Read whole once; after that, each load of data costs only the listings that it changed. */
export const loadLedger = perDataLoad<Ledger>(async (mls, previous) => {
  const earlier = await previous?.catch(() => undefined);
  const currentTo = await settledInstant(mls);
  const records = inOrderOfClosing(await (earlier ? catchUp(mls, earlier) : readRecords(mls, undefined)));
  return { records, survey: surveyRecords(records), currentTo };
});
