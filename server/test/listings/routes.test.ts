import { expect, test } from 'vitest';
import { aListing } from '../support/listings';
import { useServer } from '../support/server';

const server = useServer();

const keysOf = ({ items }) => items.map(({ listingKey }) => listingKey);

test("my listings are the agent's own and co-listed ones, by status", async () => {
  const agent = await server.agentWith({
    listings: [
      aListing({ listingKey: 'mine', status: 'pending', listAgentId: 'A1' }),
      aListing({
        listingKey: 'shared',
        status: 'pending',
        listAgentId: 'A2',
        coListAgentId: 'A1',
        propertyType: 'land',
      }),
      aListing({ listingKey: 'theirs', status: 'pending', listAgentId: 'A2', buyerAgentId: 'A1' }),
      aListing({ listingKey: 'active', listAgentId: 'A1' }),
    ],
  });
  expect((await agent.get('/my-listings?status=pending')).body.items).toMatchObject([
    { listingKey: 'mine', listAgentId: 'A1' },
    { listingKey: 'shared', listAgentId: 'A2' },
  ]);
  expect((await agent.get('/my-listings?status=sold')).status).toBe(400);
});

test('paging reaches every match once, in order', async () => {
  const listings = Array.from({ length: 60 }, (_, index) =>
    aListing({ listPrice: 300_000 + 1000 * (index % 7) }),
  );
  const agent = await server.agentWith({ listings });
  const query = { kind: 'search', criteria: {}, sort: { field: 'price', descending: true } };
  const found = [];
  for (let cursor; cursor !== null;) {
    const { body } = await agent.post('/listings/search', { query, cursor });
    found.push(...body.items);
    cursor = body.nextCursor;
  }
  expect(new Set(keysOf({ items: found })).size).toBe(60);
  expect(found.map(({ listPrice }) => listPrice)).toEqual(
    listings.map(({ listPrice }) => listPrice).sort((a, b) => b - a),
  );
});

test('a listing is found by its key, whatever characters that holds', async () => {
  const agent = await server.agentWith({
    listings: [aListing({ listingKey: 'A/B 1#', beds: 0, lotSqft: null })],
  });
  expect((await agent.get(`/listings/${encodeURIComponent('A/B 1#')}`)).body).toMatchObject({
    beds: 0,
    lotSqft: null,
  });
});
