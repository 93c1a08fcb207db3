import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { OTHER_TIME_ZONE } from '../support/timeZones';

test('holiday @main', async ({ stack, user, openPhone, t }) => {
  const home = await user.createHome();
  const { thermostat } = await user.pairThermostat(home, 'Guest room');
  await stack.takeDeviceOffline((await user.pairThermostat(home, 'Study')).device);
  const page = await openPhone(user);
  const pressButton = (name: string) => page.getByRole('button', { name }).last().click();
  await page.goto(`/thermostats/${thermostat.id}/holiday`);
  await page.getByText(t('holiday.summary.unplannedTitle')).waitFor();
  await captureScreen(page, 'holiday-unplanned');

  await pressButton(t('holiday.ends'));
  await captureScreen(page, 'holiday-end-picker');
  await pressButton(t('common.done'));

  await pressButton(t('common.save'));
  await page.getByText(t('holiday.saved')).click();
  await page.getByText(t('holiday.summary.active'), { exact: true }).waitFor();
  await captureScreen(page, 'holiday');

  await pressButton(t('holiday.cancel'));
  await captureScreen(page, 'holiday-cancel-confirmation');
});

test('holiday for the home @main', async ({ user, openPhone, t }) => {
  const home = await user.createHome();
  await user.pairThermostats(home);
  const page = await openPhone(user);
  const pressButton = (name: string) =>
    page.getByRole('button', { name, exact: true }).last().click();

  await pressButton(t('actions.names.holiday'));
  await page.getByText(t('holiday.summary.unplannedTitle')).waitFor();
  await captureScreen(page, 'holiday-home');

  await pressButton(t('common.save'));
  await page.getByText(t('holiday.saved')).click();
  await page.getByRole('button', { name: t('holiday.starts') }).click();
  await pressButton('Next day');
  await pressButton(t('common.done'));
  await pressButton(t('common.save'));
  await captureScreen(page, 'holiday-replace-confirmation');
});

test('holiday with the heating off, in another time zone', async ({ user, openPhone, t }) => {
  const home = await user.createHome({ timeZone: OTHER_TIME_ZONE });
  const { thermostat, device } = await user.pairThermostat(home, 'Guest room');
  const page = await openPhone(user);
  const pressButton = (name: string) => page.getByRole('button', { name }).last().click();
  await page.goto(`/thermostats/${thermostat.id}/holiday`);
  await pressButton(t('holiday.starts'));
  await pressButton('Next day');
  await pressButton(t('common.done'));
  await page.getByRole('radio', { name: t('common.off') }).click();

  await pressButton(t('common.back'));
  await captureScreen(page, 'holiday-discard-confirmation');
  await pressButton(t('common.keepEditing'));

  await pressButton(t('common.save'));
  await captureScreen(page, 'holiday-off-confirmation');

  await device.setControls({ ackDelaySeconds: 3 });
  await pressButton(t('holiday.confirmOff'));
  await captureScreen(page, 'holiday-pending');

  await page.getByText(t('holiday.summary.scheduled'), { exact: true }).waitFor();
  await captureScreen(page, 'holiday-scheduled');

  await user.runCommand(thermostat, 'power', { powered: false });
  await captureScreen(page, 'holiday-power-off');
});
