import { useShallow } from 'zustand/react/shallow';

import type { Home, Thermostat } from '@/api/generated';
import { useSnapshotStore } from '@/store/useSnapshotStore';

/** Sorts `rooms` by their index in `roomOrder`. Those that it omits follow, in their own order. */
export function sortRooms(rooms: Thermostat[], roomOrder: string[]): Thermostat[] {
  const indexesById = new Map(roomOrder.map((id, index) => [id, index]));
  const getIndex = ({ id }: Thermostat): number => indexesById.get(id) ?? roomOrder.length;
  return [...rooms].sort((first, second) => getIndex(first) - getIndex(second));
}

export function selectHomeThermostats(
  { homes, thermostats }: { homes: Home[]; thermostats: Thermostat[] },
  homeId: string | undefined,
): Thermostat[] {
  return sortRooms(
    thermostats.filter((thermostat) => thermostat.homeId === homeId),
    homes.find(({ id }) => id === homeId)?.roomOrder ?? [],
  );
}

/** Returns the home's thermostats as the server reported them, without pending values. */
export function useHomeThermostats(homeId: string | undefined): Thermostat[] {
  return useSnapshotStore(useShallow((state) => selectHomeThermostats(state, homeId)));
}
