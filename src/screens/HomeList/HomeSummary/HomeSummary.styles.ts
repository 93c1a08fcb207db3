import { StyleSheet } from 'react-native';

import { colors } from '@/styles/colors';
import { layoutSizes } from '@/styles/layoutSizes';

const { gap, radius, touchTarget } = layoutSizes;

export const styles = StyleSheet.create({
  overview: { gap: gap.md },
  panel: { gap: gap.md, paddingHorizontal: gap.sm, paddingTop: gap.lg, paddingBottom: 14 },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: gap.sm,
    paddingHorizontal: 10,
  },
  // With a fixed basis, a long list of rooms wraps beside the button and does not push it below.
  texts: { flexGrow: 1, flexShrink: 1, flexBasis: 140, minHeight: touchTarget, gap: 2 },
  badge: { minHeight: touchTarget, justifyContent: 'center' },
  shortcuts: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', rowGap: gap.sm },
  // The row wraps if the labels do not fit side by side.
  shortcut: { flexGrow: 1, alignItems: 'center', gap: 6, paddingHorizontal: 1 },
  shortcutIcon: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 48,
    height: 48,
    borderRadius: radius.round,
    backgroundColor: colors.lightOverlay,
  },
  narrowShortcutIcon: { width: touchTarget, height: touchTarget },
});
