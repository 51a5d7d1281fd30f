import { readdirSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { expect, onTestFinished, test } from 'vitest';
import { pdfExports } from '../../src/reports/schema';
import { whenReady } from '../support/belongings';
import { runCli } from '../support/cli';
import { Client } from '../support/client';
import { TestServer } from '../support/server';
import { scratchFolder } from '../support/storage';

// Each file is a gzipped `backup` made by that release, of one agent with one of everything. Never change one.
const FOLDER = new URL('fixtures/', import.meta.url);

test.each(readdirSync(FOLDER))('what was stored in %s opens whole', async (name) => {
  const env = { DATA_DIR: await scratchFolder(), PHOTO_SCORING: 'off' };
  const backup = join(env.DATA_DIR, 'backup.sql');
  await writeFile(backup, gunzipSync(await readFile(new URL(name, FOLDER))));
  expect(await runCli(env, 'restore', backup)).toMatchObject({ code: 0 });
  // Its membership is long overdue for a check.
  await runCli(env, 'user', 'approve', 'keeper@example.com');
  const server = await new TestServer().start(env);
  onTestFinished(() => server.stop());

  const { token, user } = (
    await new Client(server.url).post('/auth/password', {
      email: 'keeper@example.com',
      password: 'kept for later',
    })
  ).body;
  const agent = new Client(server.url, token);
  expect(user).toMatchObject({ brokerageName: 'Núñez & Sons', mlsStatus: 'verified' });
  expect((await agent.get('/listings/subject')).body).toMatchObject({
    address: '7 Heron Ct',
    livingSqft: 2000,
  });
  expect((await agent.get('/me/logo')).body.url).not.toBeNull();

  const [folder] = (await agent.get('/folders')).body.items;
  const [{ id }] = (await agent.get(`/conversations?folder=${folder.id}`)).body.items;
  const replies = (await agent.get(`/conversations/${id}/messages`)).body.items.filter(
    ({ cards }) => cards.length > 0,
  );
  expect(replies.map(({ cards }) => cards[0].type)).toEqual(['comps', 'listings', 'stats', 'agents']);

  const { compSet } = replies[0].cards[0].data;
  expect(compSet.suggestedPrice).toBe(490_000);
  const changed = await agent.patch(`/comp-sets/${compSet.id}`, {
    listingKey: compSet.comps.find(({ closePrice }) => closePrice === 500_000).listingKey,
    included: false,
  });
  expect(changed.body.suggestedPrice).toBe(485_000);

  const [photo] = (await agent.get(`/conversations/${id}/subjects/${compSet.subjectKey}/photos`)).body.photos;
  const [{ id: exportId }] = await server.db.select({ id: pdfExports.id }).from(pdfExports);
  expect((await agent.get(photo.url)).status).toBe(200);
  expect((await agent.get((await whenReady(agent, exportId)).url)).body).toMatch(/^%PDF/);
  expect((await agent.ask('just offices', id)).cards[0].type).toBe('offices');
});
