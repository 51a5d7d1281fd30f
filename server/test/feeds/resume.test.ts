import { sql } from 'drizzle-orm';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { feeds } from '../../src/feeds/schema';
import { runCli, spawnCli } from '../support/cli';
import { useServer } from '../support/server';
import { VENDOR_NAMES } from './support/feed-server';
import { aHome, useFeeds } from './support/feeds';

const server = useServer();
const newFeed = useFeeds(server);

/** Stands in for the half minute after which a dead process's lease lapses. */
const lapseLeases = () => server.db.update(feeds).set({ leaseEndsAt: sql`now() - interval '1 second'` });

/** Services whose database goes dead after some statements, as it does for a process that is killed: no cleanup gets through. */
function dyingAfter(statements: number) {
  const { db } = server.services;
  const client = {
    query: (...args) => (statements-- > 0 ? db.$client.query(...args) : Promise.reject(new Error('killed'))),
  };
  const session = Object.assign(Object.create(db.session), { client });
  return { ...server.services, db: Object.assign(Object.create(db), { session }) };
}

const change = fc.record({
  id: fc.constantFrom(...'ABCDEFGHIJ'),
  action: fc.constantFrom('Active', 'Closed', 'ComingSoon', 'remove'),
  minutesLater: fc.constantFrom(0, 0, 1, 90),
});
const round = fc.record({
  before: fc.array(change, { maxLength: 6 }),
  during: fc.array(change, { maxLength: 8 }),
  statements: fc.nat(60),
});

it.each(VENDOR_NAMES)(
  'a %s sync that dies at random points, while the feed changes, ends equal to the feed',
  async (vendor) => {
    const property = fc.asyncProperty(fc.array(round, { minLength: 2, maxLength: 4 }), async (rounds) => {
      const { feed, sync, stored } = await newFeed(vendor);
      const truth = new Map();
      let price = 100_000;
      function apply({ id, action, minutesLater }) {
        feed.clock += minutesLater * 60_000;
        truth.delete(id);
        if (action === 'remove') return feed.remove('Property', id);
        feed.put('Property', id, aHome({ StandardStatus: action, ListPrice: ++price }));
        if (action !== 'ComingSoon') truth.set(id, [action.toLowerCase(), price]);
      }
      for (const id of 'ABCDEFG') apply({ id, action: 'Active', minutesLater: id === 'D' ? 90 : 0 });

      for (const { before, during, statements } of rounds) {
        before.forEach(apply);
        const waiting = [...during];
        feed.intercept = (url) =>
          void (url.pathname.includes('Property') && waiting.splice(0, 1).forEach(apply));
        await sync({ compareKeys: true, allowRemovals: true }, dyingAfter(statements)).catch(() => undefined);
        await lapseLeases();
      }
      feed.intercept = () => false;
      await sync({ compareKeys: true, allowRemovals: true });
      expect(
        new Map((await stored()).map((each) => [each.mlsNumber, [each.status, each.listPrice]])),
      ).toEqual(truth);
    });
    await fc.assert(property, { seed: 8, numRuns: Number(process.env.SYNC_RUNS ?? 4), endOnFailure: true });
  },
  600_000,
);

it('the command goes on from its bookmark after kill -9', async () => {
  const { feed, mlsId, numbers } = await newFeed('grid');
  for (const id of 'ABCDEFGH') {
    feed.clock += 3_600_000;
    feed.put('Property', id, aHome());
  }
  feed.intercept = (url) => url.searchParams.get('$skiptoken')?.endsWith('key-D');
  const doomed = spawnCli(server.env, 'mls', 'sync', mlsId);
  await doomed.prints(/Property: 4 received/);
  await doomed.kill();
  await lapseLeases();

  feed.intercept = () => false;
  expect((await runCli(server.env, 'mls', 'sync', mlsId)).stdout).toContain('5 records received, 4 changes');
  expect(await numbers()).toEqual([...'ABCDEFGH']);
}, 60_000);
