import { eq } from 'drizzle-orm';
import { z } from 'zod';
import type { Database } from '../../platform/database';
import { squash } from '../records/header-names';
import { LISTING_HEADERS, type ListingField } from '../records/headers';
import type { StatusMeaning, TypeMeaning } from '../records/spellings';
import { importMappings } from '../schema';

export const ColumnMeaning = z.enum([...(Object.keys(LISTING_HEADERS) as ListingField[]), 'ignore']);

/** What the operator says that an MLS's headers, statuses and types mean. It outranks the built-in tables. */
export interface Mapping {
  columns: Record<string, z.infer<typeof ColumnMeaning>>;
  statuses: Record<string, z.infer<typeof StatusMeaning>>;
  types: Record<string, z.infer<typeof TypeMeaning>>;
}

export const NO_MAPPING: Mapping = { columns: {}, statuses: {}, types: {} };

const bySpelling = <Meaning>(told: Record<string, Meaning>) =>
  new Map(Object.entries(told).map(([text, meaning]) => [squash(text), meaning]));

export const toldMeanings = ({ statuses, types }: Mapping) => ({
  statuses: bySpelling(statuses),
  types: bySpelling(types),
});

/** The remembered mapping, with what is said now on top of it. */
export async function recallMapping(db: Database, mlsId: string, given: Partial<Mapping>): Promise<Mapping> {
  const [row] = await db.select().from(importMappings).where(eq(importMappings.mlsId, mlsId));
  const { columns, statuses, types } = row?.mapping ?? NO_MAPPING;
  return {
    columns: { ...columns, ...given.columns },
    statuses: { ...statuses, ...given.statuses },
    types: { ...types, ...given.types },
  };
}

export async function rememberMapping(db: Database, mlsId: string, mapping: Mapping) {
  await db
    .insert(importMappings)
    .values({ mlsId, mapping })
    .onConflictDoUpdate({ target: importMappings.mlsId, set: { mapping } });
}
