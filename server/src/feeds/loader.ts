import { eq, inArray, isNotNull, ne, sql } from 'drizzle-orm';
import type { Condition, Mls } from '../listings/mls';
import { listings } from '../listings/schema';
import { type ListingUpdate, storeListings } from '../listings/store';
import { codeOf } from '../platform/errors';
import { PartyIds } from './party-ids';
import type { ReadListing } from './records/listing';
import { isAmong } from './roster';

const UNIQUE_VIOLATION = '23505';
const PLACES = ['city', 'subdivision', 'county'] as const;

const placeKey = (place: string, name: string) => `${place} ${name.toLowerCase().replaceAll(/[.'’]/g, '')}`;

/** Fits listings from a file or a feed to what an MLS already has, and stores them. */
export class Loader {
  private constructor(
    private readonly mls: Mls,
    private readonly partyIds: PartyIds,
    private readonly spellings: Map<string, string>,
    /** Whether any stored listing is keyed by a feed's key, or by its MLS number for want of one. */
    private readonly keyedBy: { feed: boolean; number: boolean },
  ) {}

  static async open(mls: Mls) {
    const spellings = new Map<string, string>();
    for (const place of PLACES) {
      const names = await mls
        .select({ name: listings[place] }, isNotNull(listings[place]))
        .groupBy(listings[place]);
      for (const { name } of names) if (name) spellings.set(placeKey(place, name), name);
    }
    const any = async (compare: typeof eq) =>
      (
        await mls
          .select({ key: listings.listingKey }, compare(listings.listingKey, listings.mlsNumber))
          .limit(1)
      ).length > 0;
    return new Loader(mls, await PartyIds.open(mls), spellings, {
      feed: await any(ne),
      number: await any(eq),
    });
  }

  /** Returns how many were new or different. `areUnseen` says that this loader has had none of them before. */
  async store(batch: ReadListing[], { areUnseen = false } = {}) {
    const rows = batch.map((each) => this.fit(each));
    if (this.keyedBy.feed) await this.adoptFeedKeys(rows);
    await this.partyIds.save();
    const areNew = areUnseen && !this.keyedBy.feed && !this.keyedBy.number;
    const changed = await storeListings(this.mls.db, this.mls.id, rows, { areNew }).catch(
      (error: unknown) => {
        // Another import or a sync got there first.
        if (codeOf(error) === UNIQUE_VIOLATION) return storeListings(this.mls.db, this.mls.id, rows);
        throw error;
      },
    );
    if (this.keyedBy.number) await this.dropNumberedCopies(rows);
    return changed;
  }

  async remove(keys: string[]) {
    return keys.length > 0 ? this.delete(isAmong(listings.listingKey, keys)) : 0;
  }

  onMarket() {
    const { listingKey: key, mlsNumber: number, status } = listings;
    return this.mls.select({ key, number }, inArray(status, ['active', 'pending']));
  }

  /** Searches match place names exactly, so the first spelling of each is kept. */
  private fit({ listing, parties }: ReadListing) {
    for (const party of parties) listing[party.column] = this.partyIds.idOf(party);
    for (const place of PLACES) {
      const name = listing[place];
      if (!name) continue;
      const key = placeKey(place, name);
      if (!this.spellings.has(key)) this.spellings.set(key, name);
      listing[place] = this.spellings.get(key);
    }
    return listing;
  }

  /** An export has only MLS numbers, and must update the feed's copy of a listing, not add a second. */
  private async adoptFeedKeys(rows: ListingUpdate[]) {
    const numbered = rows.filter((row) => row.listingKey === row.mlsNumber);
    if (numbered.length === 0) return;
    const numbers = numbered.map((row) => row.mlsNumber.toUpperCase());
    const stored = await this.mls.select(
      { number: listings.mlsNumber, key: listings.listingKey },
      isAmong(sql`upper(${listings.mlsNumber})`, numbers),
    );
    const keys = new Map(stored.map(({ number, key }) => [number, key]));
    for (const row of numbered) row.listingKey = keys.get(row.mlsNumber) ?? row.listingKey;
  }

  /** And the other way around: the feed's copy replaces the one from an earlier export. */
  private async dropNumberedCopies(rows: ListingUpdate[]) {
    const numbers = rows.filter((row) => row.listingKey !== row.mlsNumber).map((row) => row.mlsNumber);
    if (numbers.length > 0)
      await this.delete(isAmong(listings.listingKey, numbers), eq(listings.listingKey, listings.mlsNumber));
  }

  private async delete(...conditions: Condition[]) {
    const { rowCount } = await this.mls.db.delete(listings).where(this.mls.owns(listings, ...conditions));
    return rowCount ?? 0;
  }
}
