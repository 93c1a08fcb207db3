import { expect } from '@playwright/test';

import { buildProgram } from '../../dev/testing/programFixtures';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { openDetail } from '../support/thermostatScreens';

// The device takes a sample every 20 s, and needs up to two to see a fall.
const DETECTION_TIMEOUT_MS = 50_000;

test('a room preheats, pauses for its window and resumes @main', async ({ user, openPhone, t }) => {
  test.slow();
  const home = await user.createHome();
  const [living, kitchen] = await user.pairThermostats(home, ['Living', 'Kitchen', 'Den', 'Hall']);
  const program = buildProgram({ '00:00': 17, '14:00': 25, '18:00': 20, '22:00': 17 });
  await user.runCommand(kitchen.thermostat, 'windowPause', { windowPauseEnabled: true });
  await kitchen.device.setControls({ rawTemperatureC: 15.2 });
  await user.runCommand(living.thermostat, 'program', program);
  await user.runCommand(living.thermostat, 'preheat', { preheatEnabled: true });
  const page = await openDetail(await openPhone(user));
  await page.getByText(t('room.preheating')).last().waitFor();
  await captureScreen(page, 'detail-preheating');

  await page.goBack();
  await page.getByText(t('room.windowOpen')).waitFor({ timeout: DETECTION_TIMEOUT_MS });
  await captureScreen(page, 'home-preheating-and-window');
  await openDetail(page, 'Kitchen,');
  await captureScreen(page, 'detail-window-open');
  expect(await kitchen.device.getState()).toMatchObject({ setpointC: 5, heatingActive: false });

  await page.getByRole('button', { name: t('room.heatNow'), exact: true }).click();
  await expect.poll(async () => (await kitchen.device.getState()).heatingActive).toBe(true);
});
