import { StyleSheet } from 'react-native';

import { layoutSizes } from '@/styles/layoutSizes';

export const styles = StyleSheet.create({
  instructions: { flexDirection: 'row', alignItems: 'center', gap: layoutSizes.gap.lg },
  instructionText: { flex: 1, gap: layoutSizes.gap.xs },
  codeInput: { minHeight: 68, fontSize: 30, letterSpacing: 10, textAlign: 'center' },
  countdown: { paddingVertical: layoutSizes.gap.md },
});
