import ZoomIn from 'lucide-react-native/icons/zoom-in';
import { useMemo, useState } from 'react';

import { IconButton } from '@/components/IconButton/IconButton';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslation } from '@/localization/useTranslation';
import { playSelectionHaptic } from '@/utils/haptics';

import { ChartFrame } from '../ChartFrame/ChartFrame';
import type { ReadoutItem } from '../ChartReadout/ChartReadout';
import { addToDate, DATE_TIME_ZONE } from '../historyPeriod';
import type { PeriodHistory } from '../historyQueries';
import type { PeriodSelection } from '../useHistoryPeriod';
import { useMeasurementFormatters } from '../useMeasurementFormatters';
import { getColumnUnit, listColumnLabels, listSummaryColumns } from './summaryColumns';
import { SummaryPlots } from './SummaryPlots';

const columnTitleFormats = {
  day: { day: 'numeric', month: 'short' },
  month: { month: 'short' },
} as const;

interface SummaryChartProps extends PeriodHistory {
  onOpenPeriod: PeriodSelection['openPeriod'];
}

export function SummaryChart({ period, history, onOpenPeriod }: SummaryChartProps) {
  const t = useTranslation();
  const format = useFormatters(DATE_TIME_ZONE);
  const { formatHeatingTime, formatRange } = useMeasurementFormatters();
  const columns = useMemo(() => listSummaryColumns({ period, history }), [period, history]);
  const [touchedIndex, setTouchedIndex] = useState<number>();

  const index = touchedIndex ?? columns.findLastIndex((column) => column.totals);
  const columnUnit = getColumnUnit(period.unit);
  const date = addToDate(period.startDate, index, columnUnit);
  const title = format.formatDate(date, columnTitleFormats[columnUnit]);
  const totals = columns[index]?.totals;
  const heatingTime = formatHeatingTime(totals?.heatingSeconds);
  const items: ReadoutItem[] = [
    {
      series: 'temperatureRange',
      label: t('history.chart.temperature'),
      value: formatRange(totals),
    },
    { series: 'heating', label: t('history.chart.heating'), value: heatingTime },
  ];

  function selectColumn(columnIndex: number): void {
    playSelectionHaptic();
    setTouchedIndex(columnIndex);
  }

  return (
    <ChartFrame
      label={t('history.chart.summaryLabel')}
      slotCount={columns.length}
      timeLabels={listColumnLabels(columns, period.unit, format)}
      selection={{ index, title, items }}
      onSelect={selectColumn}
      action={
        <IconButton
          variant="plain"
          icon={ZoomIn}
          label={t('history.chart.openPeriod', { period: title })}
          disabled={!totals}
          disabledReason={t('history.emptyTitle')}
          onPress={() => onOpenPeriod(columnUnit, date)}
        />
      }
    >
      <SummaryPlots columns={columns} />
    </ChartFrame>
  );
}
