import { StyleSheet } from 'react-native';

import { colors } from '@/styles/colors';
import { layoutSizes } from '@/styles/layoutSizes';

export const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    alignSelf: 'center',
    justifyContent: 'center',
    borderRadius: layoutSizes.radius.round,
  },
  outerRing: { backgroundColor: `${colors.accent}12` },
  innerRing: { backgroundColor: `${colors.accent}24` },
});
