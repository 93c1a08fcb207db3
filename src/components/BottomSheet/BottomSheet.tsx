import { KeyboardAvoidingView, Platform, Pressable, View } from 'react-native';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { ToastHost } from '@/components/ToastHost/ToastHost';
import { WindowRoot } from '@/components/WindowRoot/WindowRoot';
import { useTranslation } from '@/localization/useTranslation';
import { layoutSizes } from '@/styles/layoutSizes';
import { motionDurations } from '@/styles/motion';

import { styles } from './BottomSheet.styles';
import { SheetPanel, type SheetPanelProps } from './SheetPanel';
import { SheetHostContext, useSheetPresentation } from './sheetStack';

interface BottomSheetProps extends SheetPanelProps {
  visible: boolean;
  /** Called when the closing animation has ended. */
  onClosed?: () => void;
}

export function BottomSheet({ visible, onClosed, ...panelProps }: BottomSheetProps) {
  const t = useTranslation();
  const frame = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const { isShown, nestedHost, reportDismissal } = useSheetPresentation(visible);

  function handleDismissal() {
    reportDismissal();
    if (!visible) onClosed?.();
  }

  // On iOS `onModalHide` precedes the native dismissal. Android has no `onDismiss`.
  const dismissalProps =
    Platform.OS === 'ios' ? { onDismiss: handleDismissal } : { onModalHide: handleDismissal };

  return (
    <Modal
      aria-label={panelProps.title}
      isVisible={isShown}
      animationIn={isMotionReduced ? 'fadeIn' : 'slideInUp'}
      animationOut={isMotionReduced ? 'fadeOut' : 'slideOutDown'}
      animationInTiming={motionDurations.sheet}
      animationOutTiming={motionDurations.sheet}
      customBackdrop={<View style={styles.backdrop} />}
      backdropTransitionOutTiming={motionDurations.sheet}
      deviceHeight={frame.height}
      deviceWidth={frame.width}
      onBackButtonPress={panelProps.onClose}
      statusBarTranslucent
      useNativeDriver
      style={styles.modal}
      {...dismissalProps}
    >
      <SheetHostContext value={nestedHost}>
        <WindowRoot>
          <KeyboardAvoidingView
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
          <ToastHost edge="top" />
        </WindowRoot>
      </SheetHostContext>
    </Modal>
  );
}
