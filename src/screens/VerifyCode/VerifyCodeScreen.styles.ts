import { StyleSheet } from 'react-native';

import { layoutSizes } from '@/styles/layoutSizes';

export const styles = StyleSheet.create({
  instructions: { flexDirection: 'row', alignItems: 'center', gap: layoutSizes.gap.lg },
  instructionText: { flex: 1, gap: layoutSizes.gap.xs },
  countdown: { paddingVertical: layoutSizes.gap.md },
});
