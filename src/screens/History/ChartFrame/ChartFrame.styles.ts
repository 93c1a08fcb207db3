import { StyleSheet } from 'react-native';

import { colors } from '@/styles/colors';
import { getDirectionStyle } from '@/styles/getDirectionStyle';
import { layoutSizes } from '@/styles/layoutSizes';

import { LABEL_HEIGHT, VALUE_AXIS_WIDTH } from '../chartLayout';

export const CURSOR_LABEL_WIDTH = 76;
const MAX_CURSOR_LABEL_WIDTH = 112;
const TIME_LABEL_WIDTH = 64;

function centerOnAxisStart(width: number) {
  return { position: 'absolute', left: VALUE_AXIS_WIDTH - width / 2, width } as const;
}

export const styles = StyleSheet.create({
  // Time runs from left to right in every language, as it does in Arabic and Hebrew graphs.
  frame: {
    ...getDirectionStyle('ltr'),
    gap: 2 * layoutSizes.gap.lg,
    paddingTop: LABEL_HEIGHT + layoutSizes.gap.sm,
    paddingBottom: LABEL_HEIGHT,
    pointerEvents: 'none',
  },
  cursor: {
    ...centerOnAxisStart(1),
    top: LABEL_HEIGHT,
    bottom: LABEL_HEIGHT,
    backgroundColor: colors.outline,
  },
  cursorLabelBox: { ...centerOnAxisStart(MAX_CURSOR_LABEL_WIDTH), top: 0, alignItems: 'center' },
  cursorLabel: {
    minWidth: CURSOR_LABEL_WIDTH,
    paddingHorizontal: layoutSizes.gap.xs,
    height: LABEL_HEIGHT,
    justifyContent: 'center',
    borderRadius: layoutSizes.radius.round,
    backgroundColor: colors.selectedFill,
  },
  timeLabel: { ...centerOnAxisStart(TIME_LABEL_WIDTH), bottom: 0 },
});
