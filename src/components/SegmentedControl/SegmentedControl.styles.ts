import { StyleSheet } from 'react-native';

import { colors } from '@/styles/colors';
import { layoutSizes } from '@/styles/layoutSizes';

export const styles = StyleSheet.create({
  group: {
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: layoutSizes.radius.field,
    borderWidth: 2,
    borderColor: colors.accent,
  },
  disabledGroup: { borderColor: colors.border },
  segment: {
    flex: 1,
    justifyContent: 'center',
    minHeight: layoutSizes.touchTarget,
    padding: layoutSizes.gap.xs,
  },
  selection: { backgroundColor: colors.accent },
  label: { fontSize: 15, lineHeight: 20 },
});
