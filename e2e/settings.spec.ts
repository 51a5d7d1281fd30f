import type { Page } from '@playwright/test';
import { expect, expectAccessible, test } from './support';
import { latestCode } from './support/account';

const storedKeys = (page: Page) =>
  page.evaluate(() => Object.keys(localStorage).filter((key) => key !== 'appearance'));

test('the profile is saved, and a failed save keeps what was typed', async ({ page, app, agent }) => {
  await agent.open(page);
  await app.goTo('Settings');
  await expect(app.text('Verified')).toBeVisible();
  await expectAccessible(page);

  await app.row('Brokerage name').click();
  await page.route('**/me', (route) => route.fulfill({ status: 502, body: 'Bad gateway' }), { times: 1 });
  await app.saveInDialog('Núñez & Daughters');
  await expect(app.dialog.getByRole('alert')).toBeVisible();
  await expectAccessible(page);
  await app.button('Save').click();
  await expect(app.row('Brokerage name')).toContainText('Núñez & Daughters');
  expect(await agent.call('GET', '/me')).toMatchObject({ brokerageName: 'Núñez & Daughters' });
});

test('a password is set with an emailed code, and then signs in', async ({ page, app, agent, request }) => {
  const { email } = agent.session.user;
  await agent.open(page, '/app/settings');
  await app.row('Password').click();
  await app.button('Send code').click();
  await app.field('New password').fill('short');
  await app.field('6-digit code').fill(await latestCode(request, email));
  await app.button('Save').click();
  await expect(app.text('Use at least 10 characters.')).toBeVisible();
  await app.field('New password').fill('a longer password');
  await app.button('Save').click();
  await expect(app.row('Password')).toContainText('Saved');

  await app.row('Sign out').click();
  await app.button('Sign out', app.dialog).click();
  await app.field('Email').fill(email);
  await app.button('Use a password').click();
  await app.field('Password').fill('a longer password');
  await app.button('Sign in').click();
  await expect(app.heading('Conversations')).toBeVisible();
});

test('the chosen appearance survives a restart', async ({ page, app, agent }) => {
  await agent.open(page, '/app/settings');
  await page.getByRole('tab', { name: 'Dark' }).click();
  await page.reload();
  await expect(app.heading('Settings')).toHaveCSS('color', 'rgb(229, 229, 229)');
});

test('signing out clears the device, and the next user sees nothing of the last', async ({
  page,
  home,
  chat,
  agent,
}) => {
  await agent.converse('Answer briefly');
  await agent.open(page);
  await home.conversation('Answer briefly').click();
  await chat.composer.fill('A private draft');
  await chat.back();
  await home.goTo('Settings');
  await home.row('Sign out').click();
  await home.button('Sign out', home.dialog).click();
  await expect.poll(() => storedKeys(page)).toEqual([]);
  await expect(async () => expect(agent.call('GET', '/me')).rejects.toThrow('401')).toPass();

  await page.route('**/conversations*', (route) => route.abort());
  await home.button('Continue as the demo agent').click();
  await expect(home.heading('Conversations')).toBeVisible();
  await expect(home.conversations).toHaveCount(0);
});

test('deleting the account asks first, then leaves nothing', async ({ page, app, agent }) => {
  await agent.open(page, '/app/settings');
  await app.row('Delete account').click();
  await app.button('Cancel').click();
  await agent.call('GET', '/me');

  await app.row('Delete account').click();
  await app.button('Delete account', app.dialog).click();
  await expect(app.button('Email me a code')).toBeVisible();
  await expect(agent.call('GET', '/me')).rejects.toThrow('401');
  await expect.poll(() => storedKeys(page)).toEqual([]);
});
