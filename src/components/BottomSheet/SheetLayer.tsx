import { KeyboardAvoidingView, Pressable } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTranslation } from '@/localization/useTranslation';
import { layoutSizes } from '@/styles/layoutSizes';

import { styles } from './BottomSheet.styles';
import { SheetPanel, type SheetPanelProps } from './SheetPanel';

interface SheetLayerProps extends SheetPanelProps {
  visible: boolean;
  /** Whether a picker is open above this one. */
  covered?: boolean;
}

/** A sheet's panel, and the area above it that closes it. */
export function SheetLayer({ visible, covered, ...panelProps }: SheetLayerProps) {
  const t = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      aria-hidden={covered}
      behavior="padding"
      onAccessibilityEscape={panelProps.onClose}
      style={[styles.window, !visible && styles.closingWindow]}
    >
      <Pressable
        role="button"
        aria-label={t('common.close')}
        onPress={() => panelProps.onClose()}
        style={[styles.closingArea, { minHeight: insets.top + layoutSizes.gap.xxl }]}
      />
      <SheetPanel {...panelProps} />
    </KeyboardAvoidingView>
  );
}
