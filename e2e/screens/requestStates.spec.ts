import { captureEveryScreen } from '../support/captureEveryScreen';
import { captureScreen } from '../support/captureScreen';
import { clearSnapshotOnLoad } from '../support/clearSnapshotOnLoad';
import { test } from '../support/fixtures';

test.slow();

test('every screen before the first response', async ({ stack, user, openPhone }) => {
  const { thermostat } = await user.pairThermostat(await user.createHome());
  const page = await openPhone(user);
  await clearSnapshotOnLoad(page);
  await page.route(`${stack.apiUrl}/**`, () => {});

  await captureEveryScreen(page.getByRole('heading'), thermostat, 'loading');
});

test('every screen with no connection and no cache', async ({ stack, user, openPhone, t }) => {
  const { thermostat } = await user.pairThermostat(await user.createHome());
  const page = await openPhone(user);
  await clearSnapshotOnLoad(page);
  await page.route(`${stack.apiUrl}/**`, (route) => route.abort());

  const retryButton = page.getByRole('button', { name: t('common.tryAgain') });
  await captureEveryScreen(retryButton, thermostat, 'error');
});

test('every screen with no connection and a cache', async ({ stack, user, openPhone, t }) => {
  const { thermostat } = await user.pairThermostat(await user.createHome());
  const page = await openPhone(user);
  await page.getByText(thermostat.name).waitFor();
  await page.route(`${stack.apiUrl}/**`, (route) => route.abort());

  const banner = page.getByText(t('errors.connection.noConnection'));
  await captureEveryScreen(banner, thermostat, 'cached', {
    account: '/account',
    'add-thermostat': '/add-thermostat',
  });
});

test('a removed thermostat and a failing server', async ({ stack, user, openPhone, t }) => {
  const home = await user.createHome();
  await user.pairThermostat(home);
  const page = await openPhone(user);
  await page.goto(`/thermostats/${crypto.randomUUID()}`);
  await page.getByText(t('thermostat.removedTitle')).waitFor();
  await captureScreen(page, 'detail-removed');

  await page.route(`${stack.apiUrl}/homes/*/invites`, (route) => route.fulfill({ status: 500 }));
  await page.goto(`/homes/${home.id}/sharing`);
  await page.getByText(t('sharing.invited.loadFailed')).waitFor();
  await captureScreen(page, 'sharing-invites-error');

  await page.route(`${stack.apiUrl}/homes`, (route) => route.fulfill({ status: 503 }));
  await page.goto('/');
  await page.getByText(t('errors.connection.serverUnavailable')).waitFor();
  await captureScreen(page, 'home-list-server-unavailable');
});
