import { StyleSheet } from 'react-native';

import { layoutSizes } from '@/styles/layoutSizes';

export const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: layoutSizes.gap.xs },
  // The minimum is wider than a typical value, so that the columns stay still under a drag.
  item: { flexGrow: 1, minWidth: 78 },
  legend: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  marker: { borderRadius: 2, overflow: 'hidden' },
  label: { flexShrink: 1 },
});
