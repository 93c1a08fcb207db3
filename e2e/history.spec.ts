import type { History } from '@/api/generated';

import { expect, test } from './support/fixtures';
import { getNoonTimeZone, getPoint, openDetail, swipeFinger } from './support/thermostatScreens';

test('a heated room shows in the chart, the heating time and the activity', async ({
  user,
  openPhone,
}) => {
  const home = await user.createHome({ timeZone: getNoonTimeZone() });
  const { thermostat, device } = await user.pairThermostat(home, 'Living', {
    rawTemperatureC: 19.8,
  });
  const page = await openDetail(await openPhone(user));
  await page.getByRole('button', { name: 'History' }).click();
  await expect(page.getByText('No changes in this period')).toBeVisible();
  const isHeating = async () => (await device.getState()).heatingActive;

  const sentAt = Date.now();
  await user.runCommand(thermostat, 'setpoint', { setpointC: 20 });
  await expect.poll(isHeating).toBe(true);
  const heatingSeenAt = Date.now();
  await device.setControls({ holdTemperature: false });
  await expect.poll(isHeating, { timeout: 90_000, intervals: [200] }).toBe(false);
  const idleSeenAt = Date.now();
  await device.setControls({ holdTemperature: true });

  await expect(page.getByRole('group', { name: /^Average: .* 19\.8° to 20\.2°/ })).toBeVisible();
  await expect(page.getByRole('group', { name: 'Heating time: 1 min' })).toBeVisible();
  await expect(
    page.getByRole('group', { name: /^Target set to 20\.0°, You · .*, Took effect/ }),
  ).toBeVisible();
  const chart = page.getByRole('slider', { name: 'Temperature and heating through the day' });
  await expect(chart).toHaveAttribute('aria-valuetext', /Target: 20\.0°/);
  // The only closed path of a day with no offline period is the shading of the heating.
  await expect(chart.locator('path[d$="Z"]')).toHaveCount(1);

  const today = new Date().toLocaleDateString('sv', { timeZone: home.timeZone });
  const query = `startDate=${today}&endDate=${today}&resolution=day`;
  const { totals } = await user.callApi<History>(
    'GET',
    `/thermostats/${thermostat.id}/history?${query}`,
  );
  const toleranceSeconds = 3;
  expect(totals.heatingSeconds).toBeGreaterThan(
    (idleSeenAt - heatingSeenAt) / 1000 - toleranceSeconds,
  );
  expect(totals.heatingSeconds).toBeLessThan((idleSeenAt - sentAt) / 1000 + toleranceSeconds);
});

test('a horizontal drag reads the chart, and a vertical one scrolls', async ({
  user,
  openPhone,
}) => {
  const home = await user.createHome({ timeZone: getNoonTimeZone() });
  await user.pairThermostat(home);
  const page = await openDetail(await openPhone(user, { viewport: { width: 390, height: 600 } }));
  await page.getByRole('button', { name: 'History' }).click();
  const chart = page.getByRole('slider', { name: 'Temperature and heating through the day' });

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
