import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import type { Thermostat } from '@/api/generated';
import { applyOverlays } from '@/commands/overlay';
import { listPendingCommands, usePendingCommandStore } from '@/commands/usePendingCommandStore';
import { findThermostat, useSnapshotStore } from '@/store/useSnapshotStore';

export type DisplayedThermostat = Thermostat & { isPending: boolean };

/** Returns the thermostat with the values of its pending commands. */
export function useThermostat(thermostatId: string): DisplayedThermostat | undefined {
  const thermostat = useSnapshotStore((state) => findThermostat(state, thermostatId));
  const overlays = usePendingCommandStore(
    useShallow((state) => listPendingCommands(thermostatId, state).map(({ overlay }) => overlay)),
  );
  return useMemo(
    () => thermostat && { ...applyOverlays(thermostat, overlays), isPending: overlays.length > 0 },
    [thermostat, overlays],
  );
}
