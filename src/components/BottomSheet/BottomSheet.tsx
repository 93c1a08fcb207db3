import { use } from 'react';
import { Platform, View } from 'react-native';

import { ToastHost } from '@/components/ToastHost/ToastHost';
import { WindowRoot } from '@/components/WindowRoot/WindowRoot';

import { styles } from './BottomSheet.styles';
import { SheetLayer } from './SheetLayer';
import type { SheetPanelProps } from './SheetPanel';
import { useSheetPresentation } from './sheetStack';
import { SlidingModal } from './SlidingModal';
import { OpenSheetPickerContext, useDateTimePicker } from './useDateTimePicker';

interface BottomSheetProps extends SheetPanelProps {
  visible: boolean;
  /** Called when the closing animation has ended. */
  onClosed?: () => void;
}

/** A sheet in a native modal. Only a `DateTimeRow`'s picker opens above it; other sheets are siblings. */
export function BottomSheet({ onClosed, ...layerProps }: BottomSheetProps) {
  const { visible, title, onClose } = layerProps;
  const { isShown, reportDismissal } = useSheetPresentation(visible);
  const { picker, isPickerOpen, openPicker, closePicker } = useDateTimePicker();
  if (use(OpenSheetPickerContext))
    throw new Error(`BottomSheet "${title}" is inside another. Render it as a sibling.`);

  function handleDismissal() {
    reportDismissal();
    closePicker();
    if (!visible) onClosed?.();
  }

  // On iOS `onModalHide` precedes the native dismissal. Android has no `onDismiss`.
  const dismissalProps =
    Platform.OS === 'ios' ? { onDismiss: handleDismissal } : { onModalHide: handleDismissal };

  return (
    <SlidingModal
      aria-label={title}
      isVisible={isShown}
      onBackButtonPress={isPickerOpen ? closePicker : onClose}
      statusBarTranslucent
      {...dismissalProps}
    >
      <WindowRoot>
        {/* A stacking context, which keeps the picker's zIndex below the toast. */}
        <View collapsable={false} style={styles.window}>
          <OpenSheetPickerContext value={openPicker}>
            <SheetLayer {...layerProps} covered={isPickerOpen} />
            {picker}
          </OpenSheetPickerContext>
        </View>
        <ToastHost edge="top" />
      </WindowRoot>
    </SlidingModal>
  );
}
