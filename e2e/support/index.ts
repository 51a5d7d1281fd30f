import AxeBuilder from '@axe-core/playwright';
import { test as base, expect, type Page } from '@playwright/test';
import { App } from '../pages/app';
import { Chat } from '../pages/chat';
import { Home } from '../pages/home';
import { Account } from './account';

export { expect };

/** Homes that the demo always has. */
export const SOLD_HOME = '571 Larkspur Ln';
export const OWN_LISTING = '490 Larkspur Ln';

interface Fixtures {
  /** A new, unverified account. */
  account: Account;
  /** A new, verified account with no conversations. `agent.open(page)` opens the app as it. */
  agent: Account;
  app: App;
  home: Home;
  chat: Chat;
}

export const test = base.extend<Fixtures>({
  page: async ({ page }, use) => {
    const uncaught: Error[] = [];
    page.on('pageerror', (error) => uncaught.push(error));
    await use(page);
    expect(uncaught, 'uncaught errors in the page').toEqual([]);
  },
  account: async ({ request }, use) => use(await Account.create(request)),
  agent: async ({ account }, use) => {
    await account.setStatus('verified');
    await use(account);
  },
  app: ({ page }, use) => use(new App(page)),
  home: ({ page }, use) => use(new Home(page)),
  chat: ({ page }, use) => use(new Chat(page)),
});

/** Axe finds no serious fault in what the page shows now, light or dark. */
export async function expectAccessible(page: Page) {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await expect(async () => {
      const { violations } = await new AxeBuilder({ page }).analyze();
      const serious = violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${colorScheme}, ${id}: ${html}`));
      expect(serious).toEqual([]);
    }).toPass({ timeout: 30_000 });
  }
}
