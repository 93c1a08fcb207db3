import { StyleSheet } from 'react-native';

import { layoutSizes } from '@/styles/layoutSizes';

export const styles = StyleSheet.create({
  summary: { gap: layoutSizes.gap.sm },
  summaryHeader: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  note: { paddingHorizontal: layoutSizes.gap.xs },
});
