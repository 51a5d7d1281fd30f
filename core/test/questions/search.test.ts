import { describe, expect, it } from 'vitest';
import { converse, queryOf, TODAY } from './support';

const reads = (cases) =>
  it.each(cases)('%s', (text, criteria) => expect(queryOf(text)).toEqual({ kind: 'search', criteria }));

describe('numbers', () => {
  reads([
    ['4/2.5/3 <$725K', { beds: { gte: 4 }, baths: { gte: 2.5 }, garage: { gte: 3 }, price: { lt: 725_000 } }],
    ['5 bedrooms 3 1/2 baths', { beds: { gte: 5 }, baths: { gte: 3.5 } }],
    ['2 beds max 340k', { beds: { gte: 2 }, price: { lte: 340_000 } }],
    ['340k max 2 beds', { beds: { gte: 2 }, price: { lte: 340_000 } }],
    ['exactly three bedrooms under six seventy five', { beds: { eq: 3 }, price: { lt: 675_000 } }],
    ['under six fifty three bedrooms', { beds: { gte: 3 }, price: { lt: 650_000 } }],
    ['between three and four hundred thousand', { price: { gte: 300_000, lte: 400_000 } }],
    ['between half a million and eight fifty', { price: { gte: 500_000, lte: 850_000 } }],
    ['$900k-1.3M', { price: { gte: 900_000, lte: 1_300_000 } }],
    ['homes in the 300s', { price: { gte: 300_000, lt: 400_000 } }],
    ["won't look at anything under 1,700 square feet", { sqft: { gte: 1700 } }],
    ['on a lot of at least 9,000 sq ft', { lotSqft: { gte: 9000 } }],
    ['an acre and a half or more', { lotSqft: { gte: 65_340 } }],
    ['built between 1975 and 1988', { yearBuilt: { gte: 1975, lte: 1988 } }],
    ['less than 10 years old', { yearBuilt: { gt: 2021 } }],
    ['built in the last 3 years', { yearBuilt: { gte: 2028, lte: 2031 } }],
    ['no HOA under 450', { hoa: false, price: { lt: 450_000 } }],
    ['no HOA over $175', { hoaFee: { lte: 175 } }],
    [
      'price 300k to 420k beds 2 baths 1',
      { price: { gte: 300_000, lte: 420_000 }, beds: { gte: 2 }, baths: { gte: 1 } },
    ],
    ['listings older than 100 days', { dom: { gt: 100 } }],
  ]);
});

describe('negation', () => {
  reads([
    ['no pool or fireplace', { pool: false, fireplace: false }],
    ['no pool and a view', { pool: false, view: true }],
    ["they won't buy without a pool", { pool: true }],
    ["they don't need a pool but need a view", { view: true }],
    ['anywhere but Millbrook and St. Croix', { not: { city: ['Millbrook', 'St. Croix'] } }],
    ['in Millbrook no wait Alder Falls', { city: ['Alder Falls'] }],
  ]);
});

describe('periods', () => {
  const closed = (gte, lte = TODAY) => ({ status: ['closed'], closeDate: { gte, lte } });
  reads([
    ['sold last month', closed('2031-04-01', '2031-04-30')],
    ['sold in the last month', closed('2031-04-14')],
    ["last quarter's solds", closed('2031-01-01', '2031-03-31')],
    ['closed in September', closed('2030-09-01', '2030-09-30')],
    ['sold November through February', closed('2030-11-01', '2031-02-28')],
    ['sold since 3/1', closed('2031-03-01')],
    ['listed since Friday', { listDate: { gte: '2031-05-09', lte: TODAY } }],
    [
      'expireds in the past two weeks',
      { status: ['expired'], offMarketDate: { gte: '2031-04-30', lte: TODAY } },
    ],
    ['went pending this week', { status: ['pending'], contractDate: { gte: '2031-05-12', lte: TODAY } }],
  ]);
});

describe('names', () => {
  reads([
    ['north alder falls 2 bed', { city: ['North Alder Falls'], beds: { gte: 2 } }],
    ['3 bed st croix', { city: ['St. Croix'], beds: { gte: 3 } }],
    ['twonhomes in adler falls', { city: ['Alder Falls'], type: ['townhouse'] }],
    ['millers crossing or 55020', { subdivision: ["Miller's Crossing"], zip: ['55020'], anyPlace: true }],
    ['Tanglewood listings', { subdivision: ['Tanglewood', 'Tanglewood Ph 2'] }],
    ['condos in Pike County', { county: ['Pike'], type: ['condo'] }],
    ['condos in The View', { subdivision: ['The View'], type: ['condo'] }],
    ['they need the view', { view: true }],
    ['houses in the Millbrook area', { city: ['Millbrook'], type: ['house'] }],
    ["renee dubois's pendings", { agent: ['M2'], status: ['pending'] }],
    ['my pending Millbrook listings', { agent: ['M1'], status: ['pending'], city: ['Millbrook'] }],
    ['within half a mile of 72 Birch Ln', { near: { address: '72 Birch Ln', miles: 0.5 } }],
  ]);

  it('asks about a place that the MLS lacks', () => {
    expect(converse('condos in Gotham')).toMatchObject({
      outcome: 'clarify',
      text: expect.stringContaining('Gotham'),
    });
  });
});

it("takes no criteria from the client's history", () => {
  const story =
    'They just sold their condo in Millbrook. I met them at an open house, and they want 4 beds in St. Croix.';
  expect(queryOf(story).criteria).toEqual({ beds: { gte: 4 }, city: ['St. Croix'] });
});

it.each([
  ['the 3 cheapest condos', { sort: { field: 'price', descending: false }, limit: 3 }],
  ['biggest lots first', { sort: { field: 'lotSqft', descending: true }, criteria: {} }],
  ['order by year built, newest first', { sort: { field: 'yearBuilt', descending: true } }],
  ['most recent sales', { sort: { field: 'closeDate', descending: true } }],
  ['remarks mention "as is"', { criteria: { remarks: ['as is'] } }],
])('%s', (text, query) => expect(queryOf(text)).toMatchObject(query));

it.each([
  ['3 bed in Millbrook with a pizza oven', ['pizza oven']],
  ['he wants a condo near the marina, and must have a doorman', ['near the marina', 'doorman']],
  ['price cuts in the last week', ['the last week']],
  ['a house with a community pool', ['community pool']],
])('names what it did not apply: %s', (text, words) => {
  const { unread } = converse(text);
  expect(unread).toHaveLength(words.length);
  for (const [at, phrase] of words.entries()) expect(phrase).toContain(unread[at]);
});
