import { expect, test } from './support/fixtures';

test('acceptance 8: a holiday holds 7.0, and Cancel brings back the previous mode', async ({
  user,
  openPhone,
}) => {
  const { thermostat, device } = await user.pairThermostat(await user.createHome());
  await user.runCommand(thermostat, 'mode', { mode: 'permManual', setpointC: 21 });
  const page = await openPhone(user);
  await page.getByRole('button', { name: /^Living,/ }).click();
  await page.getByRole('button', { name: /^Holiday/ }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByText('Holiday saved').click();
  await page.getByRole('button', { name: 'Back', exact: true }).click();

  const setpoint = page.getByRole('slider').first();
  await expect(setpoint).toHaveAttribute('aria-valuetext', /^7\.0/);
  await expect(page.getByText(/^Holiday until/)).toBeVisible();
  expect(await device.getState()).toMatchObject({ mode: 'holiday', setpointC: 7 });

  await page.getByRole('button', { name: 'Cancel holiday' }).click();
  await page.getByRole('button', { name: 'Yes, cancel it' }).click();

  await expect(page.getByRole('radio', { name: /^Permanent/ })).toBeChecked();
  await expect(setpoint).toHaveAttribute('aria-valuetext', /^21\.0/);
  expect(await device.getState()).toMatchObject({ mode: 'permManual', setpointC: 21 });
});

test('a holiday for every room names the rooms that are offline or off', async ({
  stack,
  user,
  openPhone,
}) => {
  const home = await user.createHome();
  const living = await user.pairThermostat(home);
  const bedroom = await user.pairThermostat(home, 'Bedroom');
  await stack.takeDeviceOffline((await user.pairThermostat(home, 'Study')).device);
  const { thermostat: utility } = await user.pairThermostat(home, 'Utility');
  await user.runCommand(utility, 'power', { powered: false });
  const page = await openPhone(user);
  await page.goto(`/thermostats/${living.thermostat.id}/holiday`);

  await page.getByRole('switch', { name: 'Apply to every room' }).click();
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(
    page.getByText('The holiday was not confirmed for Study and Utility.'),
  ).toBeVisible();
  expect(await living.device.getState()).toMatchObject({ mode: 'holiday' });
  expect(await bedroom.device.getState()).toMatchObject({ mode: 'holiday' });
});
