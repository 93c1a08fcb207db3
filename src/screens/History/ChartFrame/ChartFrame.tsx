import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { AdjustableValue } from '@/components/AdjustableValue/AdjustableValue';
import { useTranslation } from '@/localization/useTranslation';

import { PANEL_PADDING, usePlotWidth, VALUE_AXIS_WIDTH } from '../chartLayout';
import { AxisLabel } from '../ChartPlot/AxisLabel';
import { ChartReadout, type ReadoutItem } from '../ChartReadout/ChartReadout';
import { CURSOR_LABEL_WIDTH, styles } from './ChartFrame.styles';

const ACTIVATION_DISTANCE = 6;
const SCROLL_DISTANCE = 12;
const HOLD_DURATION_MS = 200;

export interface TimeLabel {
  /** In slots from the start of the axis, so 0.5 is the middle of the first slot. */
  position: number;
  text: string;
}

interface ChartFrameProps {
  label: string;
  /** The number of equally wide intervals on the time axis. */
  slotCount: number;
  timeLabels: TimeLabel[];
  selection: { index: number; title: string; items: ReadoutItem[] };
  /** How many slots a screen reader's swipe moves the selection. */
  slotsPerStep?: number;
  onSelect: (index: number) => void;
  action?: ReactNode;
  children: ReactNode;
}

/** Gives its plots a time axis and a cursor, which a tap, a horizontal drag or a swipe moves. */
export function ChartFrame({
  label,
  slotCount,
  timeLabels,
  selection,
  slotsPerStep = 1,
  onSelect,
  action,
  children,
}: ChartFrameProps) {
  const t = useTranslation();
  const plotWidth = usePlotWidth();
  const slotWidth = plotWidth / slotCount;
  const cursorX = (selection.index + 0.5) * slotWidth;
  const cursorLabelX = Math.min(cursorX, plotWidth + (PANEL_PADDING - CURSOR_LABEL_WIDTH) / 2);
  const spokenValues = selection.items.map((item) => t('history.chart.spokenValue', item));

  function selectSlot(index: number): void {
    const clampedIndex = Math.min(Math.max(index, 0), slotCount - 1);
    if (clampedIndex !== selection.index) onSelect(clampedIndex);
  }

  const gesture = createTouchGesture(({ x }) =>
    selectSlot(Math.floor((x - VALUE_AXIS_WIDTH) / slotWidth)),
  );

  return (
    <>
      <ChartReadout items={selection.items} action={action} />
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <AdjustableValue
          label={label}
          stepIndex={selection.index}
          stepCount={slotCount - 1}
          valueText={[selection.title, ...spokenValues].join(t('common.list.separator'))}
          onStep={(direction) => selectSlot(selection.index + direction * slotsPerStep)}
        >
          <View aria-hidden style={styles.frame}>
            <View style={[styles.cursor, translateX(cursorX)]} />
            <View style={[styles.cursorLabelBox, translateX(cursorLabelX)]}>
              <View style={styles.cursorLabel}>
                <AxisLabel color="textOnSelected" weight="medium">
                  {selection.title}
                </AxisLabel>
              </View>
            </View>
            {children}
            {timeLabels.map(({ position, text }) => (
              <AxisLabel
                key={position}
                style={[styles.timeLabel, translateX(position * slotWidth)]}
              >
                {text}
              </AxisLabel>
            ))}
          </View>
        </AdjustableValue>
      </GestureDetector>
    </>
  );
}

function translateX(distance: number) {
  return { transform: [{ translateX: distance }] };
}

/** A vertical drag fails all three gestures, which leaves it to the scroll view. */
function createTouchGesture(onTouch: (event: { x: number }) => void) {
  const pan = Gesture.Pan()
    .withTestId('chart-pan')
    .runOnJS(true)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-SCROLL_DISTANCE, SCROLL_DISTANCE])
    .onUpdate(onTouch);
  const tap = Gesture.Tap().runOnJS(true).maxDistance(SCROLL_DISTANCE).onStart(onTouch);
  const hold = Gesture.LongPress().runOnJS(true).minDuration(HOLD_DURATION_MS).onStart(onTouch);
  return Gesture.Simultaneous(pan, tap, hold);
}
