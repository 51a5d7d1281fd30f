import { beforeAll, expect, test } from 'vitest';
import { aListing, aSale } from '../support/listings';
import { useServer } from '../support/server';

const server = useServer();

let agent;
beforeAll(async () => {
  agent = await server.agentWith({
    listings: [
      aListing({ listingKey: 'old', pool: true, listPrice: 420_000, yearBuilt: 1990 }),
      aListing({ listingKey: 'new', pool: true, listPrice: 480_000, yearBuilt: 2015, beds: 4 }),
      aListing({ listingKey: 'at the limit', pool: true, listPrice: 500_000 }),
      aListing({ listingKey: 'small', pool: true, listPrice: 300_000, beds: 2 }),
      aListing({ listingKey: 'dry', pool: false, listPrice: 350_000 }),
      aSale({ listingKey: 'sold', propertyType: 'condo' }),
    ],
  });
});

test('a search applies every criterion, and a follow-up narrows it, even past a refusal', async () => {
  const first = await agent.ask('3-bed homes under 500,000 with a pool');
  expect(first).toMatchObject({
    outcome: 'answered',
    cards: [{ type: 'listings', total: 2, resultIds: ['new', 'old'] }],
  });
  expect(first.text).toContain('from $420,000 to $480,000');
  expect(first.readAs).toContain('pool');

  const refusal = await agent.ask('only in neighborhoods without children', first.conversationId);
  expect(refusal).toMatchObject({
    outcome: 'refused',
    cards: [],
    text: expect.stringMatching(/fair housing/i),
  });
  expect(
    (await agent.ask('only the ones built after 2010', first.conversationId)).cards[0].resultIds,
  ).toEqual(['new']);
});

test('no match gives no card, and says what to loosen and how many homes that finds', async () => {
  const { outcome, cards, text } = await agent.ask('4 bed homes under 400k');
  expect([outcome, cards]).toEqual(['noResults', []]);
  expect(text).toMatch(
    /Dropping “4\+ beds” would find 2 homes\. Dropping “under \$400,000” would find 1 home\./,
  );
});

test('where no single criterion is to blame, other statuses are offered', async () => {
  expect((await agent.ask('condos over 485k under 495k with exactly 3 beds')).text).toContain(
    '1 closed listing',
  );
});

test('a criterion that is not understood, or that the data lacks, is named and never silently dropped', async () => {
  expect(await agent.ask('homes with a helipad')).toMatchObject({
    outcome: 'partial',
    text: expect.stringContaining('helipad'),
  });
  const waterfront = await agent.ask('waterfront homes');
  expect(waterfront).toMatchObject({
    outcome: 'partial',
    text: expect.stringContaining('has nothing on “waterfront”'),
  });
  expect((await agent.ask('homes without solar panels')).outcome).toBe('partial');
  expect(waterfront.readAs).not.toContain('waterfront');
});
