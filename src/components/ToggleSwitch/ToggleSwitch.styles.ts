import { StyleSheet } from 'react-native';

import { colors } from '@/styles/colors';
import { layoutSizes } from '@/styles/layoutSizes';

export const styles = StyleSheet.create({
  touchTarget: { justifyContent: 'center', minHeight: layoutSizes.touchTarget },
  track: {
    width: 50,
    padding: 3,
    overflow: 'hidden',
    borderRadius: layoutSizes.radius.round,
    backgroundColor: colors.track,
  },
  checkedTrack: { backgroundColor: colors.accent },
  thumb: {
    width: 24,
    height: 24,
    borderRadius: layoutSizes.radius.round,
    backgroundColor: colors.text,
  },
});
