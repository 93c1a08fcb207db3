import { StyleSheet } from 'react-native';

import { layoutSizes } from '@/styles/layoutSizes';

export const styles = StyleSheet.create({
  panel: { paddingBottom: layoutSizes.gap.xs, borderRadius: layoutSizes.radius.card },
  chart: {
    gap: layoutSizes.gap.md,
    paddingTop: layoutSizes.gap.lg,
    paddingBottom: layoutSizes.gap.md,
  },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: layoutSizes.gap.md,
  },
  dayName: { textTransform: 'capitalize' },
  // The dragged boundary's tooltip moves across the header.
  hiddenHeader: { opacity: 0 },
  bandRow: { flexDirection: 'row', alignItems: 'center', gap: layoutSizes.gap.sm, minHeight: 46 },
  swatch: { width: 12, height: 12, marginEnd: layoutSizes.gap.xs, borderRadius: 4 },
  bandTimes: { flex: 1 },
});
