import { jsonb, pgTable } from 'drizzle-orm/pg-core';
import { mlsId } from '../listings/schema';
import type { Mapping } from './files/mapping';

/** What the operator has said about one MLS's exports. */
export const importMappings = pgTable('import_mappings', {
  mlsId: mlsId().primaryKey(),
  mapping: jsonb().$type<Mapping>().notNull(),
});
