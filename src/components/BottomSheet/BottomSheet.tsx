import { createContext, use, useLayoutEffect, useState } from 'react';
import { Platform, View } from 'react-native';

import { ToastHost } from '@/components/ToastHost/ToastHost';
import { WindowRoot } from '@/components/WindowRoot/WindowRoot';

import { styles } from './BottomSheet.styles';
import { SheetLayer } from './SheetLayer';
import type { SheetPanelProps } from './SheetPanel';
import { useSheetPresentation } from './sheetStack';
import { SlidingModal } from './SlidingModal';

interface BottomSheetProps extends SheetPanelProps {
  visible: boolean;
  /** Called when the closing animation has ended. */
  onClosed?: () => void;
}

const SetNestedSheetContext = createContext<((props: BottomSheetProps) => void) | null>(null);

/**
 * A sheet inside another one is drawn in that one's native modal. On iOS, React Native dismisses an
 * unmounted modal through the modal's own view controller. If that is presenting a second modal,
 * UIKit dismisses only the second, and the first stays on screen and blocks every touch.
 */
export function BottomSheet(props: BottomSheetProps) {
  const setNestedSheet = use(SetNestedSheetContext);

  useLayoutEffect(() => {
    if (!setNestedSheet || !props.visible) return;
    setNestedSheet(props);
    return () => setNestedSheet({ ...props, visible: false });
  }, [props, setNestedSheet]);

  return setNestedSheet ? null : <NativeModalSheet {...props} />;
}

function NativeModalSheet({ onClosed, ...layerProps }: BottomSheetProps) {
  const { visible, title, onClose } = layerProps;
  const { isShown, reportDismissal } = useSheetPresentation(visible);
  const [nestedSheet, setNestedSheet] = useState<BottomSheetProps | null>(null);

  function handleDismissal() {
    reportDismissal();
    if (!visible) onClosed?.();
  }

  // On iOS `onModalHide` precedes the native dismissal. Android has no `onDismiss`.
  const dismissalProps =
    Platform.OS === 'ios' ? { onDismiss: handleDismissal } : { onModalHide: handleDismissal };

  return (
    <SlidingModal
      aria-label={title}
      isVisible={isShown}
      onBackButtonPress={nestedSheet?.visible ? nestedSheet.onClose : onClose}
      statusBarTranslucent
      {...dismissalProps}
    >
      <WindowRoot>
        {/* A stacking context, which keeps the nested sheet's zIndex below the toast. */}
        <View collapsable={false} style={styles.window}>
          <SetNestedSheetContext value={setNestedSheet}>
            <SheetLayer {...layerProps} covered={nestedSheet?.visible} />
          </SetNestedSheetContext>
          {nestedSheet && <NestedSheet key={nestedSheet.title} {...nestedSheet} />}
        </View>
        <ToastHost edge="top" />
      </WindowRoot>
    </SlidingModal>
  );
}

function NestedSheet({ onClosed, ...layerProps }: BottomSheetProps) {
  return (
    <SlidingModal
      role="dialog"
      aria-label={layerProps.title}
      coverScreen={false}
      isVisible={layerProps.visible}
      onModalHide={onClosed}
    >
      <SheetLayer {...layerProps} />
    </SlidingModal>
  );
}
