import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { AppIcon } from '@/components/AppIcon/AppIcon';
import { AppText } from '@/components/AppText/AppText';
import {
  PressableSurface,
  type DisabledProps,
} from '@/components/PressableSurface/PressableSurface';

import { styles } from './IconButton.styles';

interface IconButtonProps extends DisabledProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  variant?: 'surface' | 'accent' | 'selected' | 'plain';
  directional?: boolean;
  /** Gives the button the role and state of a switch. */
  checked?: boolean;
  badgeCount?: number;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'surface',
  directional,
  checked,
  badgeCount = 0,
  ...disabledProps
}: IconButtonProps) {
  return (
    <PressableSurface
      role={checked === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={checked}
      onPress={() => onPress()}
      style={[styles.button, styles[variant]]}
      {...disabledProps}
    >
      <AppIcon
        icon={icon}
        size={22}
        color={variant === 'selected' ? 'textOnSelected' : 'text'}
        directional={directional}
      />
      {badgeCount > 0 && (
        <View aria-hidden style={styles.badge}>
          <AppText variant="caption" weight="bold" color="textOnSelected" allowFontScaling={false}>
            {badgeCount}
          </AppText>
        </View>
      )}
    </PressableSurface>
  );
}
