import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { FadingLayer } from '@/components/FadingLayer/FadingLayer';
import {
  PressableSurface,
  type DisabledProps,
} from '@/components/PressableSurface/PressableSurface';
import { useIsRightToLeft } from '@/localization/useLanguage';
import { motionDurations } from '@/styles/motion';
import { playSelectionHaptic } from '@/utils/haptics';

import { styles } from './ToggleSwitch.styles';

interface ToggleSwitchProps extends DisabledProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

const THUMB_TRANSLATION = 20;

export function ToggleSwitch({ label, value, onChange, ...disabledProps }: ToggleSwitchProps) {
  const checkedOffset = useIsRightToLeft() ? -THUMB_TRANSLATION : THUMB_TRANSLATION;
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? checkedOffset : 0, { duration: motionDurations.control }) },
    ],
  }));

  function toggleValue() {
    playSelectionHaptic();
    onChange(!value);
  }

  return (
    <PressableSurface
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={toggleValue}
      style={styles.touchTarget}
      {...disabledProps}
    >
      <View style={styles.track}>
        <FadingLayer visible={value} style={styles.checkedTrack} />
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </PressableSurface>
  );
}
