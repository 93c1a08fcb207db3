import { memo } from 'react';
import { View } from 'react-native';
import { LineChart, type LineChartSeries } from 'react-native-chart-kit/v2';

import { seriesColors, useChartCanvas } from '../chartLayout';
import type { ValueAxis } from '../valueAxis';
import { PLOT_HEIGHT } from './DayChart.styles';
import { buildDayPoints, type DayPoint, type DaySlots } from './daySeries';

function buildShading(yKey: 'heating' | 'offline', fromOpacity: number, toOpacity: number) {
  const areaFill = { fromOpacity, toOpacity };
  return { yKey, color: seriesColors[yKey], strokeOpacity: 0, area: true, areaFill };
}

const series: LineChartSeries<DayPoint>[] = [
  buildShading('offline', 0.14, 0.14),
  buildShading('heating', 0.14, 0.5),
  { yKey: 'setpoint', color: seriesColors.setpoint, strokeWidth: 1.5, strokeDasharray: [3, 4] },
  { yKey: 'measured', color: seriesColors.measured, strokeWidth: 2.25 },
];

/** Memoized, so that moving the cursor does not recalculate the paths. */
export const DayLines = memo(function DayLines(props: { slots: DaySlots; axis: ValueAxis }) {
  const { style, chartProps } = useChartCanvas('line', PLOT_HEIGHT);
  return (
    <View style={style}>
      <LineChart
        {...chartProps}
        data={buildDayPoints(props.slots, props.axis)}
        xKey="x"
        series={series}
        decimation={false}
        showDots={false}
      />
    </View>
  );
});
