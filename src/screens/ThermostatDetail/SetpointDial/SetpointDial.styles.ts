import { StyleSheet } from 'react-native';

import { colors } from '@/styles/colors';
import { layoutSizes } from '@/styles/layoutSizes';

import { getArcPoint, MAX_ANGLE } from './dialGeometry';

export const DIAL_RADIUS = 112;
export const TRACK_WIDTH = 12;
const KNOB_SIZE = 28;
const KNOB_TOUCH_SIZE = 56;
export const DIAL_SIZE = 2 * DIAL_RADIUS + KNOB_TOUCH_SIZE;
const TOUCH_MARGIN = (KNOB_TOUCH_SIZE - KNOB_SIZE) / 2;
const TRACK_END = getArcPoint(MAX_ANGLE, DIAL_RADIUS);
const GAP_HEIGHT = DIAL_RADIUS - TRACK_END.y;
const LIMIT_LABEL_Y = TRACK_END.y + 16;
const LIMIT_LABEL_X = TRACK_END.x - 26;

export const styles = StyleSheet.create({
  // The square centres the knob and contains its touch area. The margins trim it to the arc.
  dial: {
    width: DIAL_SIZE,
    height: DIAL_SIZE,
    marginTop: -TOUCH_MARGIN - layoutSizes.gap.sm,
    marginBottom: -layoutSizes.gap.xs - GAP_HEIGHT,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
  readout: { maxWidth: 2 * (DIAL_RADIUS - 2 * TRACK_WIDTH), marginBottom: layoutSizes.gap.sm },
  // Transforms are not mirrored in a right-to-left layout, and neither is the dial.
  limitLabel: { position: 'absolute' },
  minLabel: { transform: [{ translateX: -LIMIT_LABEL_X }, { translateY: LIMIT_LABEL_Y }] },
  maxLabel: { transform: [{ translateX: LIMIT_LABEL_X }, { translateY: LIMIT_LABEL_Y }] },
  knobTouchArea: {
    position: 'absolute',
    width: KNOB_TOUCH_SIZE,
    height: KNOB_TOUCH_SIZE,
    borderRadius: layoutSizes.radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  knob: {
    width: KNOB_SIZE,
    height: KNOB_SIZE,
    borderRadius: layoutSizes.radius.round,
    backgroundColor: colors.text,
    boxShadow: '0 2px 8px rgba(0, 0, 0, 0.3)',
  },
  disabledKnob: { width: TRACK_WIDTH, height: TRACK_WIDTH },
  hiddenKnob: { opacity: 0 },
});
