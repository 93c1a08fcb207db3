import { LinearGradient } from 'expo-linear-gradient';
import type { LucideIcon } from 'lucide-react-native';
import { useWindowDimensions, View } from 'react-native';

import { AppIcon } from '@/components/AppIcon/AppIcon';
import { gradients, type GradientName } from '@/styles/gradients';

import { styles } from './HaloIcon.styles';

export interface HaloIconProps {
  icon: LucideIcon;
  gradient?: GradientName;
}

const MAX_DIAMETER = 244;
const MAX_WINDOW_HEIGHT_RATIO = 0.28;

export function HaloIcon({ icon, gradient = 'idle' }: HaloIconProps) {
  const diameter = Math.min(MAX_DIAMETER, useWindowDimensions().height * MAX_WINDOW_HEIGHT_RATIO);
  const getCircleStyle = (scale: number) => [
    styles.circle,
    { width: diameter * scale, height: diameter * scale },
  ];
  return (
    <View style={[getCircleStyle(1), styles.outerRing]}>
      <View style={[getCircleStyle(0.79), styles.innerRing]}>
        <LinearGradient colors={gradients[gradient]} style={getCircleStyle(0.61)}>
          <AppIcon icon={icon} size={diameter * 0.27} />
        </LinearGradient>
      </View>
    </View>
  );
}
