import { expect } from '@playwright/test';
import { existsSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { Client } from 'pg';

import { requestJson } from './requestJson';
import { SimulatedDevice, type DeviceControls } from './SimulatedDevice';

interface StackDescription {
  apiUrl: string;
  simulatorUrl: string;
  mailDirectory: string;
  database: { host: string; port: number; user: string; password: string; database: string };
  /** The environment variables of the server's processes. */
  settings: Record<string, string>;
}

interface Mail {
  subject: string;
  text: string;
  signInCode: string | null;
}

/** The real API, worker, beat and consumer, with an SMTP sink and the device simulator. */
export class ServerStack {
  readonly apiUrl: string;
  readonly simulatorUrl: string;
  readonly settings: Record<string, string>;

  constructor(private readonly description: StackDescription) {
    this.apiUrl = description.apiUrl;
    this.simulatorUrl = description.simulatorUrl;
    this.settings = description.settings;
  }

  /** Waits for a message to `recipient`, then removes it from the sink and returns it. */
  async takeMail(recipient: string, suffix = '.json'): Promise<Mail> {
    const path = join(this.description.mailDirectory, encodeURIComponent(recipient) + suffix);
    await expect
      .poll(() => existsSync(path), { message: `mail to ${recipient}`, intervals: [50] })
      .toBe(true);
    const mail = JSON.parse(readFileSync(path, 'utf8'));
    rmSync(path);
    return mail;
  }

  async takeSignInCode(recipient: string): Promise<string> {
    return String((await this.takeMail(recipient, '.code.json')).signInCode);
  }

  /** Provisions and connects an unpaired thermostat, and waits for its first report. */
  async addDevice(controls: DeviceControls = {}) {
    const devicesUrl = `${this.simulatorUrl}/devices`;
    const { serial, pairingCode } = await requestJson<{ serial: string; pairingCode: string }>(
      'POST',
      devicesUrl,
      controls,
    );
    const findTelemetry = () =>
      this.runSql(
        'SELECT 1 FROM device_telemetry JOIN devices ON id = device_id WHERE serial = $1',
        [serial],
      );
    await expect.poll(findTelemetry, { intervals: [100] }).toHaveLength(1);
    return new SimulatedDevice(`${devicesUrl}/${serial}`, serial, pairingCode);
  }

  /** Disconnects `device` and dates its last report back past the offline threshold. */
  async takeDeviceOffline(device: SimulatedDevice) {
    await device.setControls({ online: false });
    // Its last report may still be unwritten. The consumer writes in order, so a later device's
    // report shows that it is not.
    await this.addDevice();
    await this.runSql(
      `UPDATE device_telemetry SET last_seen = now() - interval '12 minutes'
       FROM devices WHERE id = device_id AND serial = $1`,
      [device.serial],
    );
  }

  async runSql(statement: string, parameters: unknown[] = []) {
    const client = new Client(this.description.database);
    await client.connect();
    try {
      return (await client.query(statement, parameters)).rows;
    } finally {
      await client.end();
    }
  }
}
