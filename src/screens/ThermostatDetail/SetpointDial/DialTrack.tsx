import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { type SharedValue, useAnimatedProps } from 'react-native-reanimated';
import Svg, { G, Path } from 'react-native-svg';

import type { SetpointRange } from '@/api/generated';
import { colors } from '@/styles/colors';

import { buildTrackPath, getArcLength, MAX_ANGLE } from './dialGeometry';
import { DialScale, DialTick } from './DialScale';
import { DIAL_RADIUS, DIAL_SIZE, TRACK_WIDTH } from './SetpointDial.styles';

const AnimatedPath = Animated.createAnimatedComponent(Path);

const VIEW_BOX = [-DIAL_SIZE / 2, -DIAL_SIZE / 2, DIAL_SIZE, DIAL_SIZE].join(' ');
const TRACK_PATH = buildTrackPath(DIAL_RADIUS);
const TRACK_LENGTH = getArcLength(MAX_ANGLE, DIAL_RADIUS);

interface DialTrackProps {
  range: SetpointRange;
  setpointAngle: SharedValue<number>;
  measuredAngle: number | null;
  fillOpacity: number;
}

export function DialTrack({
  range,
  setpointAngle,
  measuredAngle,
  fillOpacity,
}: DialTrackProps): ReactElement {
  const fillProps = useAnimatedProps(() => ({
    strokeDashoffset: TRACK_LENGTH - getArcLength(setpointAngle.get(), DIAL_RADIUS),
  }));

  return (
    <Svg
      aria-hidden
      width={DIAL_SIZE}
      height={DIAL_SIZE}
      viewBox={VIEW_BOX}
      style={StyleSheet.absoluteFill}
    >
      <G fill="none" strokeWidth={TRACK_WIDTH} strokeLinecap="round">
        <Path d={TRACK_PATH} stroke={colors.darkOverlay} />
        <AnimatedPath
          d={TRACK_PATH}
          stroke={colors.text}
          strokeOpacity={fillOpacity}
          strokeDasharray={[TRACK_LENGTH, 2 * TRACK_LENGTH]}
          animatedProps={fillProps}
        />
      </G>
      <DialScale {...range} />
      {measuredAngle !== null && (
        <G stroke={colors.text} strokeWidth={4} strokeLinecap="round">
          <DialTick angle={measuredAngle} length={12} />
        </G>
      )}
    </Svg>
  );
}
