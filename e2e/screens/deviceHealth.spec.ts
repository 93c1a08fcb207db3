import { expect } from '@playwright/test';

import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { openDetail } from '../support/thermostatScreens';

test('a failed sensor and a low battery @main', async ({ user, openPhone, t }) => {
  const home = await user.createHome();
  const [living, kitchen] = await user.pairThermostats(home);
  await kitchen.device.setControls({ batteryPercent: 9 });
  await living.device.setControls({ batteryPercent: 80, sensorFailure: 'disconnected' });
  const page = await openPhone(user);
  await expect
    .poll(() => user.callApi('GET', '/homes'))
    .toHaveProperty('thermostats.0.measuredC', null);

  await living.device.setControls({ skipSeconds: 600 });

  await page.getByText(t('room.health.noReading.message')).waitFor();
  await captureScreen(page, 'home-sensor-and-battery');
  await openDetail(page);
  await captureScreen(page, 'detail-sensor-fault');
});

test('the preheat offer and the switches @main', async ({ stack, user, openPhone, t }) => {
  const home = await user.createHome();
  await user.pairThermostat(home, 'Kitchen');
  const device = await stack.addDevice({ batteryPercent: 80 });
  const page = await openPhone(user);
  await page.goto('/add-thermostat');
  await page.getByRole('textbox', { name: t('addThermostat.codeLabel') }).fill(device.pairingCode);
  await page
    .getByRole('textbox', { name: t('addThermostat.nameLabel'), exact: true })
    .fill('Living');
  await page.getByRole('button', { name: t('addThermostat.submit') }).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: t('common.notNow') })
    .click();
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
  await captureScreen(page, 'home-preheat-offer');

  await page.getByRole('button', { name: t('room.offer.accept') }).click();
  await openDetail(page, 'Living,');
  await page.getByRole('button', { name: t('settings.title') }).click();
  await page.getByRole('button', { name: t('room.settings.allOn') }).waitFor();
  await captureScreen(page, 'settings-preheat');

  await page.getByRole('button', { name: t('room.settings.allOn') }).click();
  await expect
    .poll(() => user.callApi('GET', '/homes'))
    .toMatchObject({ thermostats: [{ preheatEnabled: true }, { preheatEnabled: true }] });
});
