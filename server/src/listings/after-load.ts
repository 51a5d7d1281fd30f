import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { expireDepartedMembers } from '../accounts/membership';
import { vacuum } from '../platform/database';
import type { Services } from '../platform/services';
import { listings, mlses } from './schema';

/** Everything that follows an import or a sync that changed an MLS's data. */
export async function afterDataLoad({ db }: Services, mlsId: string) {
  await vacuum(db, listings);
  await expireDepartedMembers(db, mlsId);
  await db.update(mlses).set({ dataVersion: randomUUID() }).where(eq(mlses.id, mlsId));
}
