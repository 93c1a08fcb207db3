import type { ServerStack } from './ServerStack';
import type { SimulatedDevice } from './SimulatedDevice';

/** Stores a report with a fault and no readings, which the simulator cannot send. */
export async function simulateDeviceFault(stack: ServerStack, device: SimulatedDevice) {
  await stack.takeDeviceOffline(device);
  await stack.runSql(
    `UPDATE device_telemetry
     SET last_seen = now(), measured_raw_c = NULL, heating_active = NULL, fault = 'unreachable'
     FROM devices WHERE id = device_id AND serial = $1`,
    [device.serial],
  );
}
