import { backdateDepartures } from '../support/backdateDepartures';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { HOME_POSITION } from '../support/phoneControls';

test('resuming the program with an unreachable thermostat @main', async ({
  stack,
  user,
  openPhone,
  t,
}) => {
  const home = await user.createHome();
  const homePath = `/homes/${home.id}`;
  const { thermostat, device } = await user.pairThermostat(home);
  await user.callApi('PUT', homePath, HOME_POSITION);
  await user.callApi('PUT', `${homePath}/participation`, { participating: true });
  await user.callApi('POST', `${homePath}/presence`, { presence: 'away' });
  await backdateDepartures(stack, home);
  const page = await openPhone(user);
  const resumeButton = page.getByRole('button', { name: t('geolocation.awayBanner.resume') });
  await resumeButton.waitFor();
  await device.setControls({ online: false });

  await resumeButton.click();
  await page.getByText(t('commands.resumeUnconfirmed', { names: 'Living' })).waitFor();
  await captureScreen(page, 'home-list-resume-unconfirmed');

  await page.goto(`/thermostats/${thermostat.id}/program`);
  await page.getByText(t('program.status.unconfirmed')).waitFor();
  await captureScreen(page, 'program-unconfirmed');
});

test('a confirmation without a connection', async ({ stack, user, openPhone, t }) => {
  const { thermostat } = await user.pairThermostat(await user.createHome());
  const page = await openPhone(user);
  await page.goto(`/thermostats/${thermostat.id}`);
  await page.getByRole('switch', { name: t('detail.power.label') }).click();

  await page.route(`${stack.apiUrl}/**`, (route) => route.abort());
  await page.getByRole('dialog').getByText(t('commands.blocks.noConnection')).waitFor();
  await captureScreen(page, 'detail-power-no-connection');
});

test('an app that is too old @main', async ({ stack, user, openPhone, t }) => {
  const page = await openPhone(user);
  await page.route(`${stack.apiUrl}/**`, (route) =>
    route.continue({ headers: { ...route.request().headers(), 'tepore-api-version': '1' } }),
  );
  await page.reload();
  await page.getByText(t('update.message')).waitFor();
  await captureScreen(page, 'update-required');
});
