import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { useIsRightToLeft } from '@/localization/useLanguage';
import { colors, type ColorName } from '@/styles/colors';
import { layoutSizes } from '@/styles/layoutSizes';

import { styles } from './AppIcon.styles';

interface AppIconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
  /** Mirrors the icon in a right-to-left layout. */
  directional?: boolean;
}

export function AppIcon({
  icon: Icon,
  size = layoutSizes.icon.md,
  color = 'text',
  directional = false,
}: AppIconProps) {
  const isMirrored = useIsRightToLeft() && directional;
  return (
    <View aria-hidden style={isMirrored && styles.mirrored}>
      <Icon size={size} color={colors[color]} strokeWidth={1.9} />
    </View>
  );
}
