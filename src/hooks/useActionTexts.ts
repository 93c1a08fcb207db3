import type { Action, Home, Thermostat } from '@/api/generated';
import { useTranslation } from '@/localization/useTranslation';
import { findRoomAction, listRoomsWithAction } from '@/utils/homeActions';

import { useActionTitle } from './useActionTitle';
import { useFormatters } from './useFormatters';
import { useHomeThermostats } from './useHomeThermostats';

/** Returns the functions that word an action of `home`. */
export function useActionTexts({ id: homeId, timeZone }: Home) {
  const t = useTranslation();
  const format = useFormatters(timeZone);
  const formatTitle = useActionTitle(timeZone);
  const rooms = useHomeThermostats(homeId);

  function formatSetpoint(action: Action, actionRooms: Thermostat[]): string | null {
    const { id, setpointC, holidayAction } = action;
    if (holidayAction === 'off') return t('actions.noFrostProtection');
    const isShared = actionRooms.every((room) => findRoomAction(room, id)?.setpointC === setpointC);
    if (setpointC === null || !isShared) return null;
    const temperature = format.formatCompactDegrees(setpointC);
    return holidayAction ? t('actions.antifreezeAt', { temperature }) : temperature;
  }

  function formatRooms(actionRooms: Thermostat[]): string {
    const otherRooms = rooms.filter((room) => !actionRooms.includes(room));
    if (actionRooms.length === 1 || actionRooms.length <= otherRooms.length * 2)
      return format.formatRoomNames(actionRooms);
    return otherRooms.length === 0
      ? t('actions.rooms.all')
      : t('actions.rooms.allBut', { names: format.formatRoomNames(otherRooms) });
  }

  /** "Antifreeze 7° · All rooms" */
  function formatDetails(action: Action): string {
    const actionRooms = listRoomsWithAction(rooms, action.id);
    return [formatSetpoint(action, actionRooms), formatRooms(actionRooms)]
      .filter(Boolean)
      .join(' · ');
  }

  return { formatTitle, formatDetails };
}
