import { useShallow } from 'zustand/react/shallow';

import type { Thermostat } from '@/api/generated';
import { useSnapshotStore } from '@/store/useSnapshotStore';

/** Returns the home's thermostats as the server reported them, without pending values. */
export function useHomeThermostats(homeId: string | undefined): Thermostat[] {
  return useSnapshotStore(
    useShallow(({ thermostats }) =>
      thermostats.filter((thermostat) => thermostat.homeId === homeId),
    ),
  );
}
