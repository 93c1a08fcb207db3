import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';

function getCard(page: Page) {
  return page.getByRole('button', { name: /^Living,/ });
}

async function restartWithoutSocket(page: Page) {
  await page.routeWebSocket(/\/live/, (socket) => socket.close());
  await Promise.all([page.waitForResponse(/\/homes$/), page.reload()]);
}

test('a setpoint change appears live in a second browser', async ({ user, openPhone }) => {
  const { thermostat } = await user.pairThermostat(await user.createHome());
  await user.runCommand(thermostat, 'setpoint', { setpointC: 22 });
  const page = await openPhone(user);
  const secondPage = await openPhone(user);
  await expect(getCard(secondPage)).toContainText('Set to 22.0°');
  // With polls blocked, only a live event can deliver the change.
  await secondPage.route(/\/homes$/, (route) => route.abort());

  await getCard(page).click();
  await page.getByRole('button', { name: 'Increase Target' }).click();
  await expect(getCard(secondPage)).toContainText('Set to 22.5°');
});

test('polling delivers a change while the socket is down', async ({ user, openPhone }) => {
  const { device } = await user.pairThermostat(await user.createHome());
  const page = await openPhone(user);
  await restartWithoutSocket(page);

  await device.turnDial(24);
  await expect(getCard(page)).toContainText('Set to 24.0°', { timeout: 25_000 });
});

test('a start without a connection shows the cache, with controls disabled until it returns', async ({
  stack,
  user,
  openPhone,
}) => {
  await user.pairThermostat(await user.createHome());
  const page = await openPhone(user);
  await expect(getCard(page)).toBeVisible();
  await page.routeWebSocket(/\/live/, (socket) => socket.close());
  await page.route(`${stack.apiUrl}/**`, (route) => route.abort('internetdisconnected'));
  await page.reload();

  await expect(page.getByText(/^Last updated .*\d\d:\d\d/)).toBeVisible();
  await expect(getCard(page)).toContainText('19.4°');
  await getCard(page).click();
  const increaseButton = page.getByRole('button', { name: 'Increase Target' });
  await expect(increaseButton).toBeDisabled();

  await page.unroute(`${stack.apiUrl}/**`);
  await expect(increaseButton).toBeEnabled();
});

test('a 401 returns to Sign-in and clears the stored data', async ({ stack, user, openPhone }) => {
  await user.pairThermostat(await user.createHome());
  const page = await openPhone(user);
  await restartWithoutSocket(page);
  await expect(getCard(page)).toBeVisible();

  await stack.runSql('DELETE FROM sessions WHERE user_id = $1', [user.id]);
  await expect(page.getByRole('textbox', { name: 'E-mail address' })).toBeVisible({
    timeout: 25_000,
  });
  const storedText = await page.evaluate(() => JSON.stringify(localStorage));
  expect(storedText).not.toMatch(/Living|tepore\.dev\.token/);
});
