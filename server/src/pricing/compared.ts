import { ComparedListing, type Day } from '@mls/core/contracts';
import { listingColumns, summaryColumns } from '../listings/columns';

type Stored = Exclude<keyof ComparedListing, 'photoUrl'>;

const STORED = ComparedListing.omit({ photoUrl: true }).keyof().options;

/** Selects a `ComparedListing`. */
export function comparedColumns(today: Day) {
  const all = listingColumns(today);
  const kept = Object.fromEntries(STORED.map((field) => [field, all[field]])) as Pick<typeof all, Stored>;
  return { ...kept, photoUrl: summaryColumns(today).photoUrl };
}
