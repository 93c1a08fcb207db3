import moment from 'moment-timezone';
import { useState } from 'react';

import type { Action } from '@/api/generated';
import { LIMITS } from '@/api/limits';
import { DateTimeRow } from '@/components/DateTimeRow/DateTimeRow';
import { SwitchRow } from '@/components/SwitchRow/SwitchRow';
import { useFormatters } from '@/hooks/useFormatters';
import { useServerTime } from '@/hooks/useServerTime';
import { useTranslation } from '@/localization/useTranslation';
import { findPeriodError, moveStart } from '@/utils/periods';

export interface Interval {
  /** Null is now, or the stored start of a running action. */
  startAt: string | null;
  endAt: string;
}

export function getStoredInterval(action: Action | undefined): Interval | undefined {
  if (!action?.endAt) return undefined;
  return { startAt: action.status === 'running' ? null : action.startAt, endAt: action.endAt };
}

/** Holds an override's interval, and returns the rows that edit it. */
export function useIntervalForm(initialInterval: Interval, timeZone: string, action?: Action) {
  const t = useTranslation();
  const format = useFormatters(timeZone);
  const now = useServerTime();
  const [interval, setIntervalValue] = useState(initialInterval);
  const isRunning = action?.status === 'running';
  const startAt =
    interval.startAt ?? (isRunning ? action.startAt : null) ?? moment(now).toISOString();
  const period = { startAt, endAt: interval.endAt };
  const pickerProps = { mode: 'datetime', timeZone, minimumDate: new Date(now) } as const;

  function findError(): string | null {
    const periodError = findPeriodError(period, now);
    if (periodError) return t(`holiday.${periodError}`);
    const isTooLong = moment.utc(period.endAt).diff(startAt, 'days', true) > LIMITS.maxOverrideDays;
    return isTooLong ? t('actions.fields.tooLong', { days: LIMITS.maxOverrideDays }) : null;
  }

  const setStart = (start: Date): void => setIntervalValue(moveStart(period, start, timeZone));
  const setEnd = (endAt: string): void => setIntervalValue({ ...interval, endAt });

  function setStartsNow(startsNow: boolean): void {
    if (startsNow) setIntervalValue({ ...interval, startAt: null });
    else setStart(moment.tz(now, timeZone).add(1, 'hour').startOf('hour').toDate());
  }

  const startRows = [
    !isRunning && (
      <SwitchRow
        key="startsNow"
        label={t('actions.fields.startsNow')}
        value={interval.startAt === null}
        onChange={setStartsNow}
      />
    ),
    interval.startAt !== null && (
      <DateTimeRow
        key="startAt"
        label={t('actions.fields.from')}
        value={new Date(interval.startAt)}
        maximumDate={moment.utc(now).add(LIMITS.maxOverrideLeadDays, 'days').toDate()}
        onChange={setStart}
        {...pickerProps}
      />
    ),
  ];
  const endRow = (
    <DateTimeRow
      label={t('actions.fields.until')}
      value={new Date(interval.endAt)}
      onChange={(end) => setEnd(end.toISOString())}
      {...pickerProps}
    />
  );

  const endText = format.formatNearbyTime(interval.endAt, now);
  return { interval, period, error: findError(), endText, setEnd, startRows, endRow };
}
