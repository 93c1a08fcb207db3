import { StyleSheet } from 'react-native';

import { colors } from '@/styles/colors';
import { layoutSizes } from '@/styles/layoutSizes';
import { fontFamilies } from '@/styles/textStyles';

export const styles = StyleSheet.create({
  field: { gap: 10 },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: layoutSizes.gap.lg,
    borderRadius: layoutSizes.radius.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  frameOnGradient: { borderColor: 'transparent', backgroundColor: colors.darkOverlay },
  focusedFrame: { borderColor: colors.accentOnDark },
  invalidFrame: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: layoutSizes.controlHeight,
    padding: 0,
    color: colors.text,
    fontFamily: fontFamilies.regular,
    fontSize: 16,
    // The frame shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  codeInput: { fontFamily: fontFamilies.medium, fontSize: 20, letterSpacing: 2 },
  disabledInput: { color: colors.textMuted },
  hint: { paddingHorizontal: layoutSizes.gap.xs },
});
