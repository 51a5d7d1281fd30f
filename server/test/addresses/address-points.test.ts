import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { findHome } from '../../src/addresses';
import { Mls } from '../../src/listings/mls';
import { findListing } from '../../src/listings/search';
import { runCli } from '../support/cli';
import { aSale } from '../support/listings';
import { useServer } from '../support/server';

const server = useServer();
const folder = mkdtempSync(join(tmpdir(), 'address-points-'));
afterAll(() => rmSync(folder, { recursive: true }));

function load(mls, text) {
  writeFileSync(join(folder, 'points.csv'), text);
  return runCli(server.env, 'addresses', 'import', mls.id, join(folder, 'points.csv'));
}

const POINTS = `LON,LAT,NUMBER,STREET,UNIT,CITY,DISTRICT,REGION,POSTCODE,ID,HASH
-80.571,41.231,15,SUMAC TRAIL,A,,,OH,44403,,a1
-80.571,41.231,15,SUMAC TRAIL,B,,,OH,44403,,a2
-80.901,41.501,15,SUMAC TRAIL,,,,OH,44491,,a3
-80.575,41.235,40,WILLOW BEND,,BROOKFIELD,,OH,44403,,a4
,,41,WILLOW BEND,,BROOKFIELD,,OH,44403,,a5
`;

test('address points place listings and never-listed homes, and loading twice is harmless', async () => {
  const listing = aSale({ listingKey: 'bare', address: '15 Sumac Trl', lat: null, lng: null });
  const { id } = await server.addMls({ listings: [listing] });
  await load({ id }, POINTS);
  const { stdout, stderr } = await load({ id }, POINTS);
  expect(stdout).toBe('Loaded 4 addresses, and placed 1 listing.\n');
  expect(stderr).toContain('Skipped 1 row');

  const mls = await Mls.open(server.db, id);
  expect(await findListing(mls, 'bare')).toMatchObject({
    lat: 41.231,
    lng: -80.571,
    approximateLocation: true,
  });
  const { home } = await findHome(mls, { address: '40 Willow Bnd, Brookfield' });
  expect(home).toMatchObject({ record: null, placement: 'addressPoint', lat: 41.235, state: 'OH' });
});

test('a file without points is refused by name', async () => {
  const { code, stderr } = await load(await server.addMls(), 'NUMBER,STREET\n1,Elm St\n');
  expect(code).toBe(1);
  expect(stderr).toContain('points.csv: it has no column named LON or LAT');
});
