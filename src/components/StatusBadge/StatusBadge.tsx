import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { AppIcon } from '@/components/AppIcon/AppIcon';
import { AppText } from '@/components/AppText/AppText';
import type { ColorName } from '@/styles/colors';

import { styles } from './StatusBadge.styles';

interface StatusBadgeProps {
  label: string;
  icon?: LucideIcon;
  color?: ColorName;
  iconColor?: ColorName;
}

export function StatusBadge({ label, icon, color = 'text', iconColor = color }: StatusBadgeProps) {
  return (
    <View style={styles.badge}>
      {icon && <AppIcon icon={icon} size={14} color={iconColor} />}
      <AppText weight="medium" color={color} maxFontSizeMultiplier={1.4} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}
