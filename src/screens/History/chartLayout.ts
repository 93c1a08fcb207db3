import { useWindowDimensions } from 'react-native';

import { colors } from '@/styles/colors';
import { layoutSizes } from '@/styles/layoutSizes';

export const PANEL_PADDING = layoutSizes.gap.lg;
export const VALUE_AXIS_WIDTH = 38;
export const LABEL_HEIGHT = 22;
export const MAX_CHART_FONT_SCALE = 1.2;

export const seriesColors = {
  measured: colors.text,
  setpoint: colors.accentOnDark,
  temperatureRange: colors.accentOnDark,
  heating: '#FF8A4C',
  offline: colors.textMuted,
} as const;

/** The margins that react-native-chart-kit keeps around a plot with no labels. No prop sets them. */
const chartKitMargins = {
  line: { top: 16, right: 18, bottom: 12, left: 10 },
  bar: { top: 18, right: 14, bottom: 34, left: 10 },
} as const;

export type ChartType = keyof typeof chartKitMargins;

const transparentTheme = { background: 'transparent', plotBackground: 'transparent' };
const unitDomain: [number, number] = [0, 1];
const formatEmptyLabel = () => '';

export function usePlotWidth(): number {
  return useWindowDimensions().width - 2 * (layoutSizes.gutter + PANEL_PADDING) - VALUE_AXIS_WIDTH;
}

/**
 * Returns what makes a chart draw only its series, from 0 to 1, over a whole `ChartPlot`.
 * Axis labels are native text instead, which follows the phone's font size and script shaping.
 */
export function useChartCanvas(type: ChartType, plotHeight: number) {
  const { top, right, bottom, left } = chartKitMargins[type];
  return {
    style: { marginLeft: -left, marginTop: -top },
    chartProps: {
      width: usePlotWidth() + left + right,
      height: plotHeight + top + bottom,
      theme: transparentTheme,
      yDomain: unitDomain,
      formatXLabel: formatEmptyLabel,
      formatYLabel: formatEmptyLabel,
      showHorizontalGridLines: false,
      labelStrategy: 'hide' as const,
      legend: false,
    },
  };
}
