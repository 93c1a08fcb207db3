import { StyleSheet } from 'react-native';

import { colors } from '@/styles/colors';
import { layoutSizes } from '@/styles/layoutSizes';

import { HANDLE_SIZE, MAX_BAR_HEIGHT } from './timelineGeometry';

const TOOLTIP_WIDTH = 96;
const TOOLTIP_CLEARANCE = 32;

export const styles = StyleSheet.create({
  chart: { flexDirection: 'row', height: MAX_BAR_HEIGHT + HANDLE_SIZE, paddingBottom: HANDLE_SIZE },
  column: { flexBasis: 0, minWidth: 0, justifyContent: 'flex-end' },
  bar: { alignItems: 'center', marginHorizontal: 1, paddingTop: 6, borderRadius: 8 },
  // The margins cancel the width, so a boundary takes no space from the bands beside it.
  boundary: {
    zIndex: 1,
    width: TOOLTIP_WIDTH,
    marginHorizontal: -TOOLTIP_WIDTH / 2,
    marginTop: -TOOLTIP_CLEARANCE,
    marginBottom: -HANDLE_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'flex-end',
    pointerEvents: 'none',
  },
  handle: {
    width: HANDLE_SIZE,
    height: HANDLE_SIZE,
    borderRadius: layoutSizes.radius.round,
    backgroundColor: colors.selectedFill,
    boxShadow: `0 0 0 2px ${colors.surface}`,
  },
  tooltip: {
    paddingHorizontal: layoutSizes.gap.sm,
    paddingVertical: 2,
    borderRadius: layoutSizes.radius.round,
    backgroundColor: colors.selectedFill,
  },
  guideLine: { flex: 1, width: 2, backgroundColor: colors.selectedFill },
  axis: { flexDirection: 'row' },
  // The widths add up so that the three inner labels are centred at 25, 50 and 75 percent.
  startLabel: { width: '16%', alignItems: 'flex-start' },
  quarterLabel: { width: '18%', alignItems: 'center' },
  middleLabel: { width: '32%', alignItems: 'center' },
  endLabel: { width: '16%', alignItems: 'flex-end' },
});
