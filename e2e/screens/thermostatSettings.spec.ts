import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { getPoint } from '../support/thermostatScreens';

test('thermostat settings @main', async ({ stack, user, openPhone, t }) => {
  const home = await user.createHome();
  const { thermostat, device } = await user.pairThermostat(home, 'Living', { rawTemperatureC: 20 });
  await user.runCommand(thermostat, 'offset', { offsetC: -1.5 });
  const page = await openPhone(user);
  const nameField = page.getByRole('textbox', { name: t('settings.name.label') });
  await page.goto(`/thermostats/${thermostat.id}/settings`);
  await nameField.waitFor();
  await captureScreen(page, 'settings');
  for (const label of [t('settings.offset.title'), t('settings.eco.title')]) {
    const minus = await getPoint(
      page.getByRole('button', { name: t('common.decrease', { label }) }),
    );
    const plus = await getPoint(
      page.getByRole('button', { name: t('common.increase', { label }) }),
    );
    expect(plus.x, `plus is right of minus for ${label}`).toBeGreaterThan(minus.x);
  }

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
