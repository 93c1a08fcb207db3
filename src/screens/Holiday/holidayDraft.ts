import moment from 'moment-timezone';

import type { Action, Holiday, HolidayPayload } from '@/api/generated';
import { LIMITS } from '@/api/limits';

export type HolidayDraft = Required<Omit<HolidayPayload, 'actionId'>>;

const DEFAULT_DAY_COUNT = 7;
const DEFAULT_END_HOUR = 18;
const TIME_STEP_MS = 15 * 60_000;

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
    // The server reports antifreezeC raised to the device's minimum, which it may refuse as input.
    antifreezeC:
      holiday && holiday.antifreezeC <= LIMITS.maxAntifreezeC
        ? holiday.antifreezeC
        : LIMITS.defaultAntifreezeC,
  };
}

/** A boost and a pause outrank a holiday, and saving one keeps those that overlap it. */
export function heatsDuringHoliday({ kind, startAt, endAt }: Action, draft: HolidayDraft): boolean {
  return (
    (kind === 'boost' || kind === 'holidayPause') &&
    moment(startAt).isBefore(draft.endAt) &&
    moment(endAt).isAfter(draft.startAt)
  );
}
