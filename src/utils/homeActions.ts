import type { Action, Thermostat } from '@/api/generated';

export function findRoomAction({ actions }: Thermostat, actionId?: string): Action | undefined {
  return actions.find(({ id }) => id === actionId);
}

export function listRoomsWithAction(rooms: Thermostat[], actionId?: string): Thermostat[] {
  return rooms.filter((room) => findRoomAction(room, actionId));
}

/** Lists the actions of `rooms`, each id once, by their start. */
export function listHomeActions(rooms: Thermostat[]): Action[] {
  // An offline room may have missed an edit, so an online room's values replace its own.
  const actions = [...rooms]
    .sort((first, second) => Number(first.online) - Number(second.online))
    .flatMap((room) => room.actions);
  const getStartMs = ({ startAt }: Action): number => (startAt ? Date.parse(startAt) : 0);
  return [...new Map(actions.map((action) => [action.id, action])).values()].sort(
    (first, second) => getStartMs(first) - getStartMs(second),
  );
}

export function isInMostRooms(rooms: Thermostat[], { id }: Action): boolean {
  return listRoomsWithAction(rooms, id).length > rooms.length / 2;
}

export function listRoomIds(rooms: Thermostat[]): string[] {
  return rooms.map(({ id }) => id);
}

/** Preselects the rooms of an edited action, or else the room that starts it, or else all. */
export function listPreselectedIds(
  rooms: Thermostat[],
  currentRoom?: Thermostat,
  actionId?: string,
): string[] {
  if (actionId) return listRoomIds(listRoomsWithAction(rooms, actionId));
  return listRoomIds(currentRoom ? [currentRoom] : rooms);
}
