import type { Page } from '@playwright/test';

import type { HomeList } from '@/api/generated';

import { expect, test } from './support/fixtures';
import type { TestUser } from './support/TestUser';
import { getPoint, openDetail, SIX_BAND_PROGRAM, swipeFinger } from './support/thermostatScreens';

const SIX_BANDS = SIX_BAND_PROGRAM.days[0].bands;

async function openProgram(page: Page) {
  await openDetail(page);
  await page.getByRole('button', { name: 'Weekly program' }).click();
  return page;
}

async function saveProgram(page: Page) {
  await page.getByRole('button', { name: 'Save program' }).click();
  await expect(page.getByText('Saved and confirmed')).toBeVisible();
}

async function listSavedBands(user: TestUser) {
  const { thermostats } = await user.callApi<HomeList>('GET', '/homes');
  return thermostats[0].days.map(({ bands }) => bands);
}

test('acceptance 5: an edited Monday is copied to Tuesday to Friday, and the weekend is unchanged', async ({
  user,
  openPhone,
}) => {
  const { thermostat } = await user.pairThermostat(await user.createHome());
  await user.runCommand(thermostat, 'program', SIX_BAND_PROGRAM);
  const page = await openProgram(await openPhone(user));
  await page.getByRole('radio', { name: 'Monday' }).click();
  await page.getByRole('button', { name: /^Stage 2:/ }).click();
  await page.getByRole('button', { name: /^Starts/ }).click();
  await page.getByRole('button', { name: 'Next minutes' }).click();
  await page.getByRole('dialog', { name: 'Starts' }).getByRole('button', { name: 'Done' }).click();
  await page.getByRole('button', { name: 'Increase Temperature' }).click();
  await page.getByRole('button', { name: 'Done' }).click();

  await page.getByRole('button', { name: 'Copy Monday' }).click();
  await page.getByRole('button', { name: 'Overwrite 4 days' }).click();
  await saveProgram(page);

  const editedBands = SIX_BANDS.with(1, { start: '06:45', setpointC: 21.5 });
  expect(await listSavedBands(user)).toEqual([...Array(5).fill(editedBands), SIX_BANDS, SIX_BANDS]);
});

test('acceptance 6: switching from 6 to 4 scenarios keeps the first four bands of each day', async ({
  user,
  openPhone,
}) => {
  const { thermostat } = await user.pairThermostat(await user.createHome());
  await user.runCommand(thermostat, 'program', SIX_BAND_PROGRAM);
  const page = await openProgram(await openPhone(user));

  await page.getByRole('radio', { name: '4 scenarios' }).click();
  await page.getByRole('button', { name: 'Keep the first four' }).click();
  await saveProgram(page);

  await expect(page.getByRole('button', { name: /^Stage \d:/ })).toHaveCount(4);
  expect(await listSavedBands(user)).toEqual(Array(7).fill(SIX_BANDS.slice(0, 4)));
});

test('the device follows a boundary that is dragged past the current time', async ({
  user,
  openPhone,
}) => {
  const { device } = await user.pairThermostat(await user.createHome());
  const page = await openProgram(await openPhone(user));
  const timeline = page.getByRole('img', { name: /^Timeline/ });
  const start = await getPoint(timeline, 17 / 24);
  const end = await getPoint(timeline, 11 / 24);

  await swipeFinger(page, start, { x: end.x - start.x, y: 0 });
  await saveProgram(page);

  await expect(page.getByRole('button', { name: 'Stage 4: 20.0° from 11:00' })).toBeVisible();
  expect(await device.getState()).toMatchObject({ mode: 'auto', setpointC: 20 });
});

test('a tap on the timeline opens that band', async ({ user, openPhone }) => {
  await user.pairThermostat(await user.createHome());
  const page = await openProgram(await openPhone(user));

  await page.getByRole('img', { name: /^Timeline/ }).tap();
  await page.getByRole('button', { name: 'Increase Temperature' }).tap();

  await expect(page.getByRole('heading', { name: /stage 3$/ })).toBeVisible();
});

test('one week reaches seven rooms in at most 6 taps from the Home list, in one request', async ({
  user,
  openPhone,
}) => {
  const rooms = await user.pairThermostats(await user.createHome());
  await user.runCommand(rooms[0].thermostat, 'program', SIX_BAND_PROGRAM);
  const page = await openPhone(user);
  const commandUrls: string[] = [];
  page.on('request', (request) => {
    if (/\/(commands|program)$/.test(request.url()) && request.postData())
      commandUrls.push(request.url());
  });
  const taps = [
    page.getByRole('button', { name: /^Living,/ }),
    page.getByRole('button', { name: 'Weekly program' }),
    page.getByRole('button', { name: 'Copy to other rooms' }),
    page.getByRole('checkbox', { name: 'All rooms' }),
    page.getByRole('button', { name: 'Copy to 6 rooms' }),
  ];

  for (const control of taps) await control.click();

  await expect(page.getByText(/^Week copied to/)).toBeVisible();
  expect(taps.length).toBeLessThanOrEqual(6);
  expect(commandUrls).toHaveLength(1);
  expect(await user.callApi('GET', '/homes')).toMatchObject({
    thermostats: Array(7).fill(SIX_BAND_PROGRAM),
  });
});
