import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { signInOnScreen } from './support/signInOnScreen';
import { createEmail } from './support/TestUser';
import { TEST_TIME_ZONE } from './support/timeZones';

async function fillPairingForm(page: Page, pairingCode: string) {
  await page.getByRole('button', { name: 'Add your first thermostat' }).click();
  await page.getByRole('textbox', { name: 'Pairing code' }).fill(pairingCode);
  await page.getByRole('textbox', { name: 'Name', exact: true }).fill('Living');
}

test('acceptance 1: a new account sees "Add your first thermostat"', async ({
  stack,
  openPhone,
}) => {
  const page = await signInOnScreen(await openPhone(), stack, createEmail());
  await expect(page.getByRole('button', { name: 'Add your first thermostat' })).toBeVisible();
});

test('acceptance 2: a paired thermostat shows its live temperature within 10 s', async ({
  stack,
  openPhone,
}) => {
  const device = await stack.addDevice({ rawTemperatureC: 19.4, holdTemperature: true });
  const page = await openPhone({ email: createEmail() });

  await fillPairingForm(page, device.pairingCode.toLowerCase());
  await page.getByRole('button', { name: 'Pair thermostat' }).click();

  const card = page.getByRole('button', { name: /^Living,/ });
  await expect(card).toContainText('19.4°', { timeout: 10_000 });
  await device.setControls({ rawTemperatureC: 21.2 });
  await expect(card).toContainText('21.2°');
});

test('a starting week is offered after pairing, and reaches the device', async ({
  stack,
  user,
  openPhone,
}) => {
  const device = await stack.addDevice();
  const page = await openPhone(user);
  await fillPairingForm(page, device.pairingCode);
  await page.getByRole('button', { name: 'Pair thermostat' }).click();

  await page.getByRole('radio', { name: 'Guests' }).click();
  await page.getByRole('button', { name: 'Use this week' }).click();

  await expect.poll(() => device.getState()).toMatchObject({ mode: 'auto', setpointC: 15 });
});

test('a scan after an unknown code pairs the thermostat, with one home created', async ({
  stack,
  user,
  openPhone,
}) => {
  const device = await stack.addDevice();
  const page = await openPhone(user);
  await fillPairingForm(page, '0000-0000-0000');
  await page.getByRole('button', { name: 'Pair thermostat' }).click();
  await expect(page.getByText('No thermostat has this code')).toBeVisible();

  await page.getByRole('button', { name: 'Scan the label' }).click();
  await page.getByRole('textbox', { name: 'QR code content' }).fill(device.pairingCode);
  await page.keyboard.press('Enter');
  await page.getByRole('button', { name: 'Try again' }).click();

  await expect(page.getByRole('button', { name: /^Living,/ })).toBeVisible();
  expect(await user.callApi('GET', '/homes')).toMatchObject({
    homes: [{ name: 'My home', timeZone: TEST_TIME_ZONE }],
  });
});

test('the pill of a new home is scrolled into view', async ({ stack, user, openPhone }) => {
  for (const name of ['City flat', 'Lake house', 'Mountain cabin']) await user.createHome({ name });
  const device = await stack.addDevice();
  const page = await openPhone(user);
  await fillPairingForm(page, device.pairingCode);
  await page.getByRole('radio', { name: 'New home' }).click();
  await page.getByRole('button', { name: 'Pair thermostat' }).click();

  await expect(page.getByRole('button', { name: /^Living,/ })).toBeVisible();
  await expect(page.getByRole('radio', { name: 'My home' })).toBeInViewport({ ratio: 0.9 });
});
