import type { Page } from '@playwright/test';

import { captureScreen } from '../support/captureScreen';
import { clearSnapshotOnLoad } from '../support/clearSnapshotOnLoad';
import { expect, test } from '../support/fixtures';
import { seedDemo } from '../support/seedDemo';
import { OTHER_TIME_ZONE } from '../support/timeZones';

const HISTORY_REQUESTS = /\/(history|activity)\?/;

async function captureLoaded(page: Page, name: string) {
  await page.getByRole('slider').last().waitFor();
  await expect(page.locator('[aria-busy=true]')).toHaveCount(0);
  await captureScreen(page, name);
}

test('history of the demo @main', async ({ stack, openPhone, t }) => {
  test.slow();
  const page = await openPhone(await seedDemo(stack), { timezoneId: 'Europe/Rome' });
  const chooseUnit = (unit: 'week' | 'month' | 'year') =>
    page.getByRole('radio', { name: t(`history.units.${unit}`) }).click();
  await page.getByRole('button', { name: /Living/ }).click();
  await page.getByRole('button', { name: t('detail.links.history') }).click();
  const dayChart = page.getByRole('slider', { name: t('history.chart.dayLabel') });
  // Just after midnight, today has no chart until the thermostat's next report.
  await dayChart.waitFor({ timeout: 75_000 });
  await captureLoaded(page, 'history-today');

  await page.getByRole('button', { name: t('history.previous.day') }).click();
  await dayChart.tap();
  await captureLoaded(page, 'history');

  await chooseUnit('week');
  await captureLoaded(page, 'history-week');

  await chooseUnit('year');
  await captureLoaded(page, 'history-year');

  await chooseUnit('month');
  await captureLoaded(page, 'history-month');

  await page.getByRole('group').last().scrollIntoViewIfNeeded();
  await captureScreen(page, 'history-activity');
});

test('history while loading, failing, empty and expired', async ({ stack, user, openPhone, t }) => {
  const home = await user.createHome({ timeZone: OTHER_TIME_ZONE });
  const { thermostat, device } = await user.pairThermostat(home);
  const page = await openPhone(user);
  const historyUrl = `/thermostats/${thermostat.id}/history`;
  await page.route(HISTORY_REQUESTS, () => {});
  await page.goto(historyUrl);
  await page.getByRole('radio', { name: t('history.units.day') }).waitFor();
  await captureScreen(page, 'history-loading');

  await page.route(HISTORY_REQUESTS, (route) => route.abort());
  await page.reload();
  await page.getByText(t('history.loadFailed')).waitFor();
  await captureScreen(page, 'history-error');

  await page.unroute(HISTORY_REQUESTS);
  await page.reload();
  await captureLoaded(page, 'history-just-paired');

  await user.runCommand(thermostat, 'boost', {});
  await page.getByRole('group', { name: t('history.activity.outcomes.applied') }).waitFor();
  await captureLoaded(page, 'history-boost');

  await device.setControls({ dropAcks: true });
  await user.callApi('POST', `/thermostats/${thermostat.id}/commands`, {
    id: crypto.randomUUID(),
    kind: 'setpoint',
    payload: { setpointC: 22 },
  });
  await page.getByText(t('history.activity.outcomes.pending')).waitFor();
  await captureScreen(page, 'history-pending');

  await page.context().setOffline(true);
  await page.getByText(t('errors.connection.noConnection')).last().waitFor();
  await captureScreen(page, 'history-no-connection');

  await page.context().setOffline(false);
  await stack.takeDeviceOffline(device);
  for (const table of ['history_buckets', 'history_days']) {
    await stack.runSql(`DELETE FROM ${table} WHERE thermostat_id = $1`, [thermostat.id]);
  }
  await page.reload();
  await page.getByText(t('history.emptyTitle')).waitFor();
  await captureScreen(page, 'history-empty-offline');

  await stack.runSql(
    "UPDATE thermostats SET created_at = now() - interval '13 months' WHERE id = $1",
    [thermostat.id],
  );
  await stack.runSql(
    `INSERT INTO history_days (thermostat_id, local_date, heating_seconds, idle_seconds,
       measured_seconds, degree_seconds, min_c, max_c)
     VALUES ($1, (now() AT TIME ZONE $2) - interval '1 year', 14400, 72000,
       86400, 86400 * 19.4, 17, 21)`,
    [thermostat.id, home.timeZone],
  );
  await clearSnapshotOnLoad(page);
  await page.reload();
  await page.getByRole('radio', { name: t('history.units.year') }).click();
  await page.getByRole('button', { name: t('history.previous.year') }).click();
  await page.getByRole('radio', { name: t('history.units.day') }).click();
  await page.getByText(t('history.detailExpiredTitle')).waitFor();
  await captureScreen(page, 'history-detail-expired');
});

test('alert banners @main', async ({ stack, user, openPhone, t }) => {
  const home = await user.createHome();
  await user.pairThermostat(home, 'Cellar', { rawTemperatureC: 4.2 });
  const { thermostat } = await user.pairThermostat(home, 'Study', { rawTemperatureC: 14 });
  await stack.runSql(
    `INSERT INTO recorder_states (thermostat_id, not_warming_since, back_online_since)
     VALUES ($1, now(), now())
     ON CONFLICT (thermostat_id) DO UPDATE SET not_warming_since = now(), back_online_since = now()`,
    [thermostat.id],
  );
  const page = await openPhone(user);
  await page.getByText(t('alerts.notWarming.title', { name: 'Study' })).waitFor();
  await captureScreen(page, 'home-list-alerts');
});
