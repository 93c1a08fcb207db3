import moment from 'moment-timezone';

import type { HistoryTotals } from '@/api/generated';
import type { Formatters } from '@/hooks/useFormatters';

import type { TimeLabel } from '../ChartFrame/ChartFrame';
import { addToDate, type PeriodUnit } from '../historyPeriod';
import type { PeriodHistory } from '../historyQueries';

const DAYS_PER_MONTH_LABEL = 7;

/** A day or month of the period. `totals` is undefined where nothing was reported. */
export interface SummaryColumn {
  date: string;
  totals?: HistoryTotals;
}

export function getColumnUnit(periodUnit: PeriodUnit) {
  return periodUnit === 'year' ? 'month' : 'day';
}

export function listSummaryColumns({ period, history }: PeriodHistory): SummaryColumn[] {
  const columnUnit = getColumnUnit(period.unit);
  const length = moment.utc(period.endDate).diff(moment.utc(period.startDate), columnUnit) + 1;
  return Array.from({ length }, (_, index) => {
    const date = addToDate(period.startDate, index, columnUnit);
    return { date, totals: history.summaries.find(({ startDate }) => startDate === date)?.totals };
  });
}

export function listColumnLabels(
  columns: SummaryColumn[],
  periodUnit: PeriodUnit,
  format: Formatters,
): TimeLabel[] {
  return columns.flatMap(({ date }, index) => {
    const position = index + 0.5;
    if (periodUnit === 'week') return { position, text: format.formatWeekday(index, 'narrow') };
    if (periodUnit === 'year')
      return { position, text: format.formatDate(date, { month: 'narrow' }) };
    return index % DAYS_PER_MONTH_LABEL === 0
      ? { position, text: format.formatNumber(index + 1) }
      : [];
  });
}
