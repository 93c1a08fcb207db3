import { memo } from 'react';
import { View } from 'react-native';
import { BarChart } from 'react-native-chart-kit/v2';

import { useFormatters } from '@/hooks/useFormatters';

import { seriesColors, useChartCanvas, usePlotWidth } from '../chartLayout';
import { ChartPlot } from '../ChartPlot/ChartPlot';
import {
  buildDurationAxis,
  buildTemperatureAxis,
  getAxisFraction,
  type ValueAxis,
} from '../valueAxis';
import type { SummaryColumn } from './summaryColumns';

const TEMPERATURE_INTERVAL_COUNT = 3;
// Tells a measured zero, or a steady temperature, from a column with no data.
const MIN_BAR_HEIGHT = 2;
const MAX_BAR_WIDTH_RATIO = 0.8;

const plotShapes = {
  temperatureRange: { height: 60, maxBarWidth: 8 },
  heating: { height: 88, maxBarWidth: 28 },
} as const;

interface RangePlotProps {
  series: keyof typeof plotShapes;
  axis: ValueAxis;
  ranges: { from?: number | null; to?: number | null }[];
}

/** Memoized, so that moving the cursor does not recalculate the bars. */
export const SummaryPlots = memo(function SummaryPlots({ columns }: { columns: SummaryColumn[] }) {
  const format = useFormatters();
  const temperatures = columns.map(({ totals }) => ({ from: totals?.minC, to: totals?.maxC }));
  const valuesC = temperatures.flatMap(({ from, to }) => [from, to]);
  const heatingMinutes = columns.map(({ totals }) => {
    const seconds = totals?.heatingSeconds ?? null;
    return { from: 0, to: seconds === null ? null : seconds / 60 };
  });
  const maxMinutes = Math.max(...heatingMinutes.map(({ to }) => to ?? 0));

  return (
    <>
      <RangePlot
        series="temperatureRange"
        axis={buildTemperatureAxis(valuesC, TEMPERATURE_INTERVAL_COUNT, format)}
        ranges={temperatures}
      />
      <RangePlot
        series="heating"
        axis={buildDurationAxis(maxMinutes, format)}
        ranges={heatingMinutes}
      />
    </>
  );
});

/** Draws each range as a bar stacked on an invisible one. */
function RangePlot({ series, axis, ranges }: RangePlotProps) {
  const { height, maxBarWidth } = plotShapes[series];
  const { style, chartProps } = useChartCanvas('bar', height);
  const columnWidth = usePlotWidth() / ranges.length;
  const data = ranges.map(({ from, to }, index) => {
    const [base, top] = [getAxisFraction(axis, from), getAxisFraction(axis, to)];
    const span =
      base === null || top === null ? null : Math.max(top - base, MIN_BAR_HEIGHT / height);
    return { index, base, span };
  });

  return (
    <ChartPlot labels={axis.labels} height={height}>
      <View style={style}>
        <BarChart
          {...chartProps}
          data={data}
          xKey="index"
          mode="stacked"
          series={[
            { yKey: 'base', color: 'transparent' },
            { yKey: 'span', color: seriesColors[series] },
          ]}
          barRadius={4}
          barWidthRatio={Math.min(maxBarWidth / columnWidth, MAX_BAR_WIDTH_RATIO)}
        />
      </View>
    </ChartPlot>
  );
}
