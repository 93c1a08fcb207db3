import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import type { HomeList } from '@/api/generated';

import { backdateDepartures } from '../support/backdateDepartures';
import { buildHoliday } from '../support/buildHoliday';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { simulateDeviceFault } from '../support/simulateDeviceFault';
import {
  captureSheet,
  getPoint,
  openDetail,
  SIX_BAND_PROGRAM,
  swipeFinger,
} from '../support/thermostatScreens';
import { OTHER_TIME_ZONE } from '../support/timeZones';

async function captureRoom(page: Page, thermostatName: string, screenshotName: string) {
  await openDetail(page, thermostatName);
  await captureScreen(page, screenshotName);
  await page.goBack();
}

test('thermostat detail and its sheets @main', async ({ user, openPhone, t }) => {
  const home = await user.createHome();
  const { thermostat } = await user.pairThermostat(home);
  await user.runCommand(thermostat, 'program', SIX_BAND_PROGRAM);
  await user.pairThermostat(home, 'Bedroom');
  const page = await openDetail(await openPhone(user));
  const getButton = (name: string) => page.getByRole('button', { name, exact: true });
  await captureScreen(page, 'detail');

  await user.runCommand(thermostat, 'extend', { minutes: 60 });
  await captureSheet(getButton(t('detail.extend.title')), 'detail-extend');
  await captureSheet(
    page.getByRole('radio', { name: t('thermostat.modes.tempManual') }),
    'detail-temporary-sheet',
  );
  await captureSheet(page.getByRole('switch'), 'detail-power-confirmation');
  await captureSheet(getButton(t('actions.names.leavingEarly')), 'detail-leaving-early');
  await captureSheet(getButton(t('actions.names.homeLate')), 'detail-home-late');
});

test('thermostat detail with overrides @main', async ({ user, openPhone, t }) => {
  const { thermostat } = await user.pairThermostat(await user.createHome());
  const { manualFrom: startAt, manualUntil: endAt } = thermostat.homeLate!;
  await user.runCommand(thermostat, 'setback', { reason: 'homeLate', startAt, endAt });
  await user.runCommand(thermostat, 'boost');
  const page = await openDetail(await openPhone(user));
  await captureScreen(page, 'detail-boost');

  await page.getByRole('list', { name: t('detail.today.bands') }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'detail-planned');
});

test('a picker over a sheet, and the extension limit', async ({ user, openPhone, t }) => {
  const { thermostat } = await user.pairThermostat(await user.createHome());
  const page = await openDetail(await openPhone(user));
  await page.getByRole('radio', { name: t('thermostat.modes.tempManual') }).click();
  await page.getByRole('button', { name: /^Until/ }).click();
  await captureScreen(page, 'detail-temporary-picker');

  await user.runCommand(thermostat, 'extend', { minutes: 180 });
  await page.reload();
  await page.getByRole('button', { name: t('detail.extend.title'), exact: true }).click();
  await page.getByRole('button', { name: t('common.done') }).waitFor();
  await captureScreen(page, 'detail-extend-exhausted');
});

test('cancelling a holiday that two rooms share', async ({ user, openPhone, t }) => {
  const home = await user.createHome();
  const holiday = { ...buildHoliday(-1), actionId: randomUUID() };
  for (const name of ['Living', 'Bedroom']) {
    const { thermostat } = await user.pairThermostat(home, name);
    await user.runCommand(thermostat, 'holiday', holiday);
  }
  const page = await openDetail(await openPhone(user));
  await captureSheet(
    page.getByRole('button', { name: t('holiday.cancel') }),
    'detail-holiday-cancel',
  );
});

test('thermostat detail that needs an update @main', async ({ user, openPhone, t }) => {
  await user.pairThermostat(await user.createHome());
  const page = await openDetail(await openPhone(user));
  // The simulator has only the current protocol. A later asOf keeps live events from undoing this.
  const snapshot = await user.callApi<HomeList>('GET', '/homes');
  const outdated = { ...snapshot.thermostats[0], needsUpdate: true, asOf: '2099-01-01T00:00:00Z' };
  await page.route(/\/homes$/, async (route) =>
    route.fulfill({
      response: await route.fetch(),
      json: { ...snapshot, thermostats: [outdated] },
    }),
  );
  await page.reload();
  await page.getByText(t('detail.needsUpdate')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'detail-needs-update');
});

test('thermostat detail during a command', async ({ user, openPhone, t }) => {
  const home = await user.createHome();
  const { device } = await user.pairThermostat(home);
  const page = await openDetail(await openPhone(user));
  await device.setControls({ online: false });

  const knob = await getPoint(page.getByRole('slider', { name: t('detail.hero.dial') }));
  await swipeFinger(page, knob, { x: 80, y: 0 }, () => captureScreen(page, 'detail-dragging'));
  await captureScreen(page, 'detail-pending');

  await page.getByRole('status').getByText(t('thermostat.unconfirmed.title')).waitFor();
  await captureScreen(page, 'detail-failed-unconfirmed');

  await page.route(/\/homes$/, (route) => route.abort());
  await page.reload();
  await page.getByRole('switch', { disabled: true }).waitFor();
  await captureScreen(page, 'detail-no-connection');
});

test('thermostat detail in each mode @main', async ({ user, openPhone }) => {
  const home = await user.createHome({ timeZone: OTHER_TIME_ZONE });
  const rooms = [
    ['Bedroom', 'temporary', 'setpoint', { setpointC: 17 }],
    ['Wohnzimmer im Dachgiebel', 'permanent', 'mode', { mode: 'permManual', setpointC: 35 }],
    ['Guest room', 'holiday', 'holiday', buildHoliday(-1)],
    ['Kitchen', 'holiday-scheduled', 'holiday', buildHoliday(2)],
    ['Cellar', 'power-off', 'power', { powered: false }],
  ] as const;
  const pairedRooms = await user.pairThermostats(
    home,
    rooms.map(([name]) => name),
  );
  for (const [index, [, , kind, payload]] of rooms.entries()) {
    await user.runCommand(pairedRooms[index].thermostat, kind, payload);
  }

  const page = await openPhone(user);
  for (const [name, state] of rooms) await captureRoom(page, name, `detail-${state}`);
});

test('thermostat detail when offline, faulty and in geo-away', async ({
  stack,
  user,
  openPhone,
  t,
}) => {
  const home = await user.createHome();
  await user.pairThermostat(home);
  await stack.takeDeviceOffline((await user.pairThermostat(home, 'Study')).device);
  const { device } = await user.pairThermostat(home, 'Bathroom');
  await simulateDeviceFault(stack, device);
  await user.callApi('PUT', `/homes/${home.id}`, { lat: 45.4642, lng: 9.19 });
  await user.callApi('PUT', `/homes/${home.id}/participation`, { participating: true });
  await user.callApi('POST', `/homes/${home.id}/presence`, { presence: 'away' });
  await backdateDepartures(stack, home);

  const page = await openPhone(user);
  await captureRoom(page, 'Study', 'detail-offline');
  await captureRoom(page, 'Bathroom', 'detail-fault');
  await openDetail(page);
  await page.getByRole('button', { name: t('detail.status.resumeProgram') }).waitFor();
  await captureScreen(page, 'detail-geo-away');
});
