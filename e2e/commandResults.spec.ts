import { expect, test } from './support/fixtures';
import { openDetail } from './support/thermostatScreens';

test('a program whose save fails while the app is closed is reported and kept', async ({
  user,
  openPhone,
  t,
}) => {
  const { thermostat, device } = await user.pairThermostat(await user.createHome());
  const page = await openPhone(user);
  await page.goto(`/thermostats/${thermostat.id}/program`);
  const sixScenarios = page.getByRole('radio', {
    name: t('program.scenarios.option', { count: 6 }),
  });
  await sixScenarios.click();
  await device.setControls({ dropAcks: true });
  await Promise.all([
    page.waitForResponse((response) => response.status() === 202),
    page.getByRole('button', { name: t('program.save') }).click(),
  ]);

  await page.reload();

  await expect(page.getByRole('alert')).toContainText('Change failed', { timeout: 30_000 });
  await expect(sixScenarios).toBeChecked();
});

test('a power-off that a dropped network delivers late is refused', async ({
  stack,
  user,
  openPhone,
  t,
}) => {
  await user.pairThermostat(await user.createHome());
  const page = await openDetail(await openPhone(user));
  await page.getByRole('switch', { name: t('detail.power.label') }).click();
  await page.route(`${stack.apiUrl}/**`, () => {});
  const [request] = await Promise.all([
    page.waitForRequest(/\/commands$/),
    page.getByRole('button', { name: t('detail.power.turnOff') }).click(),
  ]);
  await expect(page.getByRole('alert')).toContainText('Result unknown', { timeout: 30_000 });
  await expect(
    page.getByRole('status').getByText(t('errors.connection.noConnection')),
  ).toBeVisible();

  const lateResponse = await page.request.fetch(request);

  expect(await lateResponse.json()).toMatchObject({ code: 'deadline_exceeded' });
});
