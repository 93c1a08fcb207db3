import moment, { type Moment } from 'moment-timezone';

export const PERIOD_UNITS = ['day', 'week', 'month', 'year'] as const;

export type PeriodUnit = (typeof PERIOD_UNITS)[number];

/** Dates of the home's time zone as "YYYY-MM-DD", both included. Such strings sort by date. */
export interface HistoryPeriod {
  unit: PeriodUnit;
  startDate: string;
  endDate: string;
}

/** A date names no instant, so it is calculated and formatted in a zone with no offset. */
export const DATE_TIME_ZONE = 'UTC';

export function toDateString(localTime: Moment): string {
  return localTime.format(moment.HTML5_FMT.DATE);
}

export function getPeriod(unit: PeriodUnit, date: string): HistoryPeriod {
  // Weeks start on Monday, as the weekly program does.
  const calendarUnit = unit === 'week' ? 'isoWeek' : unit;
  return {
    unit,
    startDate: toDateString(moment.utc(date).startOf(calendarUnit)),
    endDate: toDateString(moment.utc(date).endOf(calendarUnit)),
  };
}

export function addToDate(date: string, count: number, unit: PeriodUnit): string {
  return toDateString(moment.utc(date).add(count, unit));
}
