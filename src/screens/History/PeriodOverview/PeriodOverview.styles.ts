import { StyleSheet } from 'react-native';

import { layoutSizes } from '@/styles/layoutSizes';

import { PANEL_PADDING } from '../chartLayout';

export const PANEL_HEIGHT = 356;

export const styles = StyleSheet.create({
  panel: {
    minHeight: PANEL_HEIGHT,
    gap: layoutSizes.gap.sm,
    paddingTop: layoutSizes.gap.xs,
    paddingHorizontal: PANEL_PADDING,
  },
  chart: { flexGrow: 1, justifyContent: 'center', gap: layoutSizes.gap.sm },
  stale: { opacity: 0.35, pointerEvents: 'none' },
  skeleton: { gap: layoutSizes.gap.md },
});
