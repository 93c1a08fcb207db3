import Slider from '@react-native-community/slider';
import { I18nManager, Platform, View } from 'react-native';

import { AdjustableValue } from '@/components/AdjustableValue/AdjustableValue';
import type { DisabledProps } from '@/components/PressableSurface/PressableSurface';
import { useIsRightToLeft } from '@/localization/useLanguage';
import { colors } from '@/styles/colors';
import { getDirectionStyle } from '@/styles/getDirectionStyle';
import { playLimitHaptic, playSelectionHaptic } from '@/utils/haptics';

import { styles } from './RangeSlider.styles';

interface RangeSliderProps extends DisabledProps {
  label: string;
  value: number;
  valueText: string;
  min: number;
  max: number;
  step: number;
  /** The value from which the track is filled. */
  origin?: number;
  /** Keeps `max` on the right in a right-to-left language. */
  unmirrored?: boolean;
  onChange: (value: number) => void;
}

const THUMB_SIZE = 28;

export function RangeSlider({
  value,
  min,
  max,
  step,
  origin = min,
  unmirrored = false,
  onChange,
  ...adjustableProps
}: RangeSliderProps) {
  const isMirrored = useIsRightToLeft() && !unmirrored;
  // UISlider follows the phone's language, whatever the `direction` of its parent.
  const isMirroredBySystem = Platform.OS === 'ios' && I18nManager.isRTL;
  const direction = isMirrored ? 'rtl' : 'ltr';
  // The library's JavaScript slider positions its thumb by `writingDirection`, not by `inverted`.
  const directionStyle = { ...getDirectionStyle(direction), writingDirection: direction };
  // The native slider counts whole steps, since its 32-bit floats cannot hold a value such as 0.1.
  const getStepIndex = (stepValue: number) => Math.round((stepValue - min) / step);
  const getStepValue = (index: number) => Math.round((min + index * step) * 1000) / 1000;
  const stepIndex = getStepIndex(value);
  const stepCount = getStepIndex(max);
  const fillStart = Math.min(stepIndex, getStepIndex(origin));
  const fillEnd = Math.max(stepIndex, getStepIndex(origin));

  function moveToIndex(index: number) {
    if (index === stepIndex) return;
    playSelectionHaptic();
    onChange(getStepValue(index));
  }

  function stepValue(direction: 1 | -1) {
    const index = stepIndex + direction;
    if (index < 0 || index > stepCount) return playLimitHaptic();
    moveToIndex(index);
  }

  return (
    <AdjustableValue
      stepIndex={stepIndex}
      stepCount={stepCount}
      onStep={stepValue}
      style={adjustableProps.disabled && styles.disabled}
      {...adjustableProps}
    >
      <View aria-hidden style={[styles.touchTarget, directionStyle]}>
        <View style={styles.track}>
          <View style={{ flexGrow: fillStart }} />
          <View style={[styles.fill, { flexGrow: fillEnd - fillStart }]} />
          <View style={{ flexGrow: stepCount - fillEnd }} />
        </View>
        <Slider
          value={stepIndex}
          maximumValue={stepCount}
          step={1}
          inverted={isMirrored !== isMirroredBySystem}
          // `inverted` does the mirroring, so Android's slider must not also do its own.
          style={getDirectionStyle('ltr')}
          disabled={adjustableProps.disabled}
          tapToSeek
          thumbSize={THUMB_SIZE}
          thumbTintColor={colors.text}
          minimumTrackTintColor="transparent"
          maximumTrackTintColor="transparent"
          onValueChange={(index) => moveToIndex(Math.round(index))}
        />
      </View>
    </AdjustableValue>
  );
}
