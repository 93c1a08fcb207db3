import { expect } from '@playwright/test';
import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdirSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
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

  private constructor(
    private readonly child: ChildProcess,
    private readonly description: StackDescription,
  ) {
    this.apiUrl = description.apiUrl;
    this.simulatorUrl = description.simulatorUrl;
    this.settings = description.settings;
  }

  /** The processes write their logs to `stateDirectory`. */
  static async start(stateDirectory: string) {
    mkdirSync(stateDirectory, { recursive: true });
    const child = spawn('poetry', ['run', 'python', '-m', 'dev.e2e_stack', stateDirectory], {
      cwd: 'server',
      stdio: ['pipe', 'pipe', 'inherit'],
    });
    for await (const line of createInterface(child.stdout)) {
      return new ServerStack(child, JSON.parse(line));
    }
    throw new Error(`The server stack exited while starting. See the logs in ${stateDirectory}.`);
  }

  async stop() {
    this.child.stdin?.end();
    await once(this.child, 'exit');
  }

  /** Waits for a message to `recipient`, then removes it from the sink and returns it. */
  async takeMail(recipient: string): Promise<Mail> {
    const path = join(this.description.mailDirectory, `${encodeURIComponent(recipient)}.json`);
    await expect.poll(() => existsSync(path), `mail to ${recipient}`).toBe(true);
    const mail = JSON.parse(readFileSync(path, 'utf8'));
    rmSync(path);
    return mail;
  }

  async takeSignInCode(recipient: string): Promise<string> {
    return (await this.takeMail(recipient)).signInCode ?? this.takeSignInCode(recipient);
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
    // A report can still be in the consumer's batch, which is written once a second.
    await new Promise((resolve) => setTimeout(resolve, 2500));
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
