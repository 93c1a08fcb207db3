import { requestJson } from './requestJson';
import type { ServerStack } from './ServerStack';

interface HouseState {
  name: string;
  boilerOn: boolean;
  rooms: Record<string, { temperatureC: number }>;
  devices: Record<string, { id: string }>;
}

/** A house with Zigbee devices and the real bridge: see docs/zigbee-bridge.md for its controls. */
export class SimulatedHouse {
  private constructor(private readonly url: string) {}

  static async create(stack: ServerStack) {
    const { name } = await requestJson<HouseState>('POST', `${stack.simulatorUrl}/houses`, {});
    return new SimulatedHouse(`${stack.simulatorUrl}/houses/${name}`);
  }

  getState() {
    return requestJson<HouseState>('GET', this.url);
  }

  /** Runs `tepore-bridge connect` with `code`, and starts the bridge. */
  async connectBridge(code: string) {
    await requestJson('POST', `${this.url}/connect`, { code });
  }

  async setControls(controls: {
    speed?: number;
    bridgeRunning?: boolean;
    zigbeeRunning?: boolean;
  }) {
    await requestJson('PATCH', this.url, controls);
  }

  async setRoomTemperature(roomName: string, temperatureC: number) {
    await requestJson('PATCH', `${this.url}/rooms/${roomName}`, { temperatureC });
  }

  async setDeviceControls(deviceName: string, controls: object) {
    await requestJson('PATCH', `${this.url}/devices/${deviceName}`, controls);
  }
}
