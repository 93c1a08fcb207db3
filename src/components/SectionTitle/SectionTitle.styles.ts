import { StyleSheet } from 'react-native';

import { layoutSizes } from '@/styles/layoutSizes';

export const styles = StyleSheet.create({
  large: { marginTop: layoutSizes.gap.xs },
  caption: {
    marginTop: layoutSizes.gap.sm,
    marginBottom: -2,
    paddingHorizontal: layoutSizes.gap.xs,
    textTransform: 'uppercase',
  },
  letterSpaced: { letterSpacing: 0.9 },
});
