import moment from 'moment-timezone';

import type { Action } from '@/api/generated';
import { useTranslation } from '@/localization/useTranslation';
import { getActionName } from '@/utils/actionAppearance';

import { useFormatters } from './useFormatters';
import { useServerTime } from './useServerTime';

/** Returns a function that formats an action's title. It does not subscribe to the rooms. */
export function useActionTitle(timeZone: string): (action: Action) => string {
  const t = useTranslation();
  const format = useFormatters(timeZone);
  const now = useServerTime();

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

  return formatTitle;
}
