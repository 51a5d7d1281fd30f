import { execFileSync } from 'node:child_process';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { beforeAll, expect, onTestFinished, test } from 'vitest';
import { giveBelongings, smallMarket } from '../support/belongings';
import { runCli } from '../support/cli';
import { Client } from '../support/client';
import { TestServer, useServer } from '../support/server';
import { freshStorage, POSTGRES_URL, scratchFolder } from '../support/storage';

const server = useServer({ PHOTO_SCORING: 'off' });

let agent, belongings, file;
beforeAll(async () => {
  agent = await server.agentWith(smallMarket());
  belongings = await giveBelongings(agent);
  const note = 'half an emoji \ud83c, a NUL \0';
  await agent.patch(`/comp-sets/${belongings.compSet.id}`, { addAdjustment: { amount: 1000, note } });
  await agent.patch('/me', { displayName: 'Line\u2028and\r\nbreaks' });
  file = join(await scratchFolder(), 'backup.sql');
  expect(await runCli(server.env, 'backup', file)).toMatchObject({ code: 0 });
});

async function expectEverythingIn(env) {
  const restored = await new TestServer().start({ ...env, PHOTO_SCORING: 'off' });
  try {
    const again = new Client(restored.url, agent.token);
    const { conversationId, report, photo } = belongings;
    for (const path of [
      '/me',
      '/folders',
      '/listings/subject',
      `/conversations/${conversationId}/messages`,
      report.url,
      photo.url,
    ]) {
      expect(await again.get(path), path).toEqual(await agent.get(path));
    }
    await again.ask('homes for sale', conversationId);
    expect((await again.get(`/conversations/${conversationId}/messages`)).body.items.at(2).text).toBe(
      'homes for sale',
    );
  } finally {
    await restored.stop();
  }
}

test('a backup taken while the server runs restores whole, and one that is cut short restores nothing', async () => {
  const env = { DATA_DIR: await scratchFolder() };
  const whole = await readFile(file);
  await writeFile(`${file}.cut`, whole.subarray(0, whole.length / 2));
  expect((await runCli(env, 'restore', `${file}.cut`)).stderr).toContain('cut short');

  expect(await runCli(env, 'restore', file)).toMatchObject({ code: 0 });
  await expectEverythingIn(env);
});

test.runIf(POSTGRES_URL)('psql loads it into PostgreSQL', async () => {
  const { env, remove } = await freshStorage();
  onTestFinished(remove);
  execFileSync('psql', ['--quiet', '--set=ON_ERROR_STOP=1', '--file', file, env.DATABASE_URL]);
  await expectEverythingIn(env);
});

test('neither command overwrites anything, and a wrong DATA_DIR is not backed up as empty', async () => {
  expect((await runCli({ DATA_DIR: await scratchFolder() }, 'backup', `${file}.2`)).stderr).toContain(
    'no database',
  );
  expect((await runCli(server.env, 'backup', file)).stderr).toContain('already exists');
  expect((await runCli(server.env, 'restore', file)).stderr).toContain('already in use');
  expect((await agent.get('/me')).status).toBe(200);
});
