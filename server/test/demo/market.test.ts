import { expect, test } from 'vitest';
import { InventedMarket } from '../../src/demo/market';
import { drawPicture } from '../../src/demo/pictures';

const marketOn = (today) => [...new InventedMarket(2000, today).listings()];

test('the invented market runs up to today and no further, with each home listed once', () => {
  const listings = marketOn('2026-06-15');
  const dates = listings
    .flatMap(({ listDate, closeDate, offMarketDate }) => [listDate, closeDate, offMarketDate])
    .filter(Boolean)
    .sort();
  expect([dates[0], dates.at(-1)]).toEqual([expect.stringMatching(/^2023-06/), '2026-06-15']);
  expect(new Set(listings.map(({ address, city }) => address + city)).size).toBe(listings.length);
});

test('a sale stays the same as the days pass', () => {
  const sale = marketOn('2026-06-15').findLast(({ status }) => status === 'closed');
  expect(marketOn('2026-08-01')).toContainEqual(sale);
});

test('every photo URL is drawn, and no other', async () => {
  for (const url of marketOn('2026-06-15')[0].photoUrls)
    expect((await drawPicture(url)).subarray(0, 2)).toEqual(Buffer.from([0xff, 0xd8]));
  expect(await drawPicture('/demo/pictures/1/constructor.jpg')).toBeNull();
});
