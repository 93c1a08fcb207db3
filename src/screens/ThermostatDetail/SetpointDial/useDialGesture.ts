import { useEffect } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { SetpointRange } from '@/api/generated';
import { motionDurations } from '@/styles/motion';

import {
  convertAngleToSetpoint,
  convertTemperatureToAngle,
  getArcPoint,
  getDragAngle,
} from './dialGeometry';
import { DIAL_RADIUS } from './SetpointDial.styles';

const ACTIVATION_DISTANCE = 6;
const SCROLL_DISTANCE = 10;
const MAX_HORIZONTAL_TRACK_ANGLE = 40;

export interface DialGestureOptions {
  setpointC: number;
  range: SetpointRange;
  disabled: boolean;
  isDragging: boolean;
  /** Receives each step during a drag, then null. */
  onPreview: (setpointC: number | null) => void;
  /** Receives the setpoint at which the knob was released, if it differs from the initial one. */
  onChange: (setpointC: number) => void;
}

interface DialGesture {
  gesture: PanGesture;
  angle: SharedValue<number>;
  allowsScroll: boolean;
}

/** Where the track is horizontal, a vertical swipe that starts on the knob scrolls the screen. */
function createPanGesture(isTrackHorizontal: boolean): PanGesture {
  if (!isTrackHorizontal) {
    return Gesture.Pan().minDistance(ACTIVATION_DISTANCE);
  }
  return Gesture.Pan()
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-SCROLL_DISTANCE, SCROLL_DISTANCE]);
}

/** Moves the knob on the UI thread by the pointer's translation, so a touch alone changes nothing. */
export function useDialGesture(options: DialGestureOptions): DialGesture {
  const { setpointC, range, disabled, isDragging, onPreview, onChange } = options;
  const setpointAngle = convertTemperatureToAngle(setpointC, range);
  const isTrackHorizontal = Math.abs(setpointAngle) <= MAX_HORIZONTAL_TRACK_ANGLE;
  const angle = useSharedValue(setpointAngle);
  const startAngle = useSharedValue(setpointAngle);

  useEffect(() => {
    if (!isDragging) angle.set(withTiming(setpointAngle, { duration: motionDurations.control }));
  }, [angle, isDragging, setpointAngle]);

  const gesture = createPanGesture(isTrackHorizontal)
    .withTestId('setpoint-dial')
    .enabled(!disabled)
    .onStart(() => {
      'worklet';
      startAngle.set(setpointAngle);
      angle.set(setpointAngle);
      scheduleOnRN(onPreview, setpointC);
    })
    .onUpdate(({ translationX, translationY }) => {
      'worklet';
      const start = getArcPoint(startAngle.get(), DIAL_RADIUS);
      const pointer = { x: start.x + translationX, y: start.y + translationY };
      const previousC = convertAngleToSetpoint(angle.get(), range);
      angle.set(getDragAngle(angle.get(), pointer, DIAL_RADIUS));
      const draggedC = convertAngleToSetpoint(angle.get(), range);
      if (draggedC !== previousC) scheduleOnRN(onPreview, draggedC);
    })
    .onEnd((_event, isReleased) => {
      'worklet';
      const draggedC = convertAngleToSetpoint(angle.get(), range);
      const startC = convertAngleToSetpoint(startAngle.get(), range);
      if (isReleased && draggedC !== startC) scheduleOnRN(onChange, draggedC);
      scheduleOnRN(onPreview, null);
    });

  return { gesture, angle, allowsScroll: disabled || isTrackHorizontal };
}
