import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';

test('thermostat settings @main', async ({ stack, user, openPhone, t }) => {
  const home = await user.createHome();
  const { thermostat, device } = await user.pairThermostat(home, 'Living', { rawTemperatureC: 20 });
  await user.runCommand(thermostat, 'offset', { offsetC: -1.5 });
  const page = await openPhone(user);
  const nameField = page.getByRole('textbox', { name: t('settings.name.label') });
  await page.goto(`/thermostats/${thermostat.id}/settings`);
  await nameField.waitFor();
  await captureScreen(page, 'settings');

  await user.runCommand(thermostat, 'eco', { ecoSetpointC: 3 });
  await nameField.fill('The living room under the roof');
  await page.getByRole('button', { name: t('settings.name.save') }).click();
  await captureScreen(page, 'settings-invalid-name-and-low-eco');

  await stack.takeDeviceOffline(device);
  await page.reload();
  await page.getByText(t('thermostat.offlineTitle')).waitFor();
  await captureScreen(page, 'settings-offline');

  await page.getByRole('button', { name: t('settings.unpair.action') }).click();
  await captureScreen(page, 'settings-unpair-confirmation');
});
