import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { styles } from './PressableSurface.styles';

export interface DisabledProps {
  disabled?: boolean;
  /** Read by screen readers while the control is disabled. */
  disabledReason?: string;
}

interface PressableSurfaceProps extends Omit<PressableProps, 'disabled' | 'style'>, DisabledProps {
  style?: StyleProp<ViewStyle>;
}

/** The base of every tappable control: one pressed look and one disabled look. */
export function PressableSurface({
  disabled = false,
  disabledReason,
  accessibilityHint,
  style,
  ...pressableProps
}: PressableSurfaceProps) {
  const isDimmed = disabled && !pressableProps['aria-busy'];
  return (
    <Pressable
      role="button"
      disabled={disabled}
      accessibilityHint={disabled ? disabledReason : accessibilityHint}
      style={({ pressed }) => [style, pressed && styles.pressed, isDimmed && styles.disabled]}
      {...pressableProps}
    />
  );
}
