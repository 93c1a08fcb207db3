import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { AppIcon } from '@/components/AppIcon/AppIcon';
import { AppText } from '@/components/AppText/AppText';
import { PressableSurface } from '@/components/PressableSurface/PressableSurface';
import { useConnectionBlock } from '@/hooks/useConnectionBlock';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';

import { styles } from './HomeSummary.styles';

/** A label wraps beyond this multiple of its font size, which fits the longest single word. */
const MAX_LABEL_WIDTH_EM = 6;

interface ShortcutButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
}

export function ShortcutButton({ icon, label, onPress }: ShortcutButtonProps): ReactElement {
  const connectionBlock = useConnectionBlock();
  const isNarrow = useIsNarrowWindow();
  const fontSize = isNarrow ? 12 : 13;
  const maxWidth = fontSize * MAX_LABEL_WIDTH_EM * Math.max(useWindowDimensions().fontScale, 1);

  return (
    <PressableSurface
      aria-label={label}
      onPress={() => onPress()}
      style={styles.shortcut}
      {...connectionBlock}
    >
      <View style={[styles.shortcutIcon, isNarrow && styles.narrowShortcutIcon]}>
        <AppIcon icon={icon} size={22} />
      </View>
      <AppText variant="caption" weight="medium" align="center" style={{ fontSize, maxWidth }}>
        {label}
      </AppText>
    </PressableSurface>
  );
}
