import type { Bridge, BridgedRoom, ZigbeeDevice } from '@/api/generated';
import { listRoomDevices } from '@/utils/bridgeDevices';

/** Returns the room's unreachable devices, unless the bridge or Zigbee2MQTT is the cause. */
export function listSilentDevices(bridge: Bridge, room: BridgedRoom): ZigbeeDevice[] {
  if (!bridge.online || !bridge.zigbeeConnected) return [];
  return listRoomDevices(bridge, room).filter(({ reachable }) => !reachable);
}
