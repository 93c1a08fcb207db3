import type { Page } from '@playwright/test';

import { buildHoliday } from '../support/buildHoliday';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import type { ServerStack } from '../support/ServerStack';
import type { TestUser } from '../support/TestUser';
import { captureSheet, closeSheet } from '../support/thermostatScreens';

const ROOM_TEMPERATURES_C = {
  Living: 17.4,
  Kitchen: 20.2,
  Bedroom: 17.6,
  Bathroom: 21.3,
  Kids: 19.1,
  Office: 18.4,
  'Guest room': 16.9,
};

function getButton(page: Page, name: string) {
  return page.getByRole('button', { name }).last();
}

/** Bedroom is at 15 °C, Bathroom has a boost, and Guest room is offline. */
async function createHouse(stack: ServerStack, user: TestUser) {
  const home = await user.createHome({ name: 'City house' });
  const rooms = [];
  for (const [name, rawTemperatureC] of Object.entries(ROOM_TEMPERATURES_C)) {
    rooms.push(await user.pairThermostat(home, name, { rawTemperatureC }));
  }
  await user.runCommand(rooms[2].thermostat, 'mode', { mode: 'permManual', setpointC: 15 });
  await user.runCommand(rooms[3].thermostat, 'boost', { setpointC: 23 });
  await stack.takeDeviceOffline(rooms[6].device);
  return home;
}

test('out and what is coming up @main', async ({ stack, user, openPhone, t }) => {
  const home = await createHouse(stack, user);
  const page = await openPhone(user);
  await page.getByText('Living').waitFor();
  await captureScreen(page, 'home-tiles');

  await page.getByRole('button', { name: t('actions.names.out'), exact: true }).click();
  await page.getByRole('radio', { name: '23:00' }).click();
  await captureScreen(page, 'home-out-sheet');
  await getButton(page, t('actions.setback.submit', { end: '23:00' })).click();
  await page.getByRole('dialog').waitFor({ state: 'hidden' });

  await user.runHomeCommand(home, 'holiday', buildHoliday(2));
  await getButton(page, t('homeList.plan.title')).click();
  await captureScreen(page, 'home-plan-sheet');
  await getButton(page, t('actions.dayProgram.title')).click();
  await page.getByRole('radio', { name: 'Sunday' }).waitFor();
  await captureScreen(page, 'home-day-program-sheet');
  await getButton(page, t('actions.dayProgram.submit', { weekday: 'Sunday' })).click();
  await getButton(page, 'Tomorrow runs as Sunday').waitFor();
  await page.getByText(t('commands.sending')).first().waitFor({ state: 'hidden' });
  await captureScreen(page, 'home-out');

  await getButton(page, 'Tomorrow runs as Sunday').click();
  await captureScreen(page, 'home-action-menu');
  await getButton(page, t('actions.cancelPlan')).click();
  await page.getByText(t('actions.keep')).waitFor();
  await captureScreen(page, 'home-action-cancel-confirmation');
});

test('boost, frost only, holiday and room order @main', async ({ stack, user, openPhone, t }) => {
  const home = await createHouse(stack, user);
  const page = await openPhone(user);
  const getShortcut = (name: string) => page.getByRole('button', { name, exact: true });

  await getShortcut(t('actions.names.boost')).click();
  await page.getByRole('checkbox', { name: 'Kitchen' }).click();
  await captureScreen(page, 'home-boost-sheet');
  await closeSheet(page);

  await getShortcut(t('homeList.plan.title')).click();
  await captureSheet(getButton(page, t('actions.keepWarm.title')), 'home-keep-warm-sheet');

  await getButton(page, t('homeMenu.open', { home: home.name })).click();
  await captureSheet(getButton(page, t('homeList.order.title')), 'home-room-order');

  await captureSheet(getShortcut(t('actions.names.frostOnly')), 'home-frost-only-sheet');
  await user.runHomeCommand(home, 'frostOnly');
  await captureScreen(page, 'home-frost-only');

  await user.runHomeCommand(home, 'holiday', buildHoliday(-1));
  await captureScreen(page, 'home-holiday');
  await getShortcut(t('homeList.plan.title')).click();
  await captureSheet(getButton(page, t('actions.holidayPause.title')), 'home-holiday-pause-sheet');
});
