import { render, renderHook, screen } from '@testing-library/react-native';
import { BarChart, LineChart } from 'react-native-chart-kit/v2';
import { Rect } from 'react-native-svg';

import { useChartCanvas, usePlotWidth } from './chartLayout';

const PLOT_HEIGHT = 100;

test.each([
  ['line', LineChart],
  ['bar', BarChart],
] as const)("the margins of the library's %s chart are offset exactly", (type, Chart) => {
  const { style, chartProps } = renderHook(() => useChartCanvas(type, PLOT_HEIGHT)).result.current;
  const width = renderHook(usePlotWidth).result.current;

  render(<Chart {...chartProps} data={[{ x: 0, y: 1 }]} xKey="x" yKey="y" />);

  expect(screen.UNSAFE_getAllByType(Rect).map(({ props }) => props)).toContainEqual(
    expect.objectContaining({
      x: -style.marginLeft,
      y: -style.marginTop,
      width,
      height: PLOT_HEIGHT,
    }),
  );
});
