import { StyleSheet } from 'react-native';

import { colors } from '@/styles/colors';
import { layoutSizes } from '@/styles/layoutSizes';

export const styles = StyleSheet.create({
  touchTarget: { justifyContent: 'center', height: layoutSizes.touchTarget },
  disabled: { opacity: 0.5 },
  track: {
    position: 'absolute',
    flexDirection: 'row',
    width: '100%',
    height: 6,
    overflow: 'hidden',
    borderRadius: layoutSizes.radius.round,
    backgroundColor: colors.track,
  },
  fill: { borderRadius: layoutSizes.radius.round, backgroundColor: colors.accentOnDark },
});
