import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppIcon } from '@/components/AppIcon/AppIcon';
import { AppText } from '@/components/AppText/AppText';
import { PressableSurface } from '@/components/PressableSurface/PressableSurface';
import { useConnectionBlock } from '@/hooks/useConnectionBlock';

import { styles } from './HomeSummary.styles';

interface ShortcutButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
}

export function ShortcutButton({ icon, label, onPress }: ShortcutButtonProps): ReactElement {
  const connectionBlock = useConnectionBlock();
  return (
    <PressableSurface
      aria-label={label}
      onPress={() => onPress()}
      style={styles.shortcut}
      {...connectionBlock}
    >
      <View style={styles.shortcutIcon}>
        <AppIcon icon={icon} size={22} />
      </View>
      <AppText variant="caption" weight="medium" align="center" style={styles.shortcutLabel}>
        {label}
      </AppText>
    </PressableSurface>
  );
}
