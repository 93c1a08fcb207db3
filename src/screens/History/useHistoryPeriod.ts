import moment from 'moment-timezone';
import { useState } from 'react';

import { useServerTime } from '@/hooks/useServerTime';

import { addToDate, getPeriod, toDateString, type PeriodUnit } from './historyPeriod';

/** The shown period. It is anchored to a date, so that changing the unit stays near that date. */
export function useHistoryPeriod(timeZone: string, pairedAt: string) {
  const today = toDateString(moment.tz(useServerTime(), timeZone));
  const pairingDate = toDateString(moment.tz(pairedAt, timeZone));
  const [unit, setUnit] = useState<PeriodUnit>('day');
  // Null follows today past midnight.
  const [anchorDate, setAnchorDate] = useState<string | null>(null);
  const period = getPeriod(unit, anchorDate ?? today);

  function openPeriod(nextUnit: PeriodUnit, date: string): void {
    setUnit(nextUnit);
    if (date >= today) setAnchorDate(null);
    else setAnchorDate(date < pairingDate ? pairingDate : date);
  }

  function stepPeriod(direction: 1 | -1): void {
    openPeriod(unit, addToDate(anchorDate ?? today, direction, unit));
  }

  return { period, today, isCurrent: period.endDate >= today, setUnit, openPeriod, stepPeriod };
}

export type PeriodSelection = ReturnType<typeof useHistoryPeriod>;
