import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Band } from '@/api/generated';
import { useIsRightToLeft } from '@/localization/useLanguage';
import { layoutSizes } from '@/styles/layoutSizes';
import { MINUTES_PER_DAY } from '@/utils/bandTimes';

import { snapBoundaryMinute } from '../editing/bandEditing';
import {
  type Boundary,
  findBandIndex,
  findNearestBoundary,
  listMovableBoundaries,
} from './timelineGeometry';

const ACTIVATION_DISTANCE = 5;
const SCROLL_DISTANCE = 10;

export interface TimelineGestureOptions {
  bands: Band[];
  disabled?: boolean;
  /** Receives each step during a drag, then null. */
  onPreview: (boundary: Boundary | null) => void;
  onMove: (boundary: Boundary) => void;
  onPressBand: (bandIndex: number) => void;
}

interface TimelineGesture {
  gesture: ComposedGesture;
  draggedBoundary: SharedValue<Boundary | null>;
}

/**
 * One gesture covers the chart and takes the boundary nearest to the touch, because the touch
 * targets of separate handles would overlap. A vertical swipe scrolls the screen.
 */
export function useTimelineGesture(
  options: TimelineGestureOptions,
  width: number,
): TimelineGesture {
  const { bands, disabled, onPreview, onMove, onPressBand } = options;
  const isRightToLeft = useIsRightToLeft();
  const draggedBoundary = useSharedValue<Boundary | null>(null);
  const touchOffsetMinutes = useSharedValue(0);
  const boundaries = listMovableBoundaries(bands, width);
  const toleranceMinutes = (layoutSizes.touchTarget / 2 / width) * MINUTES_PER_DAY;

  const convertXToMinute = (x: number): number => {
    'worklet';
    return ((isRightToLeft ? width - x : x) / width) * MINUTES_PER_DAY;
  };

  const pan = Gesture.Pan()
    .withTestId('timeline-pan')
    .enabled(!disabled)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-SCROLL_DISTANCE, SCROLL_DISTANCE])
    .onBegin(({ x }) => {
      const boundary = findNearestBoundary(boundaries, convertXToMinute(x), toleranceMinutes);
      draggedBoundary.set(boundary);
      if (boundary) touchOffsetMinutes.set(convertXToMinute(x) - boundary.minute);
    })
    .onUpdate(({ x }) => {
      const boundary = draggedBoundary.get();
      if (!boundary) return;
      const minute = snapBoundaryMinute(convertXToMinute(x) - touchOffsetMinutes.get(), boundary);
      if (minute === boundary.minute) return;
      draggedBoundary.set({ ...boundary, minute });
      scheduleOnRN(onPreview, { ...boundary, minute });
    })
    .onFinalize((_event, isReleased) => {
      const boundary = draggedBoundary.get();
      if (isReleased && boundary) scheduleOnRN(onMove, boundary);
      scheduleOnRN(onPreview, null);
      draggedBoundary.set(null);
    });

  const tap = Gesture.Tap()
    .enabled(!disabled)
    .maxDistance(SCROLL_DISTANCE)
    .onStart(({ x }) => scheduleOnRN(onPressBand, findBandIndex(boundaries, convertXToMinute(x))));

  return { gesture: Gesture.Race(pan, tap), draggedBoundary };
}
