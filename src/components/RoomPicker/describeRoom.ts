import type { LucideIcon } from 'lucide-react-native';
import Power from 'lucide-react-native/icons/power';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import type { Thermostat } from '@/api/generated';
import type { Translate } from '@/localization/types';

export interface RoomDescription {
  /** What will happen to the room. */
  text?: string;
  /** Replaces the check mark of a room that cannot be chosen. */
  unavailableIcon?: LucideIcon;
}

export type DescribeRoom = (room: Thermostat) => RoomDescription;

/** Returns null for a room that accepts commands. */
export function describeUnavailableRoom(room: Thermostat, t: Translate): RoomDescription | null {
  if (!room.online) return { text: t('actions.refusals.offline'), unavailableIcon: WifiOff };
  return room.powered ? null : { text: t('actions.refusals.poweredOff'), unavailableIcon: Power };
}

/** Groups the rooms with equal keys, in the order of each group's first room. */
export function groupRooms(
  rooms: Thermostat[],
  getKey: (room: Thermostat) => string | undefined,
): [Thermostat, ...Thermostat[]][] {
  const groups = new Map<string | undefined, [Thermostat, ...Thermostat[]]>();
  for (const room of rooms) {
    const group = groups.get(getKey(room));
    if (group) group.push(room);
    else groups.set(getKey(room), [room]);
  }
  return [...groups.values()];
}
