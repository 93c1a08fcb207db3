import { StyleSheet } from 'react-native';

import { colors } from '@/styles/colors';
import { layoutSizes } from '@/styles/layoutSizes';

const { gap, radius } = layoutSizes;

export const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  cardAction: {
    position: 'absolute',
    start: gap.lg,
    end: gap.lg,
    bottom: gap.lg,
    paddingTop: gap.xs,
  },
  tileAction: {
    position: 'absolute',
    start: gap.md,
    end: gap.md,
    bottom: gap.md,
    paddingTop: gap.xs,
  },
  panel: { gap: gap.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: gap.sm },
  header: { flexWrap: 'wrap', justifyContent: 'space-between' },
  identity: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: gap.sm },
  wrappingText: { flexShrink: 1, minWidth: 0 },
  // The offline dot is hollow, so that colour is not the only difference.
  dot: {
    width: 9,
    height: 9,
    borderRadius: radius.round,
    borderWidth: 1.5,
    borderColor: colors.textMuted,
  },
  onlineDot: { borderColor: colors.success, backgroundColor: colors.success },
  values: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: gap.md },
  inlineReading: { flexDirection: 'row', alignItems: 'baseline', gap: gap.sm },
  setpoint: { flexGrow: 1, flexShrink: 1, flexBasis: 112, alignItems: 'flex-end' },
  footnote: {
    marginTop: gap.xs,
    paddingTop: gap.md,
    borderTopWidth: 1,
    borderTopColor: colors.lightOverlay,
  },
});
