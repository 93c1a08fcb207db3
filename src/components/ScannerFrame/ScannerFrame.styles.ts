import { StyleSheet } from 'react-native';

import { colors } from '@/styles/colors';
import { layoutSizes } from '@/styles/layoutSizes';

export const styles = StyleSheet.create({
  frame: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: layoutSizes.radius.card,
    backgroundColor: colors.backdrop,
  },
  centered: { alignItems: 'center', justifyContent: 'center' },
});
