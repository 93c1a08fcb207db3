import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import Modal, { type ModalProps } from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { motionDurations } from '@/styles/motion';

import { styles } from './BottomSheet.styles';

export function SlidingModal({ children, ...modalProps }: PropsWithChildren<Partial<ModalProps>>) {
  const frame = useSafeAreaFrame();
  const isMotionReduced = useReducedMotion();
  return (
    <Modal
      animationIn={isMotionReduced ? 'fadeIn' : 'slideInUp'}
      animationOut={isMotionReduced ? 'fadeOut' : 'slideOutDown'}
      animationInTiming={motionDurations.sheet}
      animationOutTiming={motionDurations.sheet}
      customBackdrop={<View style={styles.backdrop} />}
      backdropTransitionOutTiming={motionDurations.sheet}
      deviceHeight={frame.height}
      deviceWidth={frame.width}
      useNativeDriver
      style={styles.modal}
      {...modalProps}
    >
      {children}
    </Modal>
  );
}
