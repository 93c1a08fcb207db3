import { StyleSheet, type ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { motionDurations } from '@/styles/motion';

interface FadingLayerProps extends Pick<ViewProps, 'style'> {
  visible: boolean;
}

/** A background that fills its parent and fades in and out. */
export function FadingLayer({ visible, style }: FadingLayerProps) {
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: withTiming(visible ? 1 : 0, { duration: motionDurations.control }),
  }));
  return <Animated.View style={[StyleSheet.absoluteFill, style, fadeStyle]} />;
}
