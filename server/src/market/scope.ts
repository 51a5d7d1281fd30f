import { DWELLING_TYPES, PLACE_FIELDS, type Scope } from '@mls/core/contracts';
import { Market, type MarketRecord } from '@mls/core/statistics';
import { omit } from 'es-toolkit';
import { matching } from '../listings/criteria-sql';
import type { Mls } from '../listings/mls';
import { placeCriteria } from '../listings/place-criteria';
import { listings } from '../listings/schema';
import { loadLedger } from './ledger';

/** Most questions name only these, which the ledger holds. */
const HELD = ['type', ...PLACE_FIELDS] as const;

function inPlacesAndTypes(records: MarketRecord[], scope: Scope) {
  const wanted = { ...scope, type: scope.type ?? DWELLING_TYPES };
  return HELD.reduceRight((kept, field) => {
    const values = wanted[field] && new Set<string | null>(wanted[field]);
    return values ? kept.filter((record) => values.has(record[field])) : kept;
  }, records);
}

/** Any other criterion means what it means in a search, because the search's own SQL picks the listings. */
async function matchedBySearch(mls: Mls, records: MarketRecord[], scope: Scope) {
  const condition = matching(await placeCriteria(mls, scope), mls.today);
  const rows = await mls.select({ key: listings.listingKey }, condition);
  const keys = new Set(rows.map(({ key }) => key));
  return records.filter(({ listingKey }) => keys.has(listingKey));
}

/** The listings in `scope`, of every status and date. */
export async function openMarket(mls: Mls, scope: Scope) {
  const { records, survey } = await loadLedger(mls);
  const isPlain = Object.keys(omit(scope, HELD)).length === 0;
  const inScope = isPlain ? inPlacesAndTypes(records, scope) : await matchedBySearch(mls, records, scope);
  return new Market(inScope, { ...survey, asOf: mls.info.stale ? mls.dataDate : mls.today });
}
