import type { Page } from '@playwright/test';

import { buildHoliday } from './support/buildHoliday';
import { expect, test } from './support/fixtures';
import { createEmail, TestUser } from './support/TestUser';
import { getPoint, openDetail, swipeFinger } from './support/thermostatScreens';

function getSetpoint(page: Page) {
  return page.getByRole('slider', { name: 'Target', exact: true });
}

function getKnob(page: Page) {
  return page.getByRole('slider', { name: 'Temperature dial' });
}

test('acceptance 4: the stepper stops at 35.0 in Permanent Manual', async ({ user, openPhone }) => {
  const { thermostat, device } = await user.pairThermostat(await user.createHome());
  await user.runCommand(thermostat, 'mode', { mode: 'permManual', setpointC: 34.5 });
  const page = await openDetail(await openPhone(user));
  const increaseButton = page.getByRole('button', { name: 'Increase Target' });
  await increaseButton.click();
  await expect.poll(() => device.getState()).toMatchObject({ mode: 'permManual', setpointC: 35 });

  await increaseButton.click({ force: true });

  await expect(getSetpoint(page)).toHaveText('35.0°');
  await expect(increaseButton).toBeDisabled();
});

test('acceptance 7: a band that ends at 17:00 extends to 20:00 and no further', async ({
  user,
  openPhone,
}) => {
  const { thermostat } = await user.pairThermostat(await user.createHome());
  const page = await openDetail(await openPhone(user));
  await expect(page.getByText('18.0° until 17:00')).toBeVisible();

  for (const endTime of ['18:00', '19:00', '20:00']) {
    await page.getByRole('button', { name: 'Extend stage' }).click();
    await page.getByRole('radio', { name: '+1 h', exact: true }).click();
    await page.getByRole('button', { name: `Keep 18.0° until ${endTime}` }).click();
    await expect(page.getByText('Sending…').last()).toBeHidden();
  }
  await page.getByRole('button', { name: 'Extend stage' }).click();

  await expect(page.getByRole('radio', { name: '+30 min' })).toBeDisabled();
  await expect(page.getByText('Already extended by 3 h, which is the limit.')).toBeVisible();
  await expect(user.runCommand(thermostat, 'extend', { minutes: 30 })).rejects.toThrow(
    'extension_limit_exceeded',
  );
  await expect(page.getByText('18.0° until 20:00')).toBeVisible();
});

test('acceptance 12: an unacknowledged setpoint reverts in the app and on the device', async ({
  user,
  openPhone,
}) => {
  const { device } = await user.pairThermostat(await user.createHome());
  const page = await openDetail(await openPhone(user));
  await device.setControls({ dropAcks: true });

  const startTime = Date.now();
  await page.getByRole('button', { name: 'Increase Target' }).click();
  await expect(getSetpoint(page)).toHaveText('18.5°');

  await expect(page.getByRole('alert').getByText(/failed/)).toBeVisible({ timeout: 30_000 });
  expect(Date.now() - startTime).toBeGreaterThan(15_000);
  await expect(getSetpoint(page)).toHaveText('18.0°');
  await expect.poll(() => device.getState()).toMatchObject({ mode: 'auto', setpointC: 18 });
});

test('dragging the knob sets the device', async ({ user, openPhone }) => {
  const { thermostat, device } = await user.pairThermostat(await user.createHome());
  await user.runCommand(thermostat, 'setpoint', { setpointC: 20 });
  const page = await openDetail(await openPhone(user));

  // To 3 o'clock on the dial, whose radius is 112.
  await swipeFinger(page, await getPoint(getKnob(page)), { x: 160, y: 112 });

  await expect(getSetpoint(page)).toHaveText(/^3[01]\.[05]°$/);
  const setpointC = parseFloat(await getSetpoint(page).innerText());
  await expect.poll(() => device.getState()).toMatchObject({ setpointC });
});

for (const [target, offsetX] of [
  ['knob', 0],
  ['track', 50],
] as const) {
  test(`a vertical swipe on the dial's ${target} scrolls and keeps the setpoint`, async ({
    user,
    openPhone,
  }) => {
    await user.pairThermostat(await user.createHome());
    const page = await openDetail(await openPhone(user));
    const knob = await getPoint(getKnob(page));

    await swipeFinger(page, { x: knob.x + offsetX, y: knob.y }, { x: 2, y: -80 });

    await expect.poll(async () => (await getKnob(page).boundingBox())?.y).toBeLessThan(knob.y - 40);
    await expect(getSetpoint(page)).toHaveText('18.0°');
  });
}

test('the device follows each of the three modes', async ({ user, openPhone }) => {
  const { device } = await user.pairThermostat(await user.createHome());
  const page = await openDetail(await openPhone(user));

  await page.getByRole('radio', { name: 'Temporary' }).click();
  await page.getByRole('button', { name: 'Increase Temporary target' }).click();
  await page.getByRole('button', { name: /^Until/ }).click();
  await page.getByRole('button', { name: 'Next day' }).click();
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('button', { name: /^Keep 18.5°/ }).click();
  await expect.poll(() => device.getState()).toMatchObject({ mode: 'tempManual', setpointC: 18.5 });
  await expect(page.getByText(/^18.5° until \w{3} 1[45]:/)).toBeVisible();

  await page.getByRole('radio', { name: 'Permanent' }).click();
  await expect.poll(() => device.getState()).toMatchObject({ mode: 'permManual', setpointC: 18.5 });

  await page.getByRole('radio', { name: 'Auto' }).click();
  await expect.poll(() => device.getState()).toMatchObject({ mode: 'auto', setpointC: 18 });
});

test('Power turns the device off and on', async ({ user, openPhone }) => {
  const { device } = await user.pairThermostat(await user.createHome());
  const page = await openDetail(await openPhone(user));

  await page.getByRole('switch', { name: 'Power' }).click();
  await page.getByRole('button', { name: 'Turn off' }).click();
  await expect.poll(() => device.getState()).toMatchObject({ setpointC: null });

  await page.getByRole('button', { name: 'Turn on' }).click();
  await expect(getSetpoint(page)).toHaveText('18.0°');
});

test('the links show without scrolling', async ({ user, openPhone }) => {
  await user.pairThermostat(await user.createHome());
  const page = await openDetail(await openPhone(user));

  await expect(page.getByRole('button', { name: 'Settings' })).toBeInViewport({ ratio: 1 });
});

test('Leaving early lowers only this room', async ({ user, openPhone }) => {
  const [living, bedroom] = await user.pairThermostats(await user.createHome(), [
    'Living',
    'Bedroom',
  ]);
  const page = await openDetail(await openPhone(user));

  await page.getByRole('button', { name: 'Leaving early' }).click();
  await page.getByRole('button', { name: 'Turn down until 17:00' }).click();

  await expect(page.getByText('16.0° until 17:00')).toBeVisible();
  await expect.poll(() => living.device.getState()).toMatchObject({ setpointC: 16 });
  expect(await bedroom.device.getState()).toMatchObject({ setpointC: 18 });
});

test('Home late is scheduled from the warm evening band, and can be cancelled', async ({
  user,
  openPhone,
}) => {
  await user.pairThermostat(await user.createHome());
  const page = await openDetail(await openPhone(user));

  await page.getByRole('button', { name: 'Home late' }).click();
  await page.getByRole('button', { name: /^Turn down until/ }).click();
  await expect(page.getByText('Then 16.0°')).toBeVisible();
  await expect(getSetpoint(page)).toHaveText('18.0°');

  await page.getByRole('button', { name: /^Home late, 17:00 to/ }).click();
  await page.getByRole('button', { name: 'Cancel this plan' }).click();
  await page.getByText(/will run without it/).waitFor();
  await page.getByRole('button', { name: 'Cancel this plan' }).last().click();
  await expect(page.getByText('Then 20.0°')).toBeVisible();
});

test('a boost during a holiday can be stepped, and leaves the holiday in force', async ({
  user,
  openPhone,
}) => {
  const { thermostat, device } = await user.pairThermostat(await user.createHome());
  await user.runCommand(thermostat, 'holiday', buildHoliday(-1));
  const page = await openDetail(await openPhone(user));

  await page.getByRole('button', { name: 'Boost', exact: true }).click();
  await page.getByRole('button', { name: 'Boost for 2 h' }).click();
  await page.getByRole('button', { name: 'Increase Target' }).click();
  await expect.poll(() => device.getState()).toMatchObject({ setpointC: 20.5 });

  await page.getByRole('button', { name: 'End now' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'End now' }).click();
  await expect.poll(() => device.getState()).toMatchObject({ mode: 'holiday', setpointC: 7 });
});

test('History names the member who started an override', async ({ stack, user, openPhone }) => {
  const home = await user.createHome();
  const { thermostat } = await user.pairThermostat(home);
  const member = await TestUser.create(stack, createEmail('marta'));
  await user.addMember(home, member);
  await member.runCommand(thermostat, 'boost');
  await member.runCommand(thermostat, 'setback', { reason: 'leavingEarly' });
  const page = await openDetail(await openPhone(user));

  await page.getByRole('button', { name: 'History' }).click();

  await expect(page.getByRole('group', { name: /^Boost.*22.0°.*marta/i })).toBeVisible();
  await expect(page.getByRole('group', { name: /16.0°.*17:00.*marta/i })).toBeVisible();
});
