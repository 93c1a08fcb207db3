import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';

import { AppIcon } from '@/components/AppIcon/AppIcon';
import { AppText } from '@/components/AppText/AppText';
import {
  PressableSurface,
  type DisabledProps,
} from '@/components/PressableSurface/PressableSurface';
import { layoutSizes } from '@/styles/layoutSizes';

import { styles } from './PillButton.styles';

interface PillButtonProps extends DisabledProps {
  label: string;
  onPress: () => void;
  selected?: boolean;
  icon?: LucideIcon;
  /** Defaults to `radio` where `selected` is given, and to `button` otherwise. */
  role?: 'button' | 'radio' | 'checkbox' | 'tab';
  grow?: boolean;
  /** Shows an attention mark, which `accessibilityLabel` should explain. */
  marked?: boolean;
  accessibilityLabel?: string;
}

export function PillButton({
  label,
  onPress,
  selected,
  icon,
  role = selected === undefined ? 'button' : 'radio',
  grow = false,
  marked = false,
  accessibilityLabel = label,
  ...disabledProps
}: PillButtonProps) {
  const color = selected ? 'textOnSelected' : 'text';
  return (
    <PressableSurface
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'radio' || role === 'checkbox' ? selected : undefined}
      aria-selected={role === 'tab' ? selected : undefined}
      onPress={() => onPress()}
      style={[styles.pill, selected && styles.selected, grow && styles.growing]}
      {...disabledProps}
    >
      {icon && <AppIcon icon={icon} size={layoutSizes.icon.sm} color={color} />}
      <AppText
        variant="secondary"
        weight={selected ? 'bold' : 'medium'}
        color={color}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
      {marked && (
        <AppIcon
          icon={CircleAlert}
          size={layoutSizes.icon.sm}
          color={selected ? 'dangerOnSelected' : 'warning'}
        />
      )}
    </PressableSurface>
  );
}
