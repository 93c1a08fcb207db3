import type { BridgedRoom, Thermostat } from '@/api/generated';
import type { LoadedBridge } from '@/components/BridgeLoader/BridgeLoader';
import { useHomeThermostats } from '@/hooks/useHomeThermostats';

export interface RoomWithThermostat {
  room: BridgedRoom;
  thermostat: Thermostat;
}

/** Pairs each room of the bridge with its thermostat, in the order of the snapshot. */
export function useBridgedRooms({ home, bridge }: LoadedBridge): RoomWithThermostat[] {
  return useHomeThermostats(home.id).flatMap((thermostat) => {
    const room = bridge.rooms.find(({ serial }) => serial === thermostat.serial);
    return room ? { room, thermostat } : [];
  });
}
