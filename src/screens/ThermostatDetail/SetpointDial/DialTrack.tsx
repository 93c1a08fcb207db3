import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { type SharedValue, useAnimatedProps } from 'react-native-reanimated';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { colors } from '@/styles/colors';

import { buildTrackPath, getArcLength, getArcPoint, MAX_ANGLE } from './dialGeometry';
import { DIAL_RADIUS, DIAL_SIZE, TRACK_WIDTH } from './SetpointDial.styles';

const AnimatedPath = Animated.createAnimatedComponent(Path);

const VIEW_BOX = [-DIAL_SIZE / 2, -DIAL_SIZE / 2, DIAL_SIZE, DIAL_SIZE].join(' ');
const TRACK_PATH = buildTrackPath(DIAL_RADIUS);
const TRACK_LENGTH = getArcLength(MAX_ANGLE, DIAL_RADIUS);
const MARKER_DISTANCE = DIAL_RADIUS - 21;

interface DialTrackProps {
  setpointAngle: SharedValue<number>;
  measuredAngle: number | null;
  fillOpacity: number;
}

export function DialTrack({
  setpointAngle,
  measuredAngle,
  fillOpacity,
}: DialTrackProps): ReactElement {
  const fillProps = useAnimatedProps(() => ({
    strokeDashoffset: TRACK_LENGTH - getArcLength(setpointAngle.get(), DIAL_RADIUS),
  }));
  const marker = measuredAngle === null ? null : getArcPoint(measuredAngle, MARKER_DISTANCE);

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
      {marker && <Circle cx={marker.x} cy={marker.y} r={3.5} fill={colors.text} />}
    </Svg>
  );
}
