import { StyleSheet } from 'react-native';

import { colors } from '@/styles/colors';
import { layoutSizes } from '@/styles/layoutSizes';

export const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 10,
    paddingVertical: layoutSizes.gap.xs,
    borderRadius: layoutSizes.radius.round,
    backgroundColor: colors.darkOverlay,
  },
  label: { flexShrink: 1, fontSize: 13, lineHeight: 19 },
});
