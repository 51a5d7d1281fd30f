import type { Page } from '@playwright/test';
import { expect, expectAccessible, test } from './support';

const shown = (page: Page, testId: string) => page.getByTestId(testId).filter({ visible: true });

async function pick(page: Page, picker: string, option: string) {
  await page.getByRole('button', { name: new RegExp(`^${picker}:`) }).click();
  await page.getByRole('radio', { name: new RegExp(`^${option}`) }).click();
  await expect(page.getByRole('button', { name: `${picker}: ${option}` })).toBeVisible();
}

test('a stats card shows its figure and trend, reads a touched month and opens its sales', async ({
  page,
  agent,
  chat,
}) => {
  const id = await agent.converse('median price in Alder Falls');
  await agent.open(page, `/app/chat?conversationId=${id}`);
  await expect(chat.reply).toContainText(
    `sold for a median of ${await shown(page, 'lead figure').innerText()}`,
  );
  await expect(shown(page, 'chosen month')).toHaveText('Nov 2026');
  await expectAccessible(page);

  await page.getByRole('img', { name: /^Median price by month/ }).click({ position: { x: 54, y: 60 } });
  await expect(shown(page, 'chosen month')).toHaveText('Dec 2025');
  // The library draws the line and the app draws the dots and axes, so they must be seen to agree.
  const dot = await page.getByTestId('dot').nth(-2).boundingBox();
  const line = await page
    .locator('path[stroke="#EFA04E"]')
    .first()
    .evaluate((path: SVGPathElement) => {
      const { x, y } = path.getPointAtLength(0).matrixTransform(path.getScreenCTM());
      return { x, y };
    });
  expect(Math.hypot(dot.x + dot.width / 2 - line.x, dot.y + dot.height / 2 - line.y)).toBeLessThan(1);
  await shown(page, 'month listings').click();
  await expect(chat.text(/Dec 1, 2025 to Dec 31, 2025/)).toBeVisible();
  await expect(chat.listings.first()).toContainText('Alder Falls');
});

test('the full view switches figure, period and breakdown, and a bar opens its listings', async ({
  page,
  agent,
  chat,
}) => {
  const id = await agent.converse('market stats');
  await agent.open(page, `/app/chat?conversationId=${id}`);
  const saved = await shown(page, 'lead figure').innerText();
  await chat.button('Explore').click();

  await pick(page, 'Figure', 'Days on market');
  await expect(shown(page, 'lead figure').last()).toHaveText(/days$/);
  await pick(page, 'Period', 'Last 2 years');
  await expect(page.getByTestId('month')).toHaveCount(25);
  await pick(page, 'Breakdown', 'By city');
  await expect(page.getByTestId('bar')).toHaveCount(4);
  await expectAccessible(page);

  await page.getByRole('button', { name: /^Bellwater,/ }).click();
  await expect(chat.listings.first()).toContainText('Bellwater');
  await chat.back();
  await chat.back();
  await expect(shown(page, 'lead figure')).toHaveText(saved);
});

test('a switch that fails says so, and can be tried again', async ({ page, agent, chat }) => {
  const id = await agent.converse('market stats');
  await agent.open(page, `/app/chat?conversationId=${id}`);
  await chat.button('Explore').click();
  await page.route('**/market/stats', (route) => route.fulfill({ status: 500 }), { times: 1 });
  await page.getByRole('tab', { name: '3-month' }).click();
  await chat.button('Retry').click();
  await expect(shown(page, 'chosen month').last()).toHaveText('3 months to Nov 2026');
});

test('one tap copies a summary for a client', async ({ page, context, agent, chat }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  const id = await agent.converse('median price in Alder Falls');
  await agent.open(page, `/app/chat?conversationId=${id}`);
  await chat.button('Copy for a client').click();
  await expect(chat.button('Copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toMatch(
    /^Homes in Alder Falls sold for a median of \$\d{3},000 .*Source: invented demo data as of Dec 15, 2026\.$/s,
  );
});

test('a ranking of agents is a table', async ({ page, agent }) => {
  const id = await agent.converse('top 5 agents in Alder Falls');
  await agent.open(page, `/app/chat?conversationId=${id}`);
  await expect(page.getByRole('table', { name: 'Top agents by volume' })).toBeVisible();
  await expect(shown(page, 'producer')).toHaveCount(5);
  await expectAccessible(page);
});
