import { useMemo, useState } from 'react';
import { View } from 'react-native';

import type { History } from '@/api/generated';
import { AppText } from '@/components/AppText/AppText';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslation } from '@/localization/useTranslation';

import { ChartFrame } from '../ChartFrame/ChartFrame';
import { usePlotWidth } from '../chartLayout';
import { ChartPlot } from '../ChartPlot/ChartPlot';
import type { ReadoutItem } from '../ChartReadout/ChartReadout';
import type { PeriodHistory } from '../historyQueries';
import { useMeasurementFormatters } from '../useMeasurementFormatters';
import { buildTemperatureAxis, getAxisFraction } from '../valueAxis';
import { PLOT_HEIGHT, styles } from './DayChart.styles';
import { DayLines } from './DayLines';
import {
  findRepeatedSlotZone,
  getSlotStart,
  listDaySlots,
  listHourMarks,
  type DaySample,
} from './daySeries';
import { OverrideMarkers } from './OverrideMarkers';

const AXIS_INTERVAL_COUNT = 4;
const SLOTS_PER_HALF_HOUR = 6;

interface DayChartProps extends PeriodHistory {
  thermostatId: string;
  timeZone: string;
}

export function DayChart({ thermostatId, period, history, timeZone }: DayChartProps) {
  const t = useTranslation();
  const format = useFormatters(timeZone);
  const plotWidth = usePlotWidth();
  const { slots, axis, timeLabels } = useDayLayout(history, timeZone);
  const [touchedIndex, setTouchedIndex] = useState<number>();
  const index = touchedIndex ?? slots.findLastIndex(Boolean);
  const items = useReadoutItems(slots[index], history.totals.heatingSeconds !== null);
  const clockTime = format.formatClockTime(getSlotStart(history, index));
  const zone = findRepeatedSlotZone(history, index, timeZone);
  const dotFraction = getAxisFraction(axis, slots[index]?.measuredC);
  const dotX = ((index + 0.5) / slots.length) * plotWidth;

  return (
    <>
      <ChartFrame
        label={t('history.chart.dayLabel')}
        slotCount={slots.length}
        slotsPerStep={SLOTS_PER_HALF_HOUR}
        timeLabels={timeLabels}
        selection={{ index, title: zone ? `${clockTime} ${zone}` : clockTime, items }}
        onSelect={setTouchedIndex}
      >
        <View>
          <ChartPlot labels={axis.labels} height={PLOT_HEIGHT}>
            <DayLines slots={slots} axis={axis} />
            {dotFraction !== null && (
              <View style={[styles.dot, { left: dotX, top: (1 - dotFraction) * PLOT_HEIGHT }]} />
            )}
          </ChartPlot>
          <OverrideMarkers thermostatId={thermostatId} period={period} history={history} />
        </View>
      </ChartFrame>
      {history.segments.length > 1 && (
        <AppText variant="caption" color="textMuted" align="center">
          {t('history.chart.offlineNote')}
        </AppText>
      )}
    </>
  );
}

function useDayLayout(history: History, timeZone: string) {
  const format = useFormatters(timeZone);
  return useMemo(() => {
    const slots = listDaySlots(history);
    const valuesC = slots.flatMap((sample) => [sample?.measuredC, sample?.setpointC]);
    const timeLabels = listHourMarks(history, timeZone).map(({ slotIndex, hour }) => ({
      position: slotIndex,
      text:
        format.hourCycle === 24
          ? format.formatClockTime(getSlotStart(history, slotIndex))
          : format.formatHour(hour),
    }));
    return { slots, timeLabels, axis: buildTemperatureAxis(valuesC, AXIS_INTERVAL_COUNT, format) };
  }, [history, timeZone, format]);
}

function useReadoutItems(sample: DaySample | undefined, reportsHeating: boolean): ReadoutItem[] {
  const t = useTranslation();
  const { formatReading, formatHeatingTime } = useMeasurementFormatters();
  const setpoint = sample?.setpointC === null ? t('common.off') : formatReading(sample?.setpointC);
  const measured = formatReading(sample?.measuredC);
  const heating = formatHeatingTime(reportsHeating ? sample?.heatingSeconds : null);
  return [
    { series: 'measured', label: t('history.chart.measured'), value: measured },
    { series: 'setpoint', label: t('history.chart.target'), value: setpoint },
    { series: 'heating', label: t('history.chart.heating'), value: heating },
  ];
}
