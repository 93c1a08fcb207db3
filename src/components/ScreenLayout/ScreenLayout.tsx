import type { ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, RefreshControl, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ToastClearance } from '@/components/ToastHost/ToastClearance';
import { refreshControlColors } from '@/styles/refreshControlColors';

import { styles } from './ScreenLayout.styles';

interface ScreenLayoutProps {
  header?: ReactNode;
  /** Stays at the bottom of the screen, above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
  /** False for content that scrolls itself, which then also sets its own gutter. */
  scrollable?: boolean;
  scrollRef?: Ref<ScrollView>;
  /** True where the tab bar already covers the bottom safe area. */
  isTab?: boolean;
  onRefresh?: () => void;
  refreshing?: boolean;
}

export function ScreenLayout({
  header,
  footer,
  children,
  scrollable = true,
  scrollRef,
  isTab = false,
  onRefresh,
  refreshing = false,
}: ScreenLayoutProps) {
  const insets = useSafeAreaInsets();
  const refreshControl = onRefresh && (
    <RefreshControl refreshing={refreshing} onRefresh={onRefresh} {...refreshControlColors} />
  );
  return (
    <View
      style={[styles.screen, { paddingTop: insets.top, paddingBottom: isTab ? 0 : insets.bottom }]}
    >
      {/* Android is edge to edge, so its window does not shrink for the keyboard either. */}
      <KeyboardAvoidingView behavior="padding" style={styles.body}>
        {header}
        {scrollable ? (
          <ScrollView
            ref={scrollRef}
            contentContainerStyle={styles.content}
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={styles.body}>{children}</View>
        )}
        {footer ? <ToastClearance style={styles.footer}>{footer}</ToastClearance> : null}
      </KeyboardAvoidingView>
    </View>
  );
}
