import type { Thermostat } from '@/api/generated';
import { applyOverlays } from '@/commands/overlay';
import { usePendingCommandStore } from '@/commands/usePendingCommandStore';
import { useHomeThermostats } from '@/hooks/useHomeThermostats';

/** Returns the home's rooms with their pending values, and whether a request to them is pending. */
export function useDisplayedRooms(homeId: string): { rooms: Thermostat[]; isPending: boolean } {
  const commands = usePendingCommandStore((state) => state.commands);
  const rooms = useHomeThermostats(homeId).map((room) =>
    applyOverlays(
      room,
      commands.filter(({ thermostatId }) => thermostatId === room.id).map(({ overlay }) => overlay),
    ),
  );
  return { rooms, isPending: commands.some(({ home }) => home?.id === homeId) };
}
