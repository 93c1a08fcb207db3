import { StyleSheet } from 'react-native';

import { layoutSizes } from '@/styles/layoutSizes';
import { textStyles } from '@/styles/textStyles';

export const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: layoutSizes.gap.md },
  // On the narrowest phones the two panels stack.
  column: { flexGrow: 1, flexBasis: 150 },
  panel: { padding: layoutSizes.gap.lg },
  unit: { fontSize: textStyles.secondary.fontSize, letterSpacing: 0 },
});
