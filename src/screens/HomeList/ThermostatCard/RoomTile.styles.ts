import { StyleSheet } from 'react-native';

import { layoutSizes } from '@/styles/layoutSizes';

const { gap } = layoutSizes;

export const styles = StyleSheet.create({
  panel: {
    flexGrow: 1,
    gap: 2,
    paddingHorizontal: 13,
    paddingVertical: gap.md,
    borderRadius: 22,
  },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: gap.sm },
  footer: { flexWrap: 'wrap', columnGap: 2, rowGap: 2 },
  label: { flexDirection: 'row', alignItems: 'center', gap: 3, maxWidth: '100%' },
  reading: { fontSize: 34, lineHeight: 40, letterSpacing: -0.8 },
  smallText: { flexShrink: 1, minWidth: 0, fontSize: 12.5, lineHeight: 18 },
  wrappingText: { flexShrink: 1, minWidth: 0 },
});
