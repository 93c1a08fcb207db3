import { StyleSheet } from 'react-native';

import { layoutSizes } from '@/styles/layoutSizes';

export const styles = StyleSheet.create({
  link: {
    alignSelf: 'center',
    justifyContent: 'center',
    minHeight: layoutSizes.touchTarget,
    maxWidth: '100%',
    paddingHorizontal: layoutSizes.gap.sm,
  },
});
