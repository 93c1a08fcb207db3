import { StyleSheet } from 'react-native';

import { layoutSizes } from '@/styles/layoutSizes';

export const styles = StyleSheet.create({
  change: { gap: layoutSizes.gap.xs, paddingVertical: layoutSizes.gap.md },
  stripRow: { flexDirection: 'row', alignItems: 'center', gap: layoutSizes.gap.sm, minHeight: 20 },
  stripLabel: { width: '24%' },
});
