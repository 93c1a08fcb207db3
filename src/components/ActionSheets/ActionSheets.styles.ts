import { StyleSheet } from 'react-native';

import { layoutSizes } from '@/styles/layoutSizes';

export const styles = StyleSheet.create({
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: layoutSizes.gap.sm },
  stepper: { paddingVertical: layoutSizes.gap.md },
});
