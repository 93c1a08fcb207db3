import type { Action, Thermostat } from '@/api/generated';
import { isInMostRooms, listHomeActions, listRoomsWithAction } from '@/utils/homeActions';

const FEATURED_KINDS = ['boost', 'holiday', 'setback', 'frostOnly', 'holidayPause'] as const;

export type FeaturedAction = Action & { kind: (typeof FEATURED_KINDS)[number] };

/** Someone who is out concerns the home, however few rooms are turned down. */
function isHomeWide(rooms: Thermostat[], action: Action): boolean {
  if (action.status !== 'running' || action.reason === 'dial') return false;
  if (action.kind === 'setback') return true;
  const unpausedRooms = listRoomsWithAction(rooms, action.id).filter(
    ({ holiday }) => !(holiday?.id === action.id && holiday.paused),
  );
  return unpausedRooms.length > 0 && isInMostRooms(rooms, action);
}

/** Returns the running action that the summary shows. Of several of a kind, the last to end. */
export function findFeaturedAction(rooms: Thermostat[]): FeaturedAction | undefined {
  const getEndMs = ({ endAt }: Action): number => (endAt ? Date.parse(endAt) : 0);
  const actions = listHomeActions(rooms)
    .filter((action) => isHomeWide(rooms, action))
    .sort((first, second) => getEndMs(second) - getEndMs(first));
  return FEATURED_KINDS.flatMap((kind) =>
    actions.filter((action): action is FeaturedAction => action.kind === kind),
  )[0];
}

/** Lists what the summary's button ends: with a setback, all that are running, but a dial's. */
export function listEndedActions(rooms: Thermostat[], featuredAction: Action): Action[] {
  if (featuredAction.kind !== 'setback') return [featuredAction];
  return listHomeActions(rooms).filter(
    (action) => action.kind === 'setback' && isHomeWide(rooms, action),
  );
}

/** Lists the actions that neither the summary nor a single room's tile shows in full. */
export function listOtherActions(rooms: Thermostat[]): Action[] {
  const featuredId = findFeaturedAction(rooms)?.id;
  return listHomeActions(rooms).filter(
    (action) =>
      action.id !== featuredId &&
      !(isRoomAdjustment(action) && listRoomsWithAction(rooms, action.id).length === 1),
  );
}

/** A running boost or turn of a dial, which is over within hours. */
export function isRoomAdjustment({ kind, status, reason }: Action): boolean {
  return status === 'running' && (reason === 'dial' || (kind === 'boost' && reason === null));
}
