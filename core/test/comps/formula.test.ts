import { addDays } from '@mls/core/calendar';
import { findCandidates, scorerFor, suggestedRange } from '@mls/core/comps';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

const TODAY = '2026-06-15';
const YEAR = { from: '2025-06-15', to: TODAY };
const SEED = { seed: 7 };

const HOME = {
  ...{ lat: 40, lng: -80, livingSqft: 2000, beds: 3, bathsTotal: 2, yearBuilt: 2000, conditionScore: 7 },
  ...{ houseNumber: null, streetKey: null, unit: null, parcelNumber: null, zip: null },
};
const SUBJECT = { ...HOME, ownSales: [] };

const candidate = (listingKey, facts = {}, miles = 0) => ({
  sale: { ...HOME, listingKey, closeDate: TODAY, closePrice: 500_000, modifiedAt: null, ...facts },
  distanceMi: miles,
  chargedMiles: miles,
});

const scoresOf = (candidates, subject = SUBJECT) =>
  candidates.map(scorerFor(subject, candidates, TODAY).score);
const rankOf = (candidates) =>
  scorerFor(SUBJECT, candidates, TODAY)
    .best(candidates, 10)
    .map(({ sale }) => sale.listingKey);

test('scores a comp term by term', () => {
  const facts = { livingSqft: 2200, beds: 4, bathsTotal: 2.5, yearBuilt: 1990, conditionScore: 5 };
  const [score] = scoresOf([candidate('a', { ...facts, closePrice: 550_000, closeDate: '2026-03-16' }, 0.5)]);
  expect(score).toMatchObject({ similarity: 65, adjustedPrice: 500_000 });
  expect(score.penalties.map(({ points }) => points)).toEqual([8, 6, 2, 3, 4, expect.closeTo(5.98, 2), 6]);
});

test('rounds a half up, and stops at zero', () => {
  const scores = scoresOf([candidate('a', { yearBuilt: 1995 }), candidate('b', { livingSqft: 9000 })]);
  expect(scores.map(({ similarity }) => similarity)).toEqual([99, 0]);
});

test('drops a term that the subject lacks, but knows a studio’s beds', () => {
  const comps = [candidate('a', { beds: 1 })];
  expect(scoresOf(comps, { ...SUBJECT, beds: null })[0].similarity).toBe(100);
  expect(scoresOf(comps, { ...SUBJECT, beds: 0 })[0].similarity).toBe(94);
});

test('charges a comp that lacks a fact the median of those that have it', () => {
  const [unknown] = scoresOf([null, 3, 4, 5, 7].map((beds) => candidate(`${beds}`, { beds })));
  expect(unknown.penalties).toContainEqual({ term: 'beds', difference: null, points: 9 });
  expect(scoresOf([candidate('alone', { beds: null })])[0].similarity).toBe(100);
});

test('ranks on the unrounded penalty, then the nearer, then the key', () => {
  expect(rankOf([candidate('a', {}, 0.02), candidate('b', {}, 0.01)])).toEqual(['b', 'a']);
  expect(
    rankOf([candidate('a', {}, 0.75), candidate('c', { beds: 4 }), candidate('b', { beds: 2 })]),
  ).toEqual(['b', 'c', 'a']);
});

describe('for any sales', () => {
  const sometimes = (arbitrary) => fc.option(arbitrary, { freq: 5 });
  const sales = fc
    .array(
      fc.record({
        lat: fc.integer({ min: -600, max: 600 }).map((steps) => 40 + steps / 10_000),
        livingSqft: fc.integer({ min: 400, max: 5000 }),
        closePrice: fc.integer({ min: 50_000, max: 2_000_000 }),
        closeDate: fc.integer({ min: -400, max: 10 }).map((days) => addDays(TODAY, days)),
        beds: sometimes(fc.integer({ min: 0, max: 7 })),
        yearBuilt: sometimes(fc.integer({ min: 1900, max: 2026 })),
        parcelNumber: sometimes(fc.integer({ min: 10, max: 40 }).map(String)),
      }),
      { maxLength: 40, size: 'max' },
    )
    .map((all) => all.map((facts, index) => candidate(`k${index}`, facts).sale));

  async function compsFrom(all) {
    const source = { around: async () => all, inArea: async () => null };
    const { candidates, search } = await findCandidates(SUBJECT, YEAR, source);
    const { best, score } = scorerFor(SUBJECT, candidates, TODAY);
    return {
      search,
      comps: best(candidates, 10).map((each) => ({ ...each, ...score(each), included: true })),
    };
  }

  test('comps are distinct homes in the period and the radius, best first', () =>
    fc.assert(
      fc.asyncProperty(sales, async (all) => {
        const { comps, search } = await compsFrom(all);
        const parcels = comps.flatMap(({ sale }) => sale.parcelNumber ?? []);
        expect(new Set(parcels).size).toBe(parcels.length);
        for (const [index, { sale, distanceMi, similarity }] of comps.entries()) {
          expect(sale.closeDate >= YEAR.from && sale.closeDate <= TODAY).toBe(true);
          expect(distanceMi).toBeLessThanOrEqual(search.radiusMiles);
          expect(similarity).toBeLessThanOrEqual(comps[index - 1]?.similarity ?? 100);
          expect(similarity).toBeGreaterThanOrEqual(0);
        }
      }),
      SEED,
    ));

  test('the order in which sales arrive changes nothing', () =>
    fc.assert(
      fc.asyncProperty(sales, async (all) => {
        expect(await compsFrom(all.toReversed())).toEqual(await compsFrom(all));
      }),
      SEED,
    ));

  test('excluding the highest adjusted price never raises the range', () =>
    fc.assert(
      fc.asyncProperty(sales, async (all) => {
        const { comps } = await compsFrom(all);
        fc.pre(comps.length > 1);
        const [highest, ...others] = comps.toSorted((a, b) => b.adjustedPrice - a.adjustedPrice);
        const without = suggestedRange([{ ...highest, included: false }, ...others]);
        expect(without.suggestedHigh).toBeLessThanOrEqual(suggestedRange(comps).suggestedHigh);
      }),
      SEED,
    ));
});
