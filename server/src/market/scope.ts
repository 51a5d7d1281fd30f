import { DWELLING_TYPES, PLACE_FIELDS, type Scope } from '@mls/core/contracts';
import { Market, type MarketRecord } from '@mls/core/statistics';
import { omit, pick } from 'es-toolkit';
import { matching } from '../listings/criteria-sql';
import type { Mls } from '../listings/mls';
import { placeCriteria } from '../listings/place-criteria';
import { loadLedger, recordsWhere } from './ledger';

/** Criteria that are only a list of exact values, and the fields by which a breakdown groups. */
const EXACT = [...PLACE_FIELDS, 'type'] as const;

function withExactValues(records: MarketRecord[], scope: Scope) {
  const wanted = { ...scope, type: scope.type ?? DWELLING_TYPES };
  return EXACT.reduce((kept, field) => {
    const values: readonly (string | null)[] | undefined = wanted[field];
    return values ? kept.filter((record) => values.includes(record[field])) : kept;
  }, records);
}

/** The listings in `scope`, of every status and date. Whatever a criterion could mean, the search's own SQL decides. */
export async function openMarket(mls: Mls, scope: Scope) {
  const { records, survey } = await loadLedger(mls);
  const candidates = withExactValues(records, scope.anyPlace ? pick(scope, ['type']) : scope);
  const inScope =
    Object.keys(omit(scope, EXACT)).length === 0
      ? candidates
      : await recordsWhere(mls, candidates, matching(await placeCriteria(mls, scope), mls.today));
  return new Market(inScope, { ...survey, asOf: mls.info.stale ? mls.dataDate : mls.today });
}
