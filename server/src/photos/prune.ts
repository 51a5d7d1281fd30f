import { gt } from 'drizzle-orm';
import { Mls } from '../listings/mls';
import { listings, mlses } from '../listings/schema';
import type { Services } from '../platform/services';
import { isCopy } from './copies';

const PAGE = 500;
/** An import stores a listing's copies before it stores the listing. */
const GRACE_MS = 24 * 3600_000;

async function* copiesInUse(mls: Mls) {
  const { listingKey, photoUrls } = listings;
  for (let after: string | undefined = ''; after !== undefined;) {
    const page: { listingKey: string; photoUrls: string[] }[] = await mls
      .select({ listingKey, photoUrls }, gt(listingKey, after))
      .orderBy(listingKey)
      .limit(PAGE);
    yield* page.flatMap((listing) => listing.photoUrls.filter(isCopy));
    after = page.at(-1)?.listingKey;
  }
}

/** Deletes the stored copies that no listing uses any more, and returns how many there were. */
export async function pruneCopies({ db, photos: { copies } }: Services, now = Date.now()) {
  const unused = new Set(await copies.list());
  for (const { id } of await db.select({ id: mlses.id }).from(mlses)) {
    for await (const url of copiesInUse(await Mls.open(db, id))) unused.delete(url);
  }
  let removed = 0;
  for (const url of unused) if (await copies.removeIfOlder(url, now - GRACE_MS)) removed++;
  return removed;
}
