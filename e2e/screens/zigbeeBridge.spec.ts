import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import type { BridgeCode, HomeBridge, Thermostat } from '@/api/generated';

import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { readBridgeCode } from '../support/readBridgeCode';
import type { ServerStack } from '../support/ServerStack';
import { SimulatedHouse } from '../support/SimulatedHouse';
import { TestUser } from '../support/TestUser';

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

/** Connects a house to a new home, with the rooms Living and Bedroom and no boiler relay. */
async function createBridgedHome(stack: ServerStack, user: TestUser) {
  const [house, home] = await Promise.all([SimulatedHouse.create(stack), user.createHome()]);
  const bridgePath = `/homes/${home.id}/bridge`;
  await house.connectBridge((await user.callApi<BridgeCode>('POST', `${bridgePath}/code`)).code);
  const getDevices = async () =>
    (await user.callApi<HomeBridge>('GET', bridgePath)).bridge?.devices;
  await expect.poll(getDevices).toHaveLength(8);

  const { devices } = await house.getState();
  const createRoom = (name: string, roomDevices: object) =>
    user.callApi<Thermostat>('POST', `${bridgePath}/rooms`, {
      id: randomUUID(),
      name,
      devices: { sensorId: null, contactIds: [], ...roomDevices },
    });
  const living = await createRoom('Living', {
    valveIds: [devices['living/window-side'].id, devices['living/sofa'].id],
    sensorId: devices['living/shelf'].id,
  });
  await createRoom('Bedroom', {
    valveIds: [devices['bedroom/valve'].id],
    contactIds: [devices['bedroom/window'].id],
  });
  return { house, home, living, devicesPath: `/homes/${home.id}/devices` };
}

test('connecting a bridge @main', async ({ stack, user, openPhone, t }) => {
  const house = await SimulatedHouse.create(stack);
  const page = await openPhone(user);
  await getButton(page, t('bridge.add.title')).click();
  await captureScreen(page, 'add');

  await getButton(page, /^Zigbee bridge/).click();
  await captureScreen(page, 'bridge-home');

  await getButton(page, t('common.continue')).click();
  const code = await readBridgeCode(page);
  await captureScreen(page, 'bridge-connect');

  await page.getByRole('link', { name: t('bridge.install.title') }).click();
  await captureScreen(page, 'bridge-install');
  await page.keyboard.press('Escape');

  await house.connectBridge(code);
  await getButton(page, t('rooms.addFirst')).waitFor();
  await captureScreen(page, 'bridge-connected');
  await house.setControls({ bridgeRunning: false });
});

test('making and editing a room @main', async ({ stack, user, openPhone, t }) => {
  const { house, home, living } = await createBridgedHome(stack, user);
  const page = await openPhone(user);

  await page.goto(`/homes/${home.id}/rooms/new`);
  await getButton(page, t('rooms.add')).click();
  await captureScreen(page, 'room-new-error');

  await page.getByRole('textbox').fill('Kitchen');
  await page.getByRole('checkbox', { name: /^kitchen/ }).click();
  await getButton(page, /^Temperature/).click();
  await captureScreen(page, 'room-sensor');
  await page.getByRole('radio', { name: /^living\/shelf/ }).click();
  await captureScreen(page, 'room-new');

  await page.goto(`/homes/${home.id}/rooms/${living.id}/edit`);
  await getButton(page, t('common.save')).waitFor();
  await captureScreen(page, 'room-edit');
  await getButton(page, /^Window/).click();
  await captureScreen(page, 'room-windows');
  await house.setControls({ bridgeRunning: false });
});

test('devices and the boiler @main', async ({ stack, user, openPhone, t }) => {
  const { house, living, devicesPath } = await createBridgedHome(stack, user);
  await house.setDeviceControls('bedroom/valve', { battery: 9 });
  await user.runCommand(living, 'setpoint', { setpointC: 25 });
  const page = await openPhone(user);

  await page.goto(devicesPath);
  await getButton(page, /^No boiler relay/).click();
  await captureScreen(page, 'boiler-relay');
  await page.getByRole('radio', { name: /^boiler/ }).click();
  await getButton(page, t('devices.relay.confirm')).waitFor();
  await captureScreen(page, 'boiler-relay-confirm');

  await getButton(page, t('devices.relay.confirm')).click();
  await house.setControls({ speed: 30 });
  await getButton(page, /^Boiler on, For/).waitFor();
  await house.setControls({ speed: 1 });
  await captureScreen(page, 'devices');

  await getButton(page, /^Zigbee bridge/).click();
  await getButton(page, t('bridge.remove.action')).click();
  await page.getByText(t('bridge.remove.title')).waitFor();
  await captureScreen(page, 'bridge-remove');

  await page.goto('/');
  await page.getByText(t('devices.boiler.on')).waitFor();
  await captureScreen(page, 'home-list-boiler');

  await house.setDeviceControls('boiler', { ignoresWrites: true });
  await house.setControls({ speed: 30 });
  await page.getByText(t('bridge.faults.boilerNotFollowing.title')).waitFor();
  await house.setControls({ speed: 1 });
  await captureScreen(page, 'home-list-boiler-fault');
  await house.setControls({ bridgeRunning: false });
});

test('the devices of a room', async ({ stack, user, openPhone, t }) => {
  const { house, home, living } = await createBridgedHome(stack, user);
  await house.setDeviceControls('living/sofa', { asleep: true });
  const page = await openPhone(user);

  await page.goto(`/homes/${home.id}/rooms/${living.id}`);
  await page.getByRole('switch', { name: /living\/sofa/ }).click();
  await page.getByText(t('devices.childLock.pending')).waitFor();
  await captureScreen(page, 'room-devices');

  await getButton(page, t('rooms.remove.action')).click();
  await captureScreen(page, 'room-remove');
  await house.setControls({ bridgeRunning: false });
});

test('a bridge with faults', async ({ stack, user, openPhone, t }) => {
  const { house, home, devicesPath } = await createBridgedHome(stack, user);
  const member = await TestUser.create(stack);
  await user.addMember(home, member);
  const [page, memberPage] = await Promise.all([openPhone(user), openPhone(member)]);

  await house.setControls({ zigbeeRunning: false });
  await memberPage.goto(devicesPath);
  await memberPage.getByText(t('bridge.faults.zigbeeDown.title')).waitFor();
  await captureScreen(memberPage, 'devices-member-zigbee-down');

  await house.setControls({ bridgeRunning: false });
  await expect(async () => {
    // The bridge's last report may be written after this statement.
    await stack.runSql(
      "UPDATE bridges SET last_seen = now() - interval '12 minutes' WHERE home_id = $1",
      [home.id],
    );
    await page.goto(devicesPath);
    await page.getByText(t('devices.bridge.lastSeen', { time: '' })).waitFor({ timeout: 5000 });
  }).toPass();
  await captureScreen(page, 'devices-offline');

  await page.clock.install();
  await getButton(page, /^Zigbee bridge/).click();
  await getButton(page, /^Connect again/).click();
  await readBridgeCode(page);
  await captureScreen(page, 'bridge-connect-again');

  await page.clock.setFixedTime(Date.now() + 11 * 60_000);
  await page.getByText(t('bridge.connect.expired')).waitFor();
  await captureScreen(page, 'bridge-code-expired');
});

test('devices without a working bridge', async ({ stack, user, openPhone, t }) => {
  const home = await user.createHome();
  const page = await openPhone(user);
  const bridgeUrl = `${stack.apiUrl}/homes/${home.id}/bridge`;

  await page.goto(`/homes/${home.id}/devices`);
  await getButton(page, t('bridge.none.action')).waitFor();
  await captureScreen(page, 'devices-no-bridge');

  await getButton(page, t('bridge.none.action')).click();
  await user.callApi('POST', '/bridges/connect', { code: await readBridgeCode(page) });
  await page.getByText(t('bridge.connect.accepted')).waitFor();
  await captureScreen(page, 'bridge-starting');

  await page.route(bridgeUrl, () => {});
  await page.goto(`/homes/${home.id}/devices`);
  await page.getByText(home.name).filter({ visible: true }).first().waitFor();
  await captureScreen(page, 'devices-loading');

  await page.route(bridgeUrl, (route) => route.abort());
  await page.reload();
  await page.getByText(t('bridge.loadFailed')).waitFor();
  await captureScreen(page, 'devices-error');
});
