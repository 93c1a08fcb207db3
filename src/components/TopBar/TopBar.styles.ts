import { StyleSheet } from 'react-native';

import { layoutSizes } from '@/styles/layoutSizes';

export const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: layoutSizes.gap.sm,
    minHeight: 64,
    paddingHorizontal: layoutSizes.gutter,
    paddingVertical: 10,
  },
  titles: { flex: 1 },
  trailing: { flexDirection: 'row', gap: 10, minWidth: layoutSizes.touchTarget },
});
