import ChartLine from 'lucide-react-native/icons/chart-line';

import { useTranslation } from '@/localization/useTranslation';

import { DayChart } from '../DayChart/DayChart';
import type { PeriodHistory } from '../historyQueries';
import { InlineMessage } from '../InlineMessage/InlineMessage';
import { SummaryChart } from '../SummaryChart/SummaryChart';
import type { PeriodSelection } from '../useHistoryPeriod';

interface PeriodChartProps extends PeriodHistory {
  thermostatId: string;
  timeZone: string;
  onOpenPeriod: PeriodSelection['openPeriod'];
}

export function PeriodChart({ period, history, onOpenPeriod, ...dayProps }: PeriodChartProps) {
  const t = useTranslation();
  // A new key resets the touched position.
  const key = `${period.unit}:${period.startDate}`;

  if (period.unit === 'day' && history.segments.length > 0) {
    return <DayChart key={key} period={period} history={history} {...dayProps} />;
  }
  const hasTotals = history.summaries.length > 0;
  if (hasTotals && period.unit !== 'day') {
    return <SummaryChart key={key} period={period} history={history} onOpenPeriod={onOpenPeriod} />;
  }
  const reason = hasTotals ? 'detailExpired' : 'empty';
  return (
    <InlineMessage
      icon={ChartLine}
      title={t(`history.${reason}Title`)}
      message={t(`history.${reason}Message`)}
    />
  );
}
