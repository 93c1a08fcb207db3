import type { Page } from '@playwright/test';
import { setTimeout } from 'node:timers/promises';

import type { History } from '@/api/generated';

import { expect, test } from './support/fixtures';
import { getPoint, openDetail, swipeFinger } from './support/thermostatScreens';

async function openHistory(page: Page) {
  await openDetail(page);
  await page.getByRole('button', { name: 'History' }).click();
  return page;
}

function getDayChart(page: Page) {
  return page.getByRole('slider', { name: 'Temperature and heating through the day' });
}

test('a command appears live in the activity', async ({ user, openPhone }) => {
  const { thermostat } = await user.pairThermostat(await user.createHome());
  const page = await openHistory(await openPhone(user));
  await expect(page.getByText('No changes in this period')).toBeVisible();

  await user.runCommand(thermostat, 'setpoint', { setpointC: 20 });

  await expect(
    page.getByRole('group', { name: /^Target set to 20\.0°, You · .*, Took effect/ }),
  ).toBeVisible();
});

test("the day's range follows the room's temperature", async ({ user, openPhone }) => {
  const { device } = await user.pairThermostat(await user.createHome());
  const page = await openHistory(await openPhone(user));

  await device.setControls({ rawTemperatureC: 20.2 });

  await expect(page.getByRole('group', { name: /^Average: .* 19\.4° to 20\.2°/ })).toBeVisible();
});

test('the chart shows the target and shades the heating', async ({ user, openPhone }) => {
  const { thermostat, device } = await user.pairThermostat(await user.createHome());
  await user.runCommand(thermostat, 'setpoint', { setpointC: 22 });
  const chart = getDayChart(await openHistory(await openPhone(user)));

  // The next report closes an interval of heating.
  await device.setControls({ rawTemperatureC: 20.2 });

  await expect(chart).toHaveAttribute('aria-valuetext', /Target: 22\.0°/);
  // The only closed path of a day with no offline period is the shading of the heating.
  await expect(chart.locator('path[d$="Z"]')).toHaveCount(1);
});

test('the heating time is the time for which the relay was on', async ({ user }) => {
  const home = await user.createHome();
  const { thermostat, device } = await user.pairThermostat(home);
  const isHeating = async () => (await device.getState()).heatingActive;
  const today = new Date().toLocaleDateString('sv', { timeZone: home.timeZone });
  const path = `/thermostats/${thermostat.id}/history?startDate=${today}&endDate=${today}&resolution=day`;
  const getHeatingSeconds = async () =>
    (await user.callApi<History>('GET', path)).totals.heatingSeconds;

  const firstRequestAt = Date.now();
  await user.runCommand(thermostat, 'setpoint', { setpointC: 22 });
  await expect.poll(isHeating).toBe(true);
  const heatingSeenAt = Date.now();
  // The duration is what this test measures.
  await setTimeout(5000);
  const secondRequestAt = Date.now();
  await user.runCommand(thermostat, 'setpoint', { setpointC: 17 });
  await expect.poll(isHeating).toBe(false);
  const idleSeenAt = Date.now();

  await expect
    .poll(getHeatingSeconds)
    .toBeGreaterThan((secondRequestAt - heatingSeenAt) / 1000 - 1);
  expect(await getHeatingSeconds()).toBeLessThan((idleSeenAt - firstRequestAt) / 1000 + 1);
});

test('a horizontal drag reads the chart, and a vertical one scrolls', async ({
  user,
  openPhone,
}) => {
  const home = await user.createHome();
  await user.pairThermostat(home);
  const page = await openHistory(await openPhone(user, { viewport: { width: 390, height: 600 } }));
  const chart = getDayChart(page);

  await swipeFinger(page, await getPoint(chart), { x: -150, y: 0 });
  await expect(chart).toHaveAttribute('aria-valuetext', /^00:00, Measured: No data/);

  await swipeFinger(page, await getPoint(chart), { x: 0, y: -200 });
  await expect(page.getByRole('heading', { name: 'Activity' })).toBeInViewport();
  await expect(chart).toHaveAttribute('aria-valuetext', /^00:00/);
});

test('a freezing room shows a banner until it has warmed', async ({ user, openPhone }) => {
  const { device } = await user.pairThermostat(await user.createHome());
  const banner = (await openPhone(user)).getByText('Frost risk in Living');

  await device.setControls({ rawTemperatureC: 4.2 });
  await expect(banner).toBeVisible();

  await device.setControls({ rawTemperatureC: 8 });
  await expect(banner).toBeHidden();
});
