import type {
  Bridge,
  BridgeSummary,
  RoomDevicesRequest,
  ZigbeeDevice,
  ZigbeeDeviceKind,
} from '@/api/generated';

export function listDevices(bridge: Bridge, kind: ZigbeeDeviceKind): ZigbeeDevice[] {
  return bridge.devices.filter((device) => device.kind === kind);
}

/** A device that has left the Zigbee network reads as unreachable, with its `id` as its name. */
export function getDevice(bridge: Bridge, id: string, kind: ZigbeeDeviceKind): ZigbeeDevice {
  return (
    bridge.devices.find((device) => device.id === id && device.kind === kind) ?? {
      id,
      kind,
      name: id,
      productName: '',
      reachable: false,
      temperatureC: null,
      batteryPercent: null,
      batteryLow: false,
      hasChildLock: false,
      childLocked: null,
      windowOpen: null,
      switchedOn: null,
    }
  );
}

export function listRoomDevices(bridge: Bridge, room: RoomDevicesRequest): ZigbeeDevice[] {
  return [
    ...room.valveIds.map((id) => getDevice(bridge, id, 'valve')),
    ...(room.sensorId === null ? [] : [getDevice(bridge, room.sensorId, 'sensor')]),
    ...room.contactIds.map((id) => getDevice(bridge, id, 'contact')),
  ];
}

/** Returns the valves, sensors and contacts that no room uses. */
export function listUnassignedDevices(bridge: Bridge): ZigbeeDevice[] {
  const assignedDevices = new Set(bridge.rooms.flatMap((room) => listRoomDevices(bridge, room)));
  return bridge.devices.filter((device) => device.kind !== 'relay' && !assignedDevices.has(device));
}

/** One Zigbee address can be listed as several kinds, such as a contact that is also a sensor. */
export function getDeviceKey({ kind, id }: ZigbeeDevice): string {
  return `${kind}:${id}`;
}

export function isBoilerRunning(bridge: BridgeSummary | null | undefined): boolean {
  return bridge?.online === true && bridge.boiler?.running === true;
}
