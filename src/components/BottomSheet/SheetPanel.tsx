import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { AppText } from '@/components/AppText/AppText';

import { styles } from './BottomSheet.styles';

export interface SheetPanelProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
  footer?: ReactNode;
  /** False for content that scrolls itself. */
  scrollable?: boolean;
  children?: ReactNode;
}

const CLOSING_DRAG_DISTANCE = 90;
const CLOSING_DRAG_VELOCITY = 900;

export function SheetPanel({
  title,
  subtitle,
  onClose,
  footer,
  scrollable = true,
  children,
}: SheetPanelProps) {
  const insets = useSafeAreaInsets();
  const dragOffset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragOffset.get() }] }));
  const dragGesture = Gesture.Pan()
    .onUpdate(({ translationY }) => dragOffset.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }) => {
      if (translationY > CLOSING_DRAG_DISTANCE || velocityY > CLOSING_DRAG_VELOCITY) {
        scheduleOnRN(onClose);
      }
      dragOffset.set(withTiming(0));
    });

  return (
    <Animated.View style={[styles.panel, { paddingBottom: insets.bottom }, dragStyle]}>
      <GestureDetector gesture={dragGesture}>
        <View style={styles.header}>
          <View style={styles.handle} />
          <AppText role="heading" variant="section" maxFontSizeMultiplier={1.4}>
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="secondary" color="textMuted" maxFontSizeMultiplier={1.4}>
              {subtitle}
            </AppText>
          ) : null}
        </View>
      </GestureDetector>
      {scrollable ? (
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.content, styles.shrinking]}>{children}</View>
      )}
      {footer ? <View style={[styles.content, styles.footer]}>{footer}</View> : null}
    </Animated.View>
  );
}
