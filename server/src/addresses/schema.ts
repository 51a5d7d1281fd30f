import { doublePrecision, index, pgTable, text } from 'drizzle-orm/pg-core';
import { mlsId } from '../listings/schema';

/** Buildings whose point the operator loaded, for placing homes that the MLS does not. */
export const addressPoints = pgTable(
  'address_points',
  {
    mlsId: mlsId(),
    /** The name of the file that it came from. */
    source: text().notNull(),
    streetKey: text().notNull(),
    houseNumber: text().notNull(),
    address: text().notNull(),
    city: text(),
    state: text(),
    zip: text(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
  },
  (table) => [index('address_points_by_address').on(table.mlsId, table.streetKey, table.houseNumber)],
);
