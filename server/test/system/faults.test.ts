import { sql } from 'drizzle-orm';
import { describe, expect, onTestFinished, test } from 'vitest';
import { giveBelongings, smallMarket, whenReady } from '../support/belongings';
import { spawnServer } from '../support/cli';
import { Client, eventsOf } from '../support/client';
import { useModelServer } from '../support/model-server';
import { TEST_SETTINGS, TestServer } from '../support/server';
import { freshStorage, POSTGRES_URL } from '../support/storage';

// A model that hangs holds a reply open for as long as a test needs.
const model = useModelServer();

/** A database with one agent in it, and a way to run servers on it as processes. */
async function installation(settings = {}) {
  const storage = await freshStorage();
  const env = { ...TEST_SETTINGS, PHOTO_SCORING: 'off', ...storage.env };
  const seeding = await new TestServer().start(env);
  const { token } = await seeding.agentWith(smallMarket());
  await seeding.stop();

  const servers = [];
  onTestFinished(async () => {
    for (const server of servers) await server.kill();
    await storage.remove();
  });
  async function serve() {
    const server = await spawnServer({
      ...env,
      MODEL_BASE_URL: model.url(),
      MODEL_NAME: 'scripted',
      ...settings,
    });
    servers.push(server);
    return { ...server, agent: new Client(server.url, token) };
  }
  return { env, serve };
}

async function startHangingReply(agent) {
  model.replies = ['hang'];
  const conversationId = await agent.newConversation();
  const events = eventsOf(
    await agent.fetch('POST', `/conversations/${conversationId}/messages`, { text: 'homes for sale' }),
  );
  const { messageId } = (await events.next()).value.data;
  await expect.poll(() => model.replies, { timeout: 30_000 }).toEqual([]);
  return { conversationId, messageId, events };
}

async function namesOf(events) {
  const names = [];
  for await (const { name } of events) names.push(name);
  return names;
}

const statusesIn = async (agent, id) =>
  (await agent.get(`/conversations/${id}/messages`)).body.items.map(({ status }) => status);

test('a killed server loses nothing that it acknowledged, and leaves nothing streaming or queued', async () => {
  const { serve } = await installation();
  const first = await serve();
  await first.agent.patch('/me', { brokerageName: 'Quarry Realty' });
  const finished = await first.agent.ask('Pull comps for 7 Heron Ct');
  const cutOff = await startHangingReply(first.agent);
  const report = (await first.agent.post('/exports', { messageId: finished.messageId, kind: 'comps' })).body;
  await first.kill();

  const { agent } = await serve();
  expect(await statusesIn(agent, finished.conversationId)).toEqual(['done', 'done']);
  await expect
    .poll(() => statusesIn(agent, cutOff.conversationId), { timeout: 30_000, interval: 500 })
    .toEqual(['done', 'failed']);
  expect((await whenReady(agent, report.id)).url).toContain('signature=');
});

test('SIGTERM lets a reply under way finish, and the log holds no token, code or message text', async () => {
  const { serve } = await installation({ MODEL_TIMEOUT_SECONDS: '3', LOG_LEVEL: 'debug' });
  const server = await serve();
  await server.agent.post('/folders', { name: 'secret\0' });
  await server.agent.get('/conversations?search=secret');
  const { events } = await startHangingReply(server.agent);

  const [exitCode, names] = await Promise.all([server.kill('SIGTERM'), namesOf(events)]);
  expect([exitCode, names.at(-1)]).toEqual([0, 'done']);
  expect(server.output()).toContain('"route":"/conversations"');
  expect(server.output()).not.toMatch(new RegExp(`secret|homes for sale|${server.agent.token}`));
});

describe.runIf(POSTGRES_URL)('on PostgreSQL', () => {
  test('servers that start together on an empty database migrate it once', async () => {
    const storage = await freshStorage();
    const servers = await Promise.all([1, 2, 3].map(() => new TestServer().start(storage.env)));
    expect(await Promise.all(servers.map(async ({ url }) => (await fetch(`${url}/health`)).status))).toEqual([
      200, 200, 200,
    ]);
    for (const server of servers) await server.stop();
    await storage.remove();
  });

  test('two servers behave as one: sessions, signed links, jobs, stop and rate limits', async () => {
    const { serve } = await installation({ RATE_LIMIT_PER_MINUTE: '1000' });
    const [a, b] = await Promise.all([serve(), serve()]);
    const { report, photo } = await giveBelongings(a.agent);
    for (const { url } of [report, photo]) expect((await new Client(b.url).get(url)).status).toBe(200);

    const { conversationId, messageId, events } = await startHangingReply(a.agent);
    await b.agent.post(`/messages/${messageId}/stop`);
    expect(await namesOf(events)).not.toContain('done');
    expect(await statusesIn(b.agent, conversationId)).toEqual(['done', 'stopped']);

    const requests = [a, b, a, b, a, b, a].map(({ url }) =>
      new Client(url).post('/auth/otp/request', { email: 'busy@example.com' }),
    );
    expect((await Promise.all(requests)).filter(({ status }) => status === 429)).toHaveLength(1);

    await a.agent.post('/auth/sign-out');
    expect((await b.agent.get('/me')).status).toBe(401);
  });

  test('a server outlives the loss of all its connections, as when the database restarts', async () => {
    const { env, serve } = await installation();
    const { agent } = await serve();
    const conversationId = await agent.newConversation();
    const admin = await new TestServer().start({ ...env, LOG_LEVEL: 'silent' });
    await admin.db.execute(
      sql`select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and pid <> pg_backend_pid()`,
    );
    await admin.stop();

    await expect.poll(async () => (await agent.get('/health')).status, { timeout: 30_000 }).toBe(200);
    expect((await agent.ask('homes for sale', conversationId)).outcome).toBe('answered');
  });
});
