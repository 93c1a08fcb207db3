import moment, { type Moment } from 'moment-timezone';

import type { PhoneSettings } from '../phoneSettings';
import { createTranslate } from '../createTranslate';
import { getFormattingLocale, getUtcDateFormat } from './intlFormats';

/** An ISO 8601 string with an offset, epoch milliseconds, or a Date. */
export type Instant = string | number | Date;

const dayStyles = {
  short: { day: 'numeric', month: 'short' },
  medium: { weekday: 'short', day: 'numeric', month: 'short' },
  long: { weekday: 'long', day: 'numeric', month: 'long' },
} as const;

type DayStyle = keyof typeof dayStyles;

const DAYS_PER_WEEK = 7;

export function createDateFormatters(settings: PhoneSettings, timeZone: string) {
  const t = createTranslate(settings.language);
  const locale = getFormattingLocale(settings);
  const { hourCycle } = settings;

  // Intl supplies only the words. Zone rules come from moment-timezone, as in all of the app's
  // date arithmetic, because an older phone's own rules may be out of date.
  function formatLocalTime(localTime: Moment, options: Intl.DateTimeFormatOptions) {
    return getUtcDateFormat(locale, options).format(localTime.clone().utc(true).toDate());
  }

  function formatLocalClock(localTime: Moment) {
    return hourCycle === 24
      ? localTime.format('HH:mm')
      : formatLocalTime(localTime, { hour: 'numeric', minute: '2-digit', hourCycle: 'h12' });
  }

  function formatDate(instant: Instant, options: Intl.DateTimeFormatOptions) {
    return formatLocalTime(moment.tz(instant, timeZone), options);
  }

  function formatClockTime(instant: Instant) {
    return formatLocalClock(moment.tz(instant, timeZone));
  }

  /** Formats "HH:mm", where "24:00" is the end of the day. */
  function formatTimeOfDay(timeOfDay: string) {
    return hourCycle === 24 ? timeOfDay : formatLocalClock(moment.utc(timeOfDay, 'HH:mm'));
  }

  /** Formats an axis label for `hour` from 0 to 24. */
  function formatHour(hour: number) {
    return hourCycle === 24
      ? String(hour).padStart(2, '0')
      : formatLocalTime(moment.utc(0).hour(hour), { hour: 'numeric', hourCycle: 'h12' });
  }

  function formatDay(instant: Instant, style: DayStyle = 'medium') {
    return formatDate(instant, dayStyles[style]);
  }

  function formatDateTime(instant: Instant, style: DayStyle = 'medium') {
    return t('common.dayAndTime', {
      day: formatDay(instant, style),
      time: formatClockTime(instant),
    });
  }

  /** Formats `instant` with only as much of its date as tells it apart from `now`. */
  function formatNearbyTime(instant: Instant, now: Instant) {
    const today = moment.tz(now, timeZone).startOf('day');
    const dayDistance = Math.abs(moment.tz(instant, timeZone).startOf('day').diff(today, 'days'));
    // On a Saturday, "Sun 00:00" would read as Sunday night.
    const isComingMidnight = today.clone().add(1, 'day').isSame(instant);
    const time = formatClockTime(instant);
    if (dayDistance === 0 || isComingMidnight) return time;
    if (dayDistance >= DAYS_PER_WEEK)
      return t('common.nearbyTime.withDate', { day: formatDay(instant, 'short'), time });
    const weekday = formatDate(instant, { weekday: 'short' });
    return t('common.nearbyTime.withWeekday', { weekday, time });
  }

  /** `weekday` 0 is Monday. */
  function formatWeekday(weekday: number, style: 'long' | 'short' | 'narrow' = 'long') {
    return formatLocalTime(moment.utc(0).isoWeekday(weekday + 1), { weekday: style });
  }

  return {
    hourCycle,
    formatClockTime,
    formatDate,
    formatDateTime,
    formatDay,
    formatHour,
    formatNearbyTime,
    formatTimeOfDay,
    formatWeekday,
  };
}
