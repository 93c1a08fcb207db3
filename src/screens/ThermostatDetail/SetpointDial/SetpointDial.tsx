import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { AdjustableValue } from '@/components/AdjustableValue/AdjustableValue';
import { AppText } from '@/components/AppText/AppText';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslation } from '@/localization/useTranslation';
import { motionDurations } from '@/styles/motion';
import { fitSetpointToRange } from '@/utils/setpointRange';

import { convertTemperatureToAngle, getArcPoint } from './dialGeometry';
import { DialTrack } from './DialTrack';
import { DIAL_RADIUS, styles } from './SetpointDial.styles';
import { type DialGestureOptions, useDialGesture } from './useDialGesture';

const DRAGGED_KNOB_SCALE = 1.3;

interface SetpointDialProps extends Omit<DialGestureOptions, 'setpointC'> {
  /** Null while the heating is off. */
  setpointC: number | null;
  measuredC: number | null;
  /** The readout in the dial's centre. */
  children: ReactNode;
}

/** Only the knob takes touches, so the rest of the dial scrolls with the screen. */
export function SetpointDial({
  setpointC,
  measuredC,
  children,
  ...options
}: SetpointDialProps): ReactElement {
  const t = useTranslation();
  const format = useFormatters();
  const { range, disabled, isDragging, onChange } = options;
  const isOff = setpointC === null;
  const knobC = setpointC ?? range.minC;
  const { gesture, angle, allowsScroll } = useDialGesture({ ...options, setpointC: knobC });
  const fillOpacity = disabled ? 0.3 : 0.75;

  const knobStyle = useAnimatedStyle(() => {
    const { x, y } = getArcPoint(angle.get(), DIAL_RADIUS);
    const scale = withTiming(isDragging ? DRAGGED_KNOB_SCALE : 1, {
      duration: motionDurations.control,
    });
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  function stepSetpoint(direction: 1 | -1): void {
    const steppedC = fitSetpointToRange(knobC + direction * range.stepC, range);
    if (steppedC !== knobC) onChange(steppedC);
  }

  return (
    <View style={styles.dial}>
      <DialTrack
        range={range}
        setpointAngle={angle}
        measuredAngle={measuredC === null ? null : convertTemperatureToAngle(measuredC, range)}
        fillOpacity={isOff ? 0 : fillOpacity}
      />
      {[range.minC, range.maxC].map((limitC) => (
        <AppText
          key={limitC}
          aria-hidden
          variant="caption"
          align="center"
          maxFontSizeMultiplier={1}
          style={[styles.limitLabel, limitC === range.minC ? styles.minLabel : styles.maxLabel]}
        >
          {format.formatCompactDegrees(limitC)}
        </AppText>
      ))}
      <View style={styles.readout}>{children}</View>
      <GestureDetector gesture={gesture} touchAction={allowsScroll ? 'pan-y' : 'none'}>
        <Animated.View style={[styles.knobTouchArea, knobStyle]}>
          <AdjustableValue
            label={t('detail.hero.dial')}
            stepIndex={Math.round((knobC - range.minC) / range.stepC)}
            stepCount={Math.round((range.maxC - range.minC) / range.stepC)}
            valueText={isOff ? t('common.off') : format.formatDegrees(knobC)}
            disabled={disabled}
            onStep={stepSetpoint}
            style={[styles.knob, disabled && styles.disabledKnob, isOff && styles.hiddenKnob]}
          />
        </Animated.View>
      </GestureDetector>
    </View>
  );
}
