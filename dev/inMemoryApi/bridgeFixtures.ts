import type { Boiler, Bridge, ZigbeeDevice } from '@/api/generated';

import { buildThermostat } from './fixtures';

const CONNECTED_AT = '2027-01-04T09:00:00.000Z';

function buildDevice(index: number, fields: Partial<ZigbeeDevice>): ZigbeeDevice {
  return {
    id: `0x${String(index).padStart(16, '0')}`,
    kind: 'valve',
    name: `device ${index}`,
    productName: 'SONOFF TRVZB',
    reachable: true,
    temperatureC: null,
    batteryPercent: null,
    batteryLow: false,
    hasChildLock: false,
    childLocked: null,
    windowOpen: null,
    switchedOn: null,
    ...fields,
  };
}

export const ROOM_VALVE = buildDevice(1, {
  name: 'living/sofa',
  temperatureC: 22.4,
  batteryPercent: 71,
  hasChildLock: true,
  childLocked: false,
});
export const FREE_VALVE = buildDevice(2, { name: 'kitchen/valve' });
export const SENSOR = buildDevice(3, { kind: 'sensor', name: 'shelf', temperatureC: 19.4 });
export const CONTACT = buildDevice(4, { kind: 'contact', name: 'skylight', windowOpen: false });
export const RELAY = buildDevice(5, { kind: 'relay', name: 'cellar', switchedOn: false });

/** By default running for the default thermostat since 11:02 in Rome. */
export function buildBoiler(fields: Partial<Boiler> = {}): Boiler {
  return {
    relayId: RELAY.id,
    running: true,
    following: true,
    since: '2027-01-11T10:02:00.000Z',
    roomSerials: [buildThermostat().serial],
    ...fields,
  };
}

/** By default online, with the default thermostat as a room of `ROOM_VALVE`, and no boiler. */
export function buildBridge(fields: Partial<Bridge> = {}): Bridge {
  const { serial } = buildThermostat();
  return {
    online: true,
    boiler: null,
    connectedAt: CONNECTED_AT,
    lastSeen: CONNECTED_AT,
    zigbeeConnected: true,
    devices: [ROOM_VALVE, FREE_VALVE, SENSOR, CONTACT, RELAY],
    layoutConfirmed: true,
    rooms: [{ serial, valveIds: [ROOM_VALVE.id], sensorId: null, contactIds: [] }],
    boilerRelayId: fields.boiler?.relayId ?? null,
    childLocks: [],
    ...fields,
  };
}
