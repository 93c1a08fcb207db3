import { StyleSheet } from 'react-native';

import { layoutSizes } from '@/styles/layoutSizes';

export const styles = StyleSheet.create({
  panel: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: layoutSizes.gap.md,
    paddingHorizontal: layoutSizes.gap.lg,
    paddingVertical: 14,
    borderRadius: layoutSizes.radius.row,
  },
  // The text takes the spare width, and the action fills a row of its own only after wrapping.
  text: { flexGrow: 1000, flexShrink: 1, flexBasis: 140 },
  actions: { flexGrow: 1, flexDirection: 'row', maxWidth: '100%', gap: layoutSizes.gap.xs },
  action: { flexGrow: 1, flexShrink: 1 },
});
