import { integer, pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from './database/columns';

/** Made on first use and kept in the database, so that every server signs alike. */
export const secrets = pgTable('secrets', {
  name: text().primaryKey(),
  value: text().notNull(),
});

export const rateCounters = pgTable('rate_counters', {
  key: text().primaryKey(),
  count: integer().notNull(),
  resetsAt: instant().notNull(),
});
