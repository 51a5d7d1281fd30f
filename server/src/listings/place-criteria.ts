import type { Criteria } from '@mls/core/contracts';
import { pointOf } from '@mls/core/geo';
import { sql } from 'drizzle-orm';
import { AppError } from '../platform/errors';
import type { PlacedCriteria } from './criteria-sql';
import type { Mls } from './mls';
import { listings } from './schema';

/** Finds the center of a radius search. */
export async function placeCriteria(mls: Mls, { near, ...criteria }: Criteria): Promise<PlacedCriteria> {
  if (!near) return criteria;
  const [home] = await mls
    .select(
      { lat: listings.lat, lng: listings.lng },
      sql`upper(${listings.mlsNumber}) = upper(${near.address})`,
    )
    .limit(1);
  const center = home && pointOf(home);
  if (!center) throw new AppError('notFound', `I could not place ${near.address}.`);
  return { ...criteria, near: { center, miles: near.miles } };
}
