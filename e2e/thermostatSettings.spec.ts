import { createTranslate } from '@/localization/createTranslate';

import { expect, test } from './support/fixtures';
import { getPoint } from './support/thermostatScreens';

test('acceptance 3: an offset of −1.5 on a raw 20.0 shows 18.5', async ({ user, openPhone }) => {
  await user.pairThermostat(await user.createHome(), 'Living', { rawTemperatureC: 20 });
  const page = await openPhone(user);
  await page.getByRole('button', { name: /^Living,/ }).click();
  await page.getByRole('button', { name: /^Settings/ }).click();

  const decreaseButton = page.getByRole('button', { name: 'Decrease Temperature correction' });
  for (let stepCount = 0; stepCount < 15; stepCount++) await decreaseButton.click();
  await expect(page.getByText('Sensor 20.0° · shown as 18.5°')).toBeVisible();
  await page.getByRole('button', { name: 'Back', exact: true }).click();

  await expect
    .poll(() => user.callApi('GET', '/homes'))
    .toMatchObject({ thermostats: [{ measuredRawC: 20, offsetC: -1.5, measuredC: 18.5 }] });
  await expect(page.getByRole('heading', { name: 'Living' })).toBeVisible();
  await expect(page.getByText('18.5°', { exact: true }).filter({ visible: true })).toBeVisible();
});

test('dragging the offset slider to its end saves +3.5', async ({ user, openPhone }) => {
  const { thermostat } = await user.pairThermostat(await user.createHome());
  const page = await openPhone(user);
  await page.goto(`/thermostats/${thermostat.id}/settings`);

  await page
    .getByRole('slider', { name: 'Temperature correction' })
    .dragTo(page.getByRole('button', { name: 'Increase Temperature correction' }));

  await expect
    .poll(() => user.callApi('GET', '/homes'))
    .toMatchObject({ thermostats: [{ offsetC: 3.5 }] });
});

test('an offline thermostat can be renamed and unpaired', async ({ stack, user, openPhone }) => {
  const { thermostat, device } = await user.pairThermostat(await user.createHome());
  await stack.takeDeviceOffline(device);
  const page = await openPhone(user);
  await page.goto(`/thermostats/${thermostat.id}/settings`);

  await page.getByRole('textbox', { name: 'Name' }).fill(" Camera dell'ospite 🔥 ");
  await page.getByRole('button', { name: 'Save name' }).click();
  await page.getByText('Name saved').click();
  await page.getByRole('button', { name: 'Unpair thermostat' }).click();
  await expect(page.getByRole('heading', { name: "Unpair Camera dell'ospite 🔥?" })).toBeVisible();
  await page.getByRole('button', { name: 'Unpair and delete' }).click();

  await expect(page.getByRole('button', { name: 'Add your first thermostat' })).toBeVisible();
});

for (const language of ['en', 'ar'] as const) {
  test(`plus is to the right of minus in ${language}`, async ({ user, openPhone }) => {
    const t = createTranslate(language);
    const { thermostat } = await user.pairThermostat(await user.createHome());
    const page = await openPhone(user, { locale: language });
    await page.goto(`/thermostats/${thermostat.id}/settings`);

    for (const label of [t('settings.offset.title'), t('settings.eco.title')]) {
      const minus = await getPoint(
        page.getByRole('button', { name: t('common.decrease', { label }) }),
      );
      const plus = await getPoint(
        page.getByRole('button', { name: t('common.increase', { label }) }),
      );
      expect(plus.x, label).toBeGreaterThan(minus.x);
    }
  });
}
