import { pgTable, text } from 'drizzle-orm/pg-core';

/** The operator's wording of the not-an-appraisal notice, for states that prescribe their own. */
export const priceNotices = pgTable('price_notices', { state: text().primaryKey(), text: text().notNull() });
