import type { Thermostat } from '@/api/generated';
import { findRoomAction, listRoomIds } from '@/utils/homeActions';

import { submitHomeCommand } from './submitCommand';

/** Ends the actions in every room that has one of them, those still confirming included. */
export function endActions(homeId: string, rooms: Thermostat[], actionIds: string[]): void {
  const actionRooms = rooms.filter((room) => actionIds.some((id) => findRoomAction(room, id)));
  void submitHomeCommand(
    homeId,
    listRoomIds(actionRooms),
    { kind: 'endAction', payload: { actionIds } },
    { omitsRooms: true },
  );
}

export function endActionInRooms(homeId: string, roomIds: string[], actionId: string): void {
  void submitHomeCommand(homeId, roomIds, {
    kind: 'endAction',
    payload: { actionIds: [actionId] },
  });
}
