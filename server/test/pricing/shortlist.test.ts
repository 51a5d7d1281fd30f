import { addDays, lastMonths } from '@mls/core/calendar';
import { findCandidates, scorerFor } from '@mls/core/comps';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { identityOf } from '../../src/addresses';
import { saleSource } from '../../src/pricing/sales';
import { shortlistedCandidates } from '../../src/pricing/shortlist';
import { aSale, TODAY } from '../support/listings';
import { useServer } from '../support/server';

const server = useServer();
const YEAR = lastMonths(12, TODAY);

const near = (middle) => fc.integer({ min: -160, max: 160 }).map((steps) => middle + steps / 10_000);

/** Many homes sell more than once, some by address and some by parcel, and a few lack a fact. */
const homes = fc.record({
  address: fc.integer({ min: 1, max: 500 }).map((number) => `${number} Mill St`),
  parcelNumber: fc.option(fc.integer({ min: 1000, max: 1400 }).map(String), { freq: 2 }),
  lat: near(41.23),
  lng: near(-80.57),
  livingSqft: fc.integer({ min: 1200, max: 2800 }),
  beds: fc.option(fc.integer({ min: 2, max: 4 }), { freq: 100 }),
  yearBuilt: fc.integer({ min: 1960, max: 2020 }),
  closeDate: fc.integer({ min: -380, max: 0 }).map((days) => addDays(TODAY, days)),
});

test('a shortlist gives the same comps as reading every sale, or gives way', async () => {
  const sales = fc.sample(fc.noBias(homes), { seed: 11, numRuns: 600 }).map((facts) => aSale(facts));
  const mls = await server.addMls({ listings: sales });
  let shortlisted = 0;

  for (const sale of sales.slice(0, 40)) {
    const subject = { ...sale, ...identityOf(sale as never), conditionScore: null, ownSales: [] } as never;
    const topOf = ({ candidates }) => {
      const { best, score } = scorerFor(subject, candidates, TODAY);
      return best(candidates, 10).map((each) => [each.sale.listingKey, score(each)]);
    };
    const short = await shortlistedCandidates(mls, subject, YEAR);
    if (!short) continue;
    shortlisted++;
    expect(topOf(short)).toEqual(topOf(await findCandidates(subject, YEAR, saleSource(mls, subject, YEAR))));
  }
  expect(shortlisted).toBeGreaterThan(10);
  expect(shortlisted).toBeLessThan(40);
});
