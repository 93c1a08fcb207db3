import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';

async function openAccount(page: Page) {
  await page.getByRole('tab', { name: 'Account' }).click();
  return page;
}

test('the name is stored in the account', async ({ user, openPhone }) => {
  const page = await openAccount(await openPhone(user));

  await page.getByRole('button', { name: 'Add your name' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Ada');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect.poll(() => user.callApi('GET', '/account')).toMatchObject({ displayName: 'Ada' });
});

test('a notification switch is stored in the account', async ({ user, openPhone }) => {
  const page = await openAccount(await openPhone(user));

  await page.getByRole('switch', { name: 'Frost risk' }).click();

  await expect
    .poll(() => user.callApi('GET', '/account'))
    .toMatchObject({ notifications: { frostRisk: false } });
});

test('the language is stored in the account', async ({ user, openPhone }) => {
  const page = await openAccount(await openPhone(user));

  await page.getByRole('button', { name: 'Language' }).click();
  await page.getByRole('radio', { name: 'Italiano' }).click();

  await expect.poll(() => user.callApi('GET', '/account')).toMatchObject({ language: 'it' });
});

test('signing out leaves neither the address nor a home on the phone', async ({
  user,
  openPhone,
}) => {
  const home = await user.createHome();
  const page = await openPhone(user);
  const readStorage = () => page.evaluate(() => JSON.stringify(localStorage));
  await expect.poll(readStorage).toContain(home.id);
  await openAccount(page);

  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('button', { name: 'Sign out of this phone' }).click();

  await expect(page.getByRole('button', { name: 'E-mail me a code' })).toBeVisible();
  await expect.poll(readStorage).not.toContain(home.id);
  await expect.poll(readStorage).not.toContain(user.email);
});
