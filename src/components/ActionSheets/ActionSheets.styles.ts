import { StyleSheet } from 'react-native';

import { layoutSizes } from '@/styles/layoutSizes';

export const styles = StyleSheet.create({
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: layoutSizes.gap.sm },
  rowCell: { flexGrow: 1 },
  // Four to a row.
  gridCell: { flexGrow: 1, flexBasis: '21%' },
  stepper: { paddingVertical: layoutSizes.gap.md },
});
