import { addressKeys } from '@mls/core/addresses';
import type { Listing } from '@mls/core/contracts';
import { type SQL, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { Database } from '../platform/database';
import { listings } from './schema';

type Identity = 'listingKey' | 'mlsNumber' | 'status';

/**
 * A listing on its way in. A field that is left out is one that the source does not carry, and
 * keeps its stored value; null clears it. A new listing that comes without a type is a house.
 */
export type ListingUpdate = Pick<Listing, Identity> &
  Partial<Omit<Listing, Identity | 'mlsId' | 'fetchedAt'>>;
export type IncomingListing = ListingUpdate & Pick<Listing, 'propertyType'>;

type Row = ListingUpdate & Partial<ReturnType<typeof addressKeys>>;
type Field = keyof Row;

/** Small enough that the embedded database's one connection is soon free for a request. */
const BATCH = 1000;

const column = (field: Field) => sql.identifier(toSnakeCase(field));
const stored = (field: Field) => sql`listings.${column(field)}`;
const arriving = (field: Field) => sql`excluded.${column(field)}`;
const commas = (parts: Parameters<typeof sql.join>[0]) => sql.join(parts, sql`, `);

/** Adds or updates listings by key, and returns how many were new or different. */
export async function storeListings(db: Database, mlsId: string, incoming: ListingUpdate[]) {
  let changed = 0;
  for (let start = 0; start < incoming.length; start += BATCH) {
    for (const { fields, rows } of groupByFields(incoming.slice(start, start + BATCH))) {
      changed += (await db.execute(upsert(mlsId, fields, rows))).rowCount ?? 0;
    }
  }
  return changed;
}

/** One statement can set only one list of columns, and can touch a key only once: the last row wins. */
function groupByFields(batch: ListingUpdate[]) {
  const groups = new Map<string, { fields: Field[]; rows: Row[] }>();
  for (const listing of new Map(batch.map((each) => [each.listingKey, each])).values()) {
    const row: Row =
      listing.address === undefined ? listing : { ...listing, ...addressKeys(listing.address) };
    const fields = (Object.keys(row) as Field[]).filter((field) => row[field] !== undefined);
    const name = fields.join();
    const group = groups.get(name) ?? { fields, rows: [] };
    group.rows.push(row);
    groups.set(name, group);
  }
  return groups.values();
}

function upsert(mlsId: string, fields: Field[], rows: Row[]) {
  const values = fields.map((field) => {
    const cells = sql.param(rows.map((row) => asCell(row[field])));
    return sql`unnest(${cells}::${sql.raw(isList(field) ? 'text' : listings[field].getSQLType())}[])`;
  });
  const selected = fields.map((field) =>
    isList(field) ? sql`string_to_array(${column(field)}, ${LIST_SEPARATOR})` : column(field),
  );
  const type = fields.includes('propertyType') ? undefined : [sql`, property_type`, sql`, 'house'`];
  const changes = changesTo(fields);
  return sql`
    insert into ${listings} (mls_id, ${commas(fields.map(column))}${type?.[0]})
    select ${mlsId}, ${commas(selected)}${type?.[1]}
    from rows from (${commas(values)}) as incoming (${commas(fields.map(column))})
    on conflict (mls_id, listing_key) do update
    set (${commas([...changes.keys()].map(column))}) = (${commas([...changes.values()])}), changed_at = now()
      ${fields.includes('daysOnMarket') ? sql`, fetched_at = now()` : undefined}
    where (${commas([...changes.keys()].map(stored))}) is distinct from (${commas([...changes.values()])})`;
}

/** `unnest` would flatten a list of lists, so each list travels as one text. */
const LIST_SEPARATOR = '\u001F';
const isList = (field: Field) => listings[field].dataType === 'array';
const asCell = (value: unknown) => (Array.isArray(value) ? value.join(LIST_SEPARATOR) : value);

/** What an update sets: the fields that arrive, and what was derived here from the ones that they replace. */
function changesTo(fields: Field[]) {
  const changes = new Map<Field, SQL>(fields.map((field) => [field, arriving(field)]));
  const keepIf = (condition: SQL, field: Field) =>
    changes.set(field, sql`case when ${condition} then ${stored(field)} else ${arriving(field)} end`);

  if (changes.has('photoUrls') && !changes.has('conditionScore')) {
    keepIf(sql`listings.photo_urls = excluded.photo_urls`, 'conditionScore');
  }
  if (changes.has('lat') || changes.has('address')) {
    const hasMoved = changes.has('address')
      ? sql`listings.address is distinct from excluded.address`
      : sql`false`;
    const isStillPlaced = changes.has('lat')
      ? sql`listings.approximate_location and excluded.lat is null and not (${hasMoved})`
      : sql`not (listings.approximate_location and ${hasMoved})`;
    for (const field of ['lat', 'lng', 'approximateLocation'] as const) keepIf(isStillPlaced, field);
  }
  return changes;
}
