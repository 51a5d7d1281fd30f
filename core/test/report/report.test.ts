import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { suggestedRange } from '../../src/comps';
import { hasCosts, netSheetAt, recommendationOf } from '../../src/report';

describe('the net sheet', () => {
  it('takes percentages of the sale price, and dollars as entered', () => {
    const { costs, net } = netSheetAt(505_000, {
      repairs: 1200,
      loanPayoff: 210_000,
      listingFeePercent: 2.5,
      transferTaxPercent: 0.11,
    });
    expect(costs.map(({ key, amount }) => [key, amount])).toEqual([
      ['loanPayoff', 210_000],
      ['listingFeePercent', 12_625],
      ['transferTaxPercent', 556],
      ['repairs', 1200],
    ]);
    expect(net).toBe(280_619);
  });

  it('assumes no fee, and keeps one that was entered as 0', () => {
    expect(netSheetAt(400_000, {})).toEqual({ salePrice: 400_000, costs: [], net: 400_000 });
    expect([hasCosts(), hasCosts({}), hasCosts({ buyerFeePercent: 0 })]).toEqual([false, false, true]);
  });

  it('shows a shortfall', () => {
    expect(netSheetAt(300_000, { loanPayoff: 310_000 }).net).toBe(-10_000);
  });

  it('adds up in whole dollars', () => {
    const percent = fc.double({ min: 0, max: 25, noNaN: true });
    const input = fc.record({ listingFeePercent: percent, buyerFeePercent: percent, hoaDues: fc.nat(9000) });
    fc.assert(
      fc.property(fc.integer({ min: 1000, max: 1e9 }), input, (price, entries) => {
        const { costs, net } = netSheetAt(price, entries);
        expect(Number.isInteger(net)).toBe(true);
        expect(costs.reduce((sum, { amount }) => sum + amount, net)).toBe(price);
      }),
      { seed: 1 },
    );
  });
});

describe('the recommendation', () => {
  function advise(prices, { similarity = 85, recommendedPrice = null, included = true } = {}) {
    const comps = prices.map((adjustedPrice) => ({ adjustedPrice, similarity, included }));
    return recommendationOf({ comps, recommendedPrice, ...suggestedRange(comps) });
  }
  const CLOSE = [490_000, 495_000, 500_000, 505_000, 510_000];

  it('is the middle of the range, rounded for a client', () => {
    expect(advise([480_000, 500_000, 510_000, 560_000])).toMatchObject({
      price: 505_000,
      low: 490_000,
      high: 520_000,
      setByAgent: false,
    });
  });

  it("keeps the agent's own price to the dollar", () => {
    expect(advise(CLOSE, { recommendedPrice: 549_900 })).toMatchObject({ price: 549_900, setByAgent: true });
  });

  it('does not exist without an included comp', () => {
    expect(advise(CLOSE, { included: false, recommendedPrice: 500_000 })).toBeNull();
  });

  it.each([
    ['strong', CLOSE, 85],
    ['moderate', CLOSE, 60],
    ['moderate', CLOSE.slice(1), 85],
    ['moderate', [400_000, 450_000, 500_000, 550_000, 600_000], 85],
    ['thin', CLOSE.slice(3), 99],
  ])('calls the evidence %s for %j scoring %i', (evidence, prices, similarity) => {
    expect(advise(prices, { similarity }).evidence).toBe(evidence);
  });
});
