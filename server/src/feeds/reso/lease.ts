import { randomUUID } from 'node:crypto';
import { and, eq, isNull, lt, or } from 'drizzle-orm';
import type { PgUpdateSetSource } from 'drizzle-orm/pg-core';
import type { Database } from '../../platform/database';
import { NOW, secondsFromNow } from '../../platform/database/columns';
import { AppError } from '../../platform/errors';
import { feeds } from '../schema';

export const LEASE_SECONDS = 30;
const RENEW_MS = 10_000;

type Changes = PgUpdateSetSource<typeof feeds>;

/** The right to sync one MLS, held by one process among all servers and commands. It lapses if that process dies. */
export class Lease {
  private readonly heartbeat = setInterval(() => void this.save({}).catch(() => undefined), RENEW_MS).unref();

  private constructor(
    private readonly db: Database,
    /** As it stood when the lease was taken. */
    readonly feed: typeof feeds.$inferSelect,
    private readonly holder: string,
  ) {}

  static async take(db: Database, mlsId: string) {
    const holder = randomUUID();
    const [feed] = await db
      .update(feeds)
      .set({ leaseHolder: holder, leaseEndsAt: secondsFromNow(LEASE_SECONDS), attemptedAt: NOW })
      .where(and(eq(feeds.mlsId, mlsId), or(isNull(feeds.leaseHolder), lt(feeds.leaseEndsAt, NOW))))
      .returning();
    return feed && new Lease(db, feed, holder);
  }

  /** Renews the lease with any changes to the feed's row, or throws if it has passed to someone else. */
  async save(changes: Changes) {
    if (!(await this.update({ ...changes, leaseEndsAt: secondsFromNow(LEASE_SECONDS) })))
      throw new AppError(
        'conflict',
        "The sync stopped: another has taken over, or the feed's settings have changed.",
      );
  }

  async release(changes: Changes) {
    clearInterval(this.heartbeat);
    await this.update({ ...changes, leaseHolder: null, leaseEndsAt: null });
  }

  private async update(changes: Changes) {
    const isMine = and(eq(feeds.mlsId, this.feed.mlsId), eq(feeds.leaseHolder, this.holder));
    return (await this.db.update(feeds).set(changes).where(isMine)).rowCount === 1;
  }
}
