import moment from 'moment-timezone';

export interface Period {
  startAt: string;
  endAt: string;
}

/** A `start` that reaches the end moves it by whole days, keeping its clock time in `timeZone`. */
export function moveStart<T extends Period>(period: T, start: Date, timeZone: string): T {
  const end = moment.tz(period.endAt, timeZone);
  if (end.isAfter(period.startAt) && end.isSameOrBefore(start)) {
    const dayCount = moment.tz(start, timeZone).diff(period.startAt, 'days', true);
    end.add(Math.ceil(dayCount), 'days');
  }
  return { ...period, startAt: start.toISOString(), endAt: end.toISOString() };
}

export function findPeriodError(
  { startAt, endAt }: Period,
  now: number,
): 'endBeforeStart' | 'endInPast' | null {
  if (Date.parse(endAt) <= Date.parse(startAt)) return 'endBeforeStart';
  return Date.parse(endAt) <= now ? 'endInPast' : null;
}
