import { addDays } from '@mls/core/calendar';
import type { Day } from '@mls/core/contracts';
import { formatNumber } from '@mls/core/format';
import type { Mls } from '../../listings/mls';
import type { ListingUpdate } from '../../listings/store';
import { Loader } from '../loader';
import { quoted, type Say } from '../notes';
import type { ReadListing } from '../records/listing';
import type { ListingFile } from './listing-file';

const BATCH = 1000;
const PROGRESS_EVERY = 25_000;
const LONGEST_LISTING_DAYS = 3650;

/** The days on which a listing shows that its file was still current. */
function daysShown(
  { status, listDate, daysOnMarket, contractDate, closeDate, modifiedAt }: ListingUpdate,
  today: Day,
) {
  const isAging = status === 'active' && listDate && daysOnMarket && daysOnMarket < LONGEST_LISTING_DAYS;
  return [
    listDate,
    contractDate,
    closeDate,
    modifiedAt?.slice(0, 10),
    isAging && addDays(listDate, daysOnMarket),
  ].filter((day): day is Day => typeof day === 'string' && day <= today);
}

/** Streams a file into an MLS. The next batch is read while the database stores the last. */
export async function importListings(
  mls: Mls,
  file: ListingFile,
  photos: Map<unknown, string[]> | undefined,
  say: Say,
) {
  const loader = await Loader.open(mls);
  const keys = new Set<string>();
  const unwanted: string[] = [];
  const outcome = { skipped: 0, latestDay: '' };
  let batch: ReadListing[] = [];
  let storing = Promise.resolve();
  let count = 0;

  async function store(listings: ReadListing[]) {
    for (const key of await loader.store(listings)) {
      if (keys.has(key)) file.warnings.add('a listing has several rows, and the last is kept', quoted(key));
      keys.add(key);
    }
  }

  for await (const rows of file.table.rows()) {
    for (const row of rows) {
      const { key, result } = file.read(row);
      if ('reason' in result) {
        say(`Skipped row ${row.number}${key ? ` (${quoted(key)})` : ''}: ${result.reason}.`);
        outcome.skipped++;
        if (key && result.unwanted) unwanted.push(key);
        else if (key) file.skippedKeys.add(key);
      } else {
        const { listing } = result;
        listing.photoUrls =
          photos?.get(listing.listingKey) ?? photos?.get(listing.mlsNumber) ?? listing.photoUrls;
        for (const day of daysShown(listing, mls.today)) if (day > outcome.latestDay) outcome.latestDay = day;
        batch.push(result);
      }
      if (++count % PROGRESS_EVERY === 0)
        say(`Read ${formatNumber(count)} of ${formatNumber(file.survey.rowCount)} rows.`);
      if (batch.length < BATCH) continue;
      await storing;
      storing = store(batch);
      // Its failure is met at the next await, and must not end the process before then.
      storing.catch(() => undefined);
      batch = [];
    }
  }
  await storing;
  await store(batch);
  await loader.remove(unwanted.filter((key) => !keys.has(key)));
  file.warnings.tell(say);
  return { ...outcome, keys, loader };
}
