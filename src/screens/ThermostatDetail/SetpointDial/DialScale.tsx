import { memo, type ReactElement } from 'react';
import { G, Line } from 'react-native-svg';

import type { SetpointRange } from '@/api/generated';
import { colors } from '@/styles/colors';

import { convertTemperatureToAngle, getArcPoint } from './dialGeometry';
import { DIAL_RADIUS } from './SetpointDial.styles';

const OUTER_RADIUS = DIAL_RADIUS - 14;
const MAJOR_TICK_INTERVAL_C = 5;

export function DialTick({ angle, length }: { angle: number; length: number }): ReactElement {
  const start = getArcPoint(angle, OUTER_RADIUS);
  const end = getArcPoint(angle, OUTER_RADIUS - length);
  return <Line x1={start.x} y1={start.y} x2={end.x} y2={end.y} />;
}

/** One tick for each whole °C of the range. */
export const DialScale = memo(function DialScale(range: SetpointRange): ReactElement {
  const firstC = Math.ceil(range.minC);
  const tickCount = Math.floor(range.maxC) - firstC + 1;

  return (
    <G stroke={colors.text} strokeOpacity={0.4} strokeWidth={1.5} strokeLinecap="round">
      {Array.from({ length: tickCount }, (_, index) => firstC + index).map((temperatureC) => (
        <DialTick
          key={temperatureC}
          angle={convertTemperatureToAngle(temperatureC, range)}
          length={temperatureC % MAJOR_TICK_INTERVAL_C === 0 ? 7 : 3}
        />
      ))}
    </G>
  );
});
