import { View, type AccessibilityActionEvent, type ViewProps } from 'react-native';

import type { DisabledProps } from '@/components/PressableSurface/PressableSurface';

interface AdjustableValueProps extends ViewProps, DisabledProps {
  label: string;
  /** The position among the steps, from 0 to `stepCount`. Native code accepts only integers. */
  stepIndex: number;
  stepCount: number;
  valueText: string;
  onStep: (direction: 1 | -1) => void;
}

const stepActions = [{ name: 'increment' }, { name: 'decrement' }];

/** Presents its children to screen readers as one value that a swipe up or down changes. */
export function AdjustableValue({
  label,
  stepIndex,
  stepCount,
  valueText,
  onStep,
  disabled = false,
  disabledReason,
  ...viewProps
}: AdjustableValueProps) {
  function handleAction({ nativeEvent }: AccessibilityActionEvent) {
    if (!disabled) onStep(nativeEvent.actionName === 'increment' ? 1 : -1);
  }

  return (
    <View
      accessible
      // `role="slider"` does not give the adjustable trait on iOS.
      accessibilityRole="adjustable"
      aria-label={label}
      aria-disabled={disabled}
      aria-valuemin={0}
      aria-valuemax={stepCount}
      aria-valuenow={stepIndex}
      aria-valuetext={valueText}
      accessibilityHint={disabled ? disabledReason : undefined}
      accessibilityActions={stepActions}
      onAccessibilityAction={handleAction}
      {...viewProps}
    />
  );
}
