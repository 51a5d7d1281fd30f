import { type Day, DWELLING_TYPES } from '@mls/core/contracts';
import { MOST_SALES, type RecordedSale } from '@mls/core/estimate';
import { and, desc, eq, gt, gte, inArray, lt } from 'drizzle-orm';
import type { Mls } from '../listings/mls';
import { listings } from '../listings/schema';

/** Small enough that no query holds up the embedded database's one connection for long. */
const PAGE_SALES = 1000;

const SALE = {
  listingKey: listings.listingKey,
  parcelNumber: listings.parcelNumber,
  houseNumber: listings.houseNumber,
  streetKey: listings.streetKey,
  unit: listings.unit,
  propertyType: listings.propertyType,
  closePrice: listings.closePrice,
  closeDate: listings.closeDate,
  listPrice: listings.listPrice,
  saleConditions: listings.saleConditions,
  lat: listings.lat,
  lng: listings.lng,
  zip: listings.zip,
  city: listings.city,
  subdivision: listings.subdivision,
  beds: listings.beds,
  bathsTotal: listings.bathsTotal,
  livingSqft: listings.livingSqft,
  belowGradeSqft: listings.belowGradeSqft,
  lotSqft: listings.lotSqft,
  yearBuilt: listings.yearBuilt,
  stories: listings.stories,
  garageSpaces: listings.garageSpaces,
  pool: listings.pool,
  waterfront: listings.waterfront,
  view: listings.view,
  fireplace: listings.fireplace,
  propertyCondition: listings.propertyCondition,
  conditionScore: listings.conditionScore,
} satisfies Record<keyof RecordedSale, unknown>;

/** A closed sale of a dwelling, with a price and a size. */
export const IS_SALE = and(
  eq(listings.status, 'closed'),
  inArray(listings.propertyType, [...DWELLING_TYPES]),
  gt(listings.closePrice, 0),
  gt(listings.livingSqft, 0),
);

/** The newest sales of dwellings that closed before a day, as pages of JSON, which pass cheaply to a worker. */
export async function salePagesBefore(mls: Mls, day: Day) {
  const { listingKey, closeDate } = listings;
  const sold = [IS_SALE, lt(closeDate, day)];
  const [oldest] = await mls
    .select({ closeDate }, ...sold)
    .orderBy(desc(closeDate))
    .offset(MOST_SALES)
    .limit(1);
  if (oldest?.closeDate) sold.push(gte(closeDate, oldest.closeDate));

  const pages: string[] = [];
  for (let after: string | undefined = ''; after !== undefined;) {
    const page: { listingKey: string }[] = await mls
      .select(SALE, ...sold, gt(listingKey, after))
      .orderBy(listingKey)
      .limit(PAGE_SALES);
    pages.push(JSON.stringify(page));
    after = page[PAGE_SALES - 1]?.listingKey;
  }
  return pages;
}
