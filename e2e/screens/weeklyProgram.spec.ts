import { buildProgram } from '../../dev/testing/programFixtures';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import {
  captureSheet,
  closeSheet,
  getPoint,
  openDetail,
  SIX_BAND_PROGRAM,
  swipeFinger,
} from '../support/thermostatScreens';
import { OTHER_TIME_ZONE } from '../support/timeZones';

test('weekly program and its sheets @main', async ({ user, openPhone, t }) => {
  const home = await user.createHome();
  const { thermostat } = await user.pairThermostat(home);
  await user.runCommand(thermostat, 'program', SIX_BAND_PROGRAM);
  await user.pairThermostat(home, 'Bedroom');
  const page = await openDetail(await openPhone(user));
  await page.getByRole('button', { name: t('detail.links.program') }).click();
  const monday = page
    .getByRole('radiogroup', { name: t('program.day'), exact: true })
    .getByRole('radio')
    .first();
  await monday.click();
  await captureScreen(page, 'program');

  const day = String(await monday.getAttribute('aria-label'));
  const timeline = page.getByRole('img', { name: t('program.timeline', { day }) });
  await captureSheet(timeline, 'program-band');
  await swipeFinger(page, await getPoint(timeline), { x: 26, y: 0 }, () =>
    captureScreen(page, 'program-dragging'),
  );
  await captureSheet(
    page.getByRole('button', { name: t('program.copy.open', { day }) }),
    'program-copy',
  );
  await captureSheet(
    page.getByRole('radio', { name: t('program.scenarios.option', { count: 4 }) }),
    'program-four-scenarios',
  );
  await page.getByRole('button', { name: t('program.copyToRooms.open') }).click();
  await page.getByRole('checkbox', { name: 'Bedroom' }).click();
  await captureScreen(page, 'program-copy-to-rooms');
  await closeSheet(page);
  await captureSheet(page.getByRole('button', { name: t('program.load.open') }), 'program-load');
  await captureScreen(page, 'program-week');
  await captureSheet(page.getByRole('button', { name: t('common.back') }), 'program-discard');
});

test('weekly program with close boundaries', async ({ user, openPhone, t }) => {
  const { thermostat } = await user.pairThermostat(await user.createHome());
  const setpoints = {
    '00:00': 16,
    '06:30': 21,
    '06:45': 18,
    '23:15': 20,
    '23:30': 18,
    '23:45': 16,
  };
  await user.runCommand(thermostat, 'program', buildProgram(setpoints));
  const page = await openDetail(await openPhone(user));
  await page.getByRole('button', { name: t('detail.links.program') }).click();
  await captureScreen(page, 'program-close-boundaries');
});

test('weekly program while saving, after a failure and with the power off', async ({
  user,
  openPhone,
  t,
}) => {
  const { thermostat, device } = await user.pairThermostat(
    await user.createHome({ timeZone: OTHER_TIME_ZONE }),
  );
  const page = await openDetail(await openPhone(user, { locale: 'en-US' }));
  await captureScreen(page, 'detail-fahrenheit');
  await page.getByRole('button', { name: t('detail.links.program') }).click();
  await page.getByRole('radio', { name: t('program.scenarios.option', { count: 6 }) }).click();

  await device.setControls({ dropAcks: true });
  await page.getByRole('button', { name: t('program.save') }).click();
  await captureScreen(page, 'program-saving');
  await page.getByText(t('program.status.failed')).waitFor();
  await captureScreen(page, 'program-failed');

  await device.setControls({ dropAcks: false });
  await user.runCommand(thermostat, 'program', SIX_BAND_PROGRAM);
  await user.runCommand(thermostat, 'power', { powered: false });
  await captureScreen(page, 'program-conflict-power-off');
});
