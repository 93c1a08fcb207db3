import moment from 'moment-timezone';

import type { Holiday, HolidayPayload, Thermostat } from '@/api/generated';

export type HolidayDraft = Required<HolidayPayload>;

export const MIN_ANTIFREEZE_C = 5;
export const MAX_ANTIFREEZE_C = 10;

const DEFAULT_ANTIFREEZE_C = 7;
const DEFAULT_DAY_COUNT = 7;
const DEFAULT_END_HOUR = 18;
const TIME_STEP_MS = 15 * 60_000;

/** Returns the thermostat's holiday unless it has ended or been cancelled. */
export function getOpenHoliday({ holiday }: Thermostat): Holiday | null {
  return holiday?.status === 'scheduled' || holiday?.status === 'active' ? holiday : null;
}

export function createDraft(holiday: Holiday | null, now: number, timeZone: string): HolidayDraft {
  const defaultStart = now - (now % TIME_STEP_MS);
  const defaultEnd = moment
    .tz(now, timeZone)
    .add(DEFAULT_DAY_COUNT, 'days')
    .hour(DEFAULT_END_HOUR)
    .startOf('hour');
  return {
    startAt: moment(holiday?.startAt ?? defaultStart).toISOString(),
    endAt: moment(holiday?.endAt ?? defaultEnd).toISOString(),
    action: holiday?.action ?? 'antifreeze',
    antifreezeC: holiday?.antifreezeC ?? DEFAULT_ANTIFREEZE_C,
  };
}

/** A `start` at or after the end moves the end too, keeping the duration. */
export function moveStart(draft: HolidayDraft, start: Date): HolidayDraft {
  const durationMs = moment(draft.endAt).diff(draft.startAt);
  const endAt = moment(start).isBefore(draft.endAt)
    ? draft.endAt
    : moment(start).add(durationMs).toISOString();
  return { ...draft, startAt: start.toISOString(), endAt };
}

export function findPeriodError(
  { startAt, endAt }: HolidayDraft,
  now: number,
): 'endBeforeStart' | 'endInPast' | null {
  if (Date.parse(endAt) <= Date.parse(startAt)) return 'endBeforeStart';
  return Date.parse(endAt) <= now ? 'endInPast' : null;
}
