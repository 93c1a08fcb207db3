import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator } from 'react-native';

import { AppIcon } from '@/components/AppIcon/AppIcon';
import { AppText } from '@/components/AppText/AppText';
import {
  PressableSurface,
  type DisabledProps,
} from '@/components/PressableSurface/PressableSurface';
import { colors } from '@/styles/colors';

import { styles } from './ActionButton.styles';

const variants = {
  primary: { style: styles.primary, color: 'text' },
  light: { style: styles.light, color: 'textOnSelected' },
  outline: { style: styles.outline, color: 'text' },
  danger: { style: styles.danger, color: 'textOnSelected' },
  text: { style: styles.textOnly, color: 'textMuted' },
  dangerText: { style: styles.textOnly, color: 'danger' },
} as const;

interface ActionButtonProps extends DisabledProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof variants;
  compact?: boolean;
  icon?: LucideIcon;
  loading?: boolean;
  accessibilityLabel?: string;
}

export function ActionButton({
  label,
  onPress,
  variant = 'primary',
  compact = false,
  icon,
  loading = false,
  accessibilityLabel = label,
  disabled,
  disabledReason,
}: ActionButtonProps) {
  const { style, color } = variants[variant];
  return (
    <PressableSurface
      aria-label={accessibilityLabel}
      aria-busy={loading}
      disabled={disabled || loading}
      disabledReason={disabledReason}
      onPress={() => onPress()}
      style={[styles.button, style, compact && styles.compact]}
    >
      {loading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !loading && <AppIcon icon={icon} color={color} />}
      <AppText
        variant={compact ? 'secondary' : 'body'}
        weight="bold"
        color={color}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </PressableSurface>
  );
}
