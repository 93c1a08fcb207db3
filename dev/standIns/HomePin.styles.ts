import { StyleSheet } from 'react-native';

import { colors } from '@/styles/colors';
import { layoutSizes } from '@/styles/layoutSizes';

export const styles = StyleSheet.create({
  pin: {
    width: layoutSizes.touchTarget,
    height: layoutSizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: layoutSizes.radius.round,
    backgroundColor: colors.selectedFill,
  },
});
