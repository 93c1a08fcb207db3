import { LinearGradient } from 'expo-linear-gradient';
import { useState } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { gradientGlows, gradients, type GradientName } from '@/styles/gradients';
import { motionDurations } from '@/styles/motion';

import { styles } from './GradientPanel.styles';

interface GradientPanelProps extends ViewProps {
  gradient: GradientName;
}

const fadeIn = FadeIn.duration(motionDurations.crossFade);

export function GradientPanel({ gradient, style, children, ...viewProps }: GradientPanelProps) {
  const [layers, setLayers] = useState<{ top: GradientName; bottom?: GradientName }>({
    top: gradient,
  });
  if (layers.top !== gradient) setLayers({ top: gradient, bottom: layers.top });

  const panelStyle = StyleSheet.flatten([styles.panel, style]);
  const layerStyle = [StyleSheet.absoluteFill, { borderRadius: panelStyle.borderRadius }];
  return (
    <View style={[{ boxShadow: gradientGlows[gradient] }, panelStyle]} {...viewProps}>
      {layers.bottom && <LinearGradient colors={gradients[layers.bottom]} style={layerStyle} />}
      <Animated.View key={layers.top} entering={layers.bottom && fadeIn} style={layerStyle}>
        <LinearGradient colors={gradients[layers.top]} style={layerStyle} />
      </Animated.View>
      {children}
    </View>
  );
}
