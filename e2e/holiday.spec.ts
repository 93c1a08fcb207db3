import type { Page } from '@playwright/test';

import { buildHoliday } from './support/buildHoliday';
import { expectSetpoints } from './support/expectSetpoints';
import { expect, test } from './support/fixtures';

async function saveHoliday(page: Page) {
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await page.getByText('Holiday saved').click();
}

test('acceptance 8: a holiday holds 7.0, and Cancel brings back the previous mode', async ({
  user,
  openPhone,
}) => {
  const { thermostat, device } = await user.pairThermostat(await user.createHome());
  await user.runCommand(thermostat, 'mode', { mode: 'permManual', setpointC: 21 });
  const page = await openPhone(user);
  await page.getByRole('button', { name: /^Living,/ }).click();
  await page
    .getByRole('button', { name: /^Holiday/ })
    .last()
    .click();
  await saveHoliday(page);
  await page.getByRole('button', { name: 'Back', exact: true }).click();

  const setpoint = page.getByRole('slider').first();
  await expect(setpoint).toHaveAttribute('aria-valuetext', /^7\.0/);
  await expect(page.getByText(/^7\.0° until/).last()).toBeVisible();
  expect(await device.getState()).toMatchObject({ mode: 'holiday', setpointC: 7 });

  await page.getByRole('button', { name: 'Cancel holiday' }).click();
  await page.getByRole('button', { name: 'Yes, cancel it' }).click();

  await expect(page.getByRole('radio', { name: /^Permanent/ })).toBeChecked();
  await expect(setpoint).toHaveAttribute('aria-valuetext', /^21\.0/);
  expect(await device.getState()).toMatchObject({ mode: 'permManual', setpointC: 21 });
});

test('a holiday from the Home list skips an offline room, and is edited by its id', async ({
  stack,
  user,
  openPhone,
}) => {
  const home = await user.createHome();
  const [living, bedroom, study] = await user.pairThermostats(home, ['Living', 'Bedroom', 'Study']);
  await stack.takeDeviceOffline(study.device);
  const page = await openPhone(user);
  await page.getByRole('button', { name: 'Holiday', exact: true }).click();
  await expect(page.getByText('Offline · keeps its settings')).toBeVisible();
  await saveHoliday(page);

  await page.goto(`/thermostats/${living.thermostat.id}/holiday`);
  await page.getByRole('button', { name: 'Increase Antifreeze temperature' }).click();
  await saveHoliday(page);
  await expectSetpoints([living, bedroom], [7.5, 7.5]);

  await page.getByRole('button', { name: 'Cancel holiday' }).click();
  await page.getByRole('button', { name: 'Yes, cancel it' }).click();
  await expectSetpoints([living, bedroom], [18, 18]);
});

test('Off for one of three holidays with the same end changes one room', async ({
  user,
  openPhone,
}) => {
  const rooms = await user.pairThermostats(await user.createHome(), ['Living', 'Bedroom', 'Study']);
  const holiday = buildHoliday(-1);
  await Promise.all(rooms.map(({ thermostat }) => user.runCommand(thermostat, 'holiday', holiday)));
  const page = await openPhone(user);

  await page.goto(`/thermostats/${rooms[0].thermostat.id}/holiday`);
  await page.getByRole('radio', { name: 'Off' }).click();
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await page.getByRole('button', { name: 'Save without frost protection' }).click();

  await expectSetpoints(rooms, [null, 7, 7]);
});

test("after a turn of one dial, editing the home's holiday there keeps the others at 7", async ({
  user,
  openPhone,
}) => {
  const home = await user.createHome();
  const rooms = await user.pairThermostats(home, ['Living', 'Bedroom', 'Study']);
  await user.runHomeCommand(home, 'holiday', buildHoliday(-1));
  await rooms[0].device.turnDial(21);
  const page = await openPhone(user);
  await expect(page.getByRole('button', { name: /^Living,.*Set to 21/ })).toBeVisible();

  await page.goto(`/thermostats/${rooms[0].thermostat.id}/holiday`);
  await page.getByRole('button', { name: /^Ends/ }).click();
  await page.getByRole('button', { name: 'Next day' }).click();
  await page.getByRole('button', { name: 'Done' }).click();
  await saveHoliday(page);

  await expectSetpoints(rooms, [21, 7, 7]);
});
