import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect } from 'react';
import { Pressable } from 'react-native';
import Animated, { FadeInDown, FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppIcon } from '@/components/AppIcon/AppIcon';
import { AppText } from '@/components/AppText/AppText';
import { useIsSheetPresented } from '@/components/BottomSheet/sheetStack';
import { PressableSurface } from '@/components/PressableSurface/PressableSurface';
import { dismissToast, useToastStore } from '@/store/useToastStore';
import { layoutSizes } from '@/styles/layoutSizes';

import { useToastClearance } from './ToastClearance';
import { styles } from './ToastHost.styles';

const tones = {
  info: { icon: Info, color: 'accent', timeoutMs: 6000 },
  success: { icon: CircleCheck, color: 'successOnSelected', timeoutMs: 4000 },
  error: { icon: TriangleAlert, color: 'dangerOnSelected', timeoutMs: 12_000 },
} as const;

/** Shows the current toast. It is at the top of an open sheet's window, or else at the app's bottom. */
export function ToastHost({ edge }: { edge: 'top' | 'bottom' }) {
  const toast = useToastStore((state) => state.toast);
  const isCovered = useIsSheetPresented() && edge === 'bottom';
  const insets = useSafeAreaInsets();
  const bottomClearance = useToastClearance();
  const { icon, color, timeoutMs } = tones[toast?.tone ?? 'info'];

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(dismissToast, timeoutMs);
    return () => clearTimeout(timer);
  }, [toast, timeoutMs]);

  if (!toast || isCovered) return null;
  const { message, action } = toast;
  const offset = insets[edge] + layoutSizes.gap.md + (edge === 'bottom' ? bottomClearance : 0);
  return (
    <Animated.View
      key={message}
      entering={edge === 'top' ? FadeInUp : FadeInDown}
      style={[styles.toast, { [edge]: offset }]}
    >
      <Pressable role="alert" onPress={dismissToast} style={styles.notice}>
        <AppIcon icon={icon} color={color} />
        <AppText variant="secondary" color="textOnSelected" style={styles.message}>
          {message}
        </AppText>
      </Pressable>
      {action && (
        <PressableSurface
          onPress={() => {
            dismissToast();
            action.onPress();
          }}
          style={styles.action}
        >
          <AppText variant="secondary" weight="bold" color="textOnSelected">
            {action.label}
          </AppText>
        </PressableSurface>
      )}
    </Animated.View>
  );
}
