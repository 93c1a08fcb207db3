import type { DimensionValue } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { colors } from '@/styles/colors';
import { layoutSizes } from '@/styles/layoutSizes';
import { motionDurations } from '@/styles/motion';

interface SkeletonBlockProps {
  height: number;
  width?: DimensionValue;
  radius?: number;
}

const pulseAnimation = {
  animationName: { to: { opacity: 0.6 } },
  animationDuration: motionDurations.pulse,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;

export function SkeletonBlock({
  height,
  width,
  radius = layoutSizes.radius.row,
}: SkeletonBlockProps) {
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      aria-hidden
      style={[
        { height, width, borderRadius: radius, backgroundColor: colors.surface },
        !isMotionReduced && pulseAnimation,
      ]}
    />
  );
}
