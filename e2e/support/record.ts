// Saves the demo server's own answers for the tests under the iOS and Android presets, which have no network.
import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { request } from '@playwright/test';
import { Account } from './account';
import { startDemo } from './demo-server';

const QUESTIONS = {
  listings: '3-bed homes in Alder Falls',
  comps: 'Pull comps for 571 Larkspur Ln',
  stats: 'Market stats in Alder Falls',
  agents: 'Top agents in Alder Falls',
  offices: 'Top offices in Alder Falls',
};

async function record(agent: Account) {
  const replies = {};
  const keep = async (method: string, path: string, data?: object) =>
    (replies[`${method} ${path.split('?')[0]}`] = await agent.call(method, path, data));

  await agent.setStatus('verified');
  await agent.call('PATCH', '/me', { brokerageName: 'Lantern Realty' });
  await agent.call('POST', '/folders', { name: 'Buyers' });

  const answers = {};
  for (const [type, question] of Object.entries(QUESTIONS)) {
    const { items } = await keep('GET', `/conversations/${await agent.converse(question)}/messages`);
    answers[type] = items.at(-1);
  }
  const matches = await keep('POST', '/listings/search', { query: answers['listings'].cards[0].queryParams });
  // A replay knows no cursors, so this page must be the last.
  matches.nextCursor = null;

  const [{ listingKey }] = (await keep('GET', '/my-listings?status=active')).items;
  const listing = await keep('GET', `/listings/${listingKey}`);
  for (const path of ['/about', '/me', '/mls', '/folders', '/conversations']) await keep('GET', path);
  return { replies, answers, listing };
}

const demo = await startDemo({ web: false });
const http = await request.newContext({ baseURL: demo.url });
try {
  const recording = await record(await Account.create(http));
  mkdirSync(dirname(process.argv[2]), { recursive: true });
  writeFileSync(process.argv[2], JSON.stringify(recording));
} finally {
  await http.dispose();
  await demo.stop();
}
