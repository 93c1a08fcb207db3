import moment from 'moment-timezone';

import type { Action, Home, Thermostat } from '@/api/generated';
import { useTranslation } from '@/localization/useTranslation';
import { getActionName } from '@/utils/actionAppearance';
import { findRoomAction, listRoomsWithAction } from '@/utils/homeActions';

import { useFormatters } from './useFormatters';
import { useHomeThermostats } from './useHomeThermostats';
import { useServerTime } from './useServerTime';

/** Returns the functions that word an action of `home`. */
export function useActionTexts({ id: homeId, timeZone }: Home) {
  const t = useTranslation();
  const format = useFormatters(timeZone);
  const now = useServerTime();
  const rooms = useHomeThermostats(homeId);

  function formatRelativeDay(instant: string): string {
    const today = moment.tz(now, timeZone);
    if (today.isSame(instant, 'day')) return t('common.today');
    if (today.add(1, 'day').isSame(instant, 'day')) return t('common.tomorrow');
    return format.formatDay(instant);
  }

  /** "Out until 23:00", "Holiday, 26 Jan to 2 Feb" */
  function formatTitle(action: Action): string {
    const { kind, status, startAt, endAt, weekday } = action;
    const name = t(`actions.names.${getActionName(action)}`);
    if (startAt === null || endAt === null) return name;
    if (weekday !== null) {
      const day = formatRelativeDay(startAt);
      return t('actions.runsAs', { day, weekday: format.formatWeekday(weekday) });
    }
    const formatInstant = (instant: string): string =>
      kind === 'holiday' && !moment.tz(now, timeZone).isSame(instant, 'day')
        ? format.formatDay(instant, 'short')
        : format.formatNearbyTime(instant, now);
    const end = formatInstant(endAt);
    return status === 'running'
      ? t('actions.until', { name, end })
      : t('actions.between', { name, start: formatInstant(startAt), end });
  }

  function formatSetpoint(action: Action, actionRooms: Thermostat[]): string | null {
    const { id, setpointC, holidayAction } = action;
    if (holidayAction === 'off') return t('actions.noFrostProtection');
    const isShared = actionRooms.every((room) => findRoomAction(room, id)?.setpointC === setpointC);
    if (setpointC === null || !isShared) return null;
    const temperature = format.formatCompactDegrees(setpointC);
    return holidayAction ? t('actions.antifreezeAt', { temperature }) : temperature;
  }

  function formatRooms(actionRooms: Thermostat[]): string {
    const formatNames = (items: Thermostat[]): string =>
      format.formatList(items.map(({ name }) => name));
    const otherRooms = rooms.filter((room) => !actionRooms.includes(room));
    if (actionRooms.length === 1 || actionRooms.length <= otherRooms.length * 2)
      return formatNames(actionRooms);
    return otherRooms.length === 0
      ? t('actions.rooms.all')
      : t('actions.rooms.allBut', { names: formatNames(otherRooms) });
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
