import { StyleSheet } from 'react-native';

import { layoutSizes } from '@/styles/layoutSizes';

export const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: layoutSizes.gap.md, minHeight: 48 },
  name: { minWidth: 92, textTransform: 'capitalize' },
  strip: { flex: 1, flexDirection: 'row', gap: 2, height: 16 },
  segment: { flexBasis: 0, minWidth: 2, borderRadius: 5 },
});
