import { StyleSheet } from 'react-native';

import { colors } from '@/styles/colors';
import { layoutSizes } from '@/styles/layoutSizes';

export const styles = StyleSheet.create({
  modal: { margin: 0 },
  window: { flex: 1 },
  // A second tap on a closing sheet must not repeat its action.
  closingWindow: { pointerEvents: 'none' },
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  closingArea: { flexGrow: 1, outlineStyle: 'solid', outlineWidth: 0 },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: layoutSizes.radius.sheet,
    borderTopRightRadius: layoutSizes.radius.sheet,
    backgroundColor: colors.sheet,
  },
  header: {
    gap: layoutSizes.gap.xs,
    paddingHorizontal: layoutSizes.gutter,
    paddingVertical: layoutSizes.gap.md,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 5,
    marginBottom: 10,
    borderRadius: layoutSizes.radius.round,
    backgroundColor: colors.outline,
  },
  content: {
    gap: layoutSizes.gap.md,
    paddingHorizontal: layoutSizes.gutter,
    paddingBottom: layoutSizes.gap.lg,
  },
  shrinking: { flexShrink: 1 },
  footer: { gap: layoutSizes.gap.sm },
});
