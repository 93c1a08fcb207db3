import { useShallow } from 'zustand/react/shallow';

import type { Home, Thermostat } from '@/api/generated';
import { useSnapshotStore } from '@/store/useSnapshotStore';

/** Lists the home's thermostats in its `roomOrder`. Those that it omits follow, oldest first. */
export function selectHomeThermostats(
  { homes, thermostats }: { homes: Home[]; thermostats: Thermostat[] },
  homeId: string | undefined,
): Thermostat[] {
  const roomOrder = homes.find(({ id }) => id === homeId)?.roomOrder ?? [];
  const getIndex = ({ id }: Thermostat): number =>
    roomOrder.includes(id) ? roomOrder.indexOf(id) : roomOrder.length;
  return thermostats
    .filter((thermostat) => thermostat.homeId === homeId)
    .sort((first, second) => getIndex(first) - getIndex(second));
}

/** Returns the home's thermostats as the server reported them, without pending values. */
export function useHomeThermostats(homeId: string | undefined): Thermostat[] {
  return useSnapshotStore(useShallow((state) => selectHomeThermostats(state, homeId)));
}
