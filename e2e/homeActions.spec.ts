import type { Locator, Page } from '@playwright/test';

import { expectSetpoints } from './support/expectSetpoints';
import { expect, test } from './support/fixtures';

const PROGRAM_C = 18;
const ECO_C = 16;

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).last();
}

/** Taps each of `controls` in turn, and returns the number of taps. */
async function countTaps(...controls: Locator[]) {
  for (const control of controls) await control.tap();
  return controls.length;
}

test('seven rooms: each everyday action takes no more than its tap count', async ({
  user,
  openPhone,
}) => {
  const rooms = await user.pairThermostats(await user.createHome());
  const page = await openPhone(user);

  await test.step('out until 23:00', async () => {
    const tapCount = await countTaps(
      getButton(page, 'Out'),
      page.getByRole('radio', { name: '23:00' }),
      getButton(page, 'Turn down until 23:00'),
    );
    await expectSetpoints(rooms, ECO_C);
    await expect(page.getByText('7 rooms turned down')).toBeVisible();
    expect(tapCount).toBe(3);
  });

  await test.step('back to the program', async () => {
    expect(await countTaps(getButton(page, 'I’m back'))).toBe(1);
    await expectSetpoints(rooms, PROGRAM_C);
  });

  await test.step('frost only', async () => {
    const tapCount = await countTaps(
      getButton(page, 'Frost only'),
      getButton(page, 'Switch to frost only'),
    );
    await expectSetpoints(rooms, 7);
    expect(tapCount).toBe(2);
    expect(await countTaps(getButton(page, 'Resume program'))).toBe(1);
    await expectSetpoints(rooms, PROGRAM_C);
  });

  await test.step('boost one room', async () => {
    const tapCount = await countTaps(
      getButton(page, 'Boost'),
      page.getByRole('checkbox', { name: 'Bathroom' }),
      getButton(page, 'Boost for 30 min'),
    );
    await expectSetpoints(
      rooms,
      rooms.map(({ thermostat }) => (thermostat.name === 'Bathroom' ? 22 : PROGRAM_C)),
    );
    expect(tapCount).toBe(3);
  });

  await test.step('tomorrow as Sunday', async () => {
    const tapCount = await countTaps(
      getButton(page, 'Plan'),
      getButton(page, /^Run a day as another/),
      page.getByRole('radio', { name: 'Sunday' }),
      getButton(page, 'Run as Sunday'),
    );
    await expect(getButton(page, 'Tomorrow runs as Sunday, All rooms')).toBeVisible();
    expect(tapCount).toBe(4);
  });
});

test('"I’m back" also reaches a room that is still confirming', async ({ user, openPhone }) => {
  const rooms = await user.pairThermostats(await user.createHome(), ['Living', 'Hall', 'Study']);
  await rooms[2].device.setControls({ ackDelaySeconds: 5 });
  const page = await openPhone(user);

  await getButton(page, 'Out').tap();
  await getButton(page, /^Turn down/).tap();
  await expectSetpoints(rooms, ECO_C);
  await getButton(page, 'I’m back').tap();

  await expect(page.getByText('Sending…')).toHaveCount(0);
  await expectSetpoints(rooms, PROGRAM_C);
  await expect(page.getByText('Nothing is heating')).toBeVisible();
});

test('Home late after Leaving early holds eco without a break', async ({ user, openPhone }) => {
  const { thermostat } = await user.pairThermostat(await user.createHome());
  const page = await openPhone(user);
  await getButton(page, /^Living,/).tap();

  await getButton(page, 'Leaving early').tap();
  await getButton(page, 'Turn down until 17:00').tap();
  await expect(page.getByText('Leaving early until 17:00')).toHaveCount(1);
  await getButton(page, 'Home late').tap();
  await expect(page.getByRole('switch', { name: 'Starts now' })).toBeChecked();
  await getButton(page, 'Turn down until 19:00').tap();

  await page.goto('/');
  await expect(page.getByText('Home late until 19:00')).toBeVisible();
  await expect(getButton(page, new RegExp(`^${thermostat.name},.*Set to 16`))).toBeVisible();
});

test('Leaving early keeps a colder Permanent setpoint, and its mode', async ({
  user,
  openPhone,
}) => {
  const { thermostat, device } = await user.pairThermostat(await user.createHome());
  await user.runCommand(thermostat, 'mode', { mode: 'permManual', setpointC: 10 });
  const page = await openPhone(user);
  await getButton(page, /^Living,/).tap();

  await getButton(page, 'Leaving early').tap();
  await expect(page.getByText('Already at 10° · stays there')).toBeVisible();
  await getButton(page, /^Turn down/).tap();
  await page.getByRole('button', { name: 'Back', exact: true }).tap();
  await expect(page.getByText('1 room turned down')).toBeVisible();
  await expectSetpoints([{ device }], 10);
  await getButton(page, 'I’m back').tap();

  await expect.poll(() => device.getState()).toMatchObject({ mode: 'permManual', setpointC: 10 });
});
