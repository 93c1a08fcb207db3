import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

export interface Toast {
  /** A toast with the current toast's id updates that one, instead of closing it. */
  id?: string;
  message: string;
  tone?: 'info' | 'success' | 'error';
  action?: { label: string; onPress: () => void };
  /** Called when the toast is dismissed, times out or is replaced. */
  onClosed?: () => void;
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

/** Replaces the current toast and announces `toast.message` to screen readers. */
export function showToast(toast: Toast): void {
  if (!toast.id || toast.id !== useToastStore.getState().toast?.id) dismissToast();
  useToastStore.setState({ toast });
  AccessibilityInfo.announceForAccessibility(toast.message);
}

export function dismissToast(): void {
  const { toast } = useToastStore.getState();
  useToastStore.setState({ toast: null });
  toast?.onClosed?.();
}
