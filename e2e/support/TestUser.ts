import { expect } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import type { Account, Command, Home, HomeCommandResult, Thermostat } from '@/api/generated';

import { requestJson } from './requestJson';
import type { ServerStack } from './ServerStack';
import type { DeviceControls, SimulatedDevice } from './SimulatedDevice';
import { TEST_TIME_ZONE } from './timeZones';

const DEFAULT_CONTROLS = { rawTemperatureC: 19.4, holdTemperature: true };
const SEVEN_ROOM_NAMES = [
  'Living',
  'Kitchen',
  'Bedroom',
  'Bathroom',
  'Study',
  'Guest room',
  'Hallway',
];

export function createEmail(name = 'user') {
  return `${name}.${randomUUID().slice(0, 5)}@example.com`;
}

export async function createSession(stack: ServerStack, email: string) {
  await requestJson('POST', `${stack.apiUrl}/auth/request-code`, { email });
  return requestJson<{ token: string; sessionId: string; account: Account }>(
    'POST',
    `${stack.apiUrl}/auth/verify`,
    { email, code: await stack.takeSignInCode(email) },
  );
}

/** An account that arranges a test's data through the API. */
export class TestUser {
  private constructor(
    private readonly stack: ServerStack,
    readonly token: string,
    readonly id: string,
    readonly email: string,
  ) {}

  static async create(stack: ServerStack, email = createEmail()) {
    const { token, account } = await createSession(stack, email);
    return new TestUser(stack, token, account.id, email);
  }

  callApi<Reply = unknown>(method: string, path: string, body?: unknown) {
    const headers = { Authorization: `Bearer ${this.token}` };
    return requestJson<Reply>(method, this.stack.apiUrl + path, body, headers);
  }

  createHome({ name = 'City flat', timeZone = TEST_TIME_ZONE } = {}) {
    return this.callApi<Home>('POST', '/homes', { name, timeZone });
  }

  /** Pairs a new simulated device, whose room stays at 19.4 °C unless `controls` differ. */
  async pairThermostat(home: Home, name = 'Living', controls: DeviceControls = {}) {
    const device = await this.stack.addDevice({ ...DEFAULT_CONTROLS, ...controls });
    return this.claimDevice(home, name, device);
  }

  /** Pairs a device for each of `names`, in that order, in about the time that one takes. */
  async pairThermostats(home: Home, names = SEVEN_ROOM_NAMES) {
    const devices = await Promise.all(names.map(() => this.stack.addDevice(DEFAULT_CONTROLS)));
    const rooms = [];
    for (const [index, name] of names.entries()) {
      rooms.push(await this.claimDevice(home, name, devices[index]));
    }
    return rooms;
  }

  private async claimDevice(home: Home, name: string, device: SimulatedDevice) {
    const thermostat = await this.callApi<Thermostat>('POST', '/thermostats/claim', {
      code: device.pairingCode,
      name,
      homeId: home.id,
    });
    return { thermostat, device };
  }

  /** Sends a command and waits until the device has acknowledged it. */
  async runCommand(thermostat: Thermostat, kind: Command['kind'], payload: object = {}) {
    const id = randomUUID();
    const path = `/thermostats/${thermostat.id}`;
    await (kind === 'program'
      ? this.callApi('PUT', `${path}/program`, { id, ...payload })
      : this.callApi('POST', `${path}/commands`, { id, kind, payload }));
    await this.waitForAck(thermostat.id, id);
  }

  /** Sends one command for the named rooms, or for all, and waits until each has acknowledged it. */
  async runHomeCommand(
    home: Home,
    kind: Command['kind'],
    payload: object = {},
    thermostatIds?: string[],
  ) {
    const id = randomUUID();
    const { results } = await this.callApi<HomeCommandResult>(
      'POST',
      `/homes/${home.id}/commands`,
      { id, kind, payload, thermostatIds },
    );
    await Promise.all(
      results
        .filter(({ command }) => command)
        .map(({ thermostatId }) => this.waitForAck(thermostatId, id)),
    );
  }

  private async waitForAck(thermostatId: string, commandId: string) {
    const path = `/thermostats/${thermostatId}/commands/${commandId}`;
    const getStatus = async () =>
      (await this.callApi<{ command: Command }>('GET', path)).command.status;
    await expect.poll(getStatus).toBe('acked');
  }

  async addMember(home: Home, member: TestUser) {
    const invite = await this.callApi<{ id: string }>('POST', `/homes/${home.id}/invites`, {
      email: member.email,
    });
    await member.callApi('POST', `/invites/${invite.id}/accept`);
  }
}
