import { StyleSheet } from 'react-native';

import { colors } from '@/styles/colors';
import { layoutSizes } from '@/styles/layoutSizes';

export const styles = StyleSheet.create({
  viewfinder: {
    flexGrow: 1,
    minHeight: 260,
    overflow: 'hidden',
    borderRadius: layoutSizes.radius.card,
    backgroundColor: colors.backdrop,
  },
});
