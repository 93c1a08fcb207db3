import { requestJson } from './requestJson';

export interface DeviceControls {
  dropAcks?: boolean;
  ackDelaySeconds?: number;
  online?: boolean;
  rawTemperatureC?: number;
  holdTemperature?: boolean;
  windowOpen?: boolean;
  sensorFailure?: 'disconnected' | 'notANumber' | 'silent' | 'stuck' | null;
  batteryPercent?: number | null;
  skipSeconds?: number;
}

interface DeviceState {
  setpointC: number | null;
  mode: string;
  heatingActive: boolean;
  rawTemperatureC: number;
  configVersion: number;
}

/** One thermostat of the device simulator, operated through its control API. */
export class SimulatedDevice {
  constructor(
    private readonly url: string,
    readonly serial: string,
    readonly pairingCode: string,
  ) {}

  getState() {
    return requestJson<DeviceState>('GET', this.url);
  }

  setControls(controls: DeviceControls) {
    return requestJson<DeviceState>('PATCH', this.url, controls);
  }

  turnDial(setpointC: number) {
    return requestJson<DeviceState>('POST', `${this.url}/dial`, { setpointC });
  }
}
