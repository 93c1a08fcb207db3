import { buildHoliday } from '../support/buildHoliday';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { simulateDeviceFault } from '../support/simulateDeviceFault';
import { OTHER_TIME_ZONE } from '../support/timeZones';

test('home list @main', async ({ stack, user, openPhone, t }) => {
  const home = await user.createHome();
  await user.createHome({ name: 'Lake house' });
  await user.pairThermostat(home, 'Living', { rawTemperatureC: 16.4 });
  const bedroom = await user.pairThermostat(home, 'Bedroom', { rawTemperatureC: 18.2 });
  await user.runCommand(bedroom.thermostat, 'setpoint', { setpointC: 17 });
  const guestRoom = await user.pairThermostat(home, 'Guest room', { rawTemperatureC: 12.6 });
  await user.runCommand(guestRoom.thermostat, 'holiday', buildHoliday(-1));
  await stack.takeDeviceOffline((await user.pairThermostat(home, 'Study')).device);

  const page = await openPhone(user);
  await page.getByText('Living').waitFor();
  await captureScreen(page, 'home-list');

  await page.route(/\/homes$/, (route) => route.abort());
  await page.reload();
  await page.getByText(t('errors.connection.noConnection'), { exact: true }).waitFor();
  await captureScreen(page, 'home-list-no-connection');
});

test('home list with long names and unusual states @main', async ({ stack, user, openPhone }) => {
  const home = await user.createHome({
    name: 'Ferienwohnung am Wannsee',
    timeZone: OTHER_TIME_ZONE,
  });
  await user.createHome();
  const planned = await user.pairThermostat(home, 'Wohnzimmer im Dachgiebel');
  await user.runCommand(planned.thermostat, 'mode', { mode: 'permManual', setpointC: 22 });
  await user.runCommand(planned.thermostat, 'holiday', buildHoliday(2));
  const { device } = await user.pairThermostat(home, 'Bathroom');
  await simulateDeviceFault(stack, device);
  const cellar = await user.pairThermostat(home, 'Cellar', { rawTemperatureC: 9.8 });
  await user.runCommand(cellar.thermostat, 'power', { powered: false });

  const page = await openPhone(user);
  await page.getByRole('button', { name: /^Wohnzimmer/ }).waitFor();
  await captureScreen(page, 'home-list-unusual-states');
});

test('home list with a frost risk in another home @main', async ({ user, openPhone, t }) => {
  await user.pairThermostat(await user.createHome());
  const lakeHouse = await user.createHome({ name: 'Lake house' });
  await user.pairThermostat(lakeHouse, 'Cellar', { rawTemperatureC: 4.2 });

  const page = await openPhone(user);
  await page.getByText(t('alerts.frostRisk.title', { name: lakeHouse.name })).waitFor();
  await captureScreen(page, 'home-list-other-home-frost');
});
