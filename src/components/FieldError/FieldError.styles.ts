import { StyleSheet } from 'react-native';

import { layoutSizes } from '@/styles/layoutSizes';

export const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: layoutSizes.gap.sm },
  message: { flex: 1 },
});
