import { StyleSheet } from 'react-native';

import { layoutSizes } from '@/styles/layoutSizes';

export const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: layoutSizes.gap.md },
  // On the narrowest phones the two panels stack.
  column: { flexGrow: 1, flexBasis: 150 },
  panel: { padding: layoutSizes.gap.lg },
  value: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: layoutSizes.gap.xs,
  },
});
