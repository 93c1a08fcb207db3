import { StyleSheet } from 'react-native';

import { layoutSizes } from '@/styles/layoutSizes';

export const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: layoutSizes.gap.sm },
  header: { marginBottom: layoutSizes.gap.sm },
  growing: { flex: 1 },
  scale: {
    justifyContent: 'space-between',
    marginTop: -layoutSizes.gap.xs,
    paddingHorizontal: layoutSizes.touchTarget + layoutSizes.gap.sm,
  },
});
