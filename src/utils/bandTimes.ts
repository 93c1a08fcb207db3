import moment from 'moment';

import type { Band } from '@/api/generated';

export const MINUTES_PER_HOUR = 60;
export const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;
const END_OF_DAY = '24:00';

/** Converts a band's "HH:MM" start to minutes since midnight. */
export function parseTimeOfDay(start: string): number {
  return moment.duration(start).asMinutes();
}

/** Converts minutes since midnight to "HH:MM", in ASCII digits whatever the app's language. */
export function serializeTimeOfDay(minuteOfDay: number): string {
  if (minuteOfDay === MINUTES_PER_DAY) return END_OF_DAY;
  return moment.utc(0).add(minuteOfDay, 'minutes').locale('en').format('HH:mm');
}

/** Returns the minute of the day at which the band at `bandIndex` starts; midnight past the last. */
export function getBoundaryMinute(bands: Band[], bandIndex: number): number {
  const band = bands[bandIndex];
  return band ? parseTimeOfDay(band.start) : MINUTES_PER_DAY;
}

export function getBandDurationMinutes(bands: Band[], bandIndex: number): number {
  return getBoundaryMinute(bands, bandIndex + 1) - getBoundaryMinute(bands, bandIndex);
}

export function getBandEnd(bands: Band[], bandIndex: number): string {
  return bands[bandIndex + 1]?.start ?? END_OF_DAY;
}
