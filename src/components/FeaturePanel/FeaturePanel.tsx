import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppIcon } from '@/components/AppIcon/AppIcon';
import { AppText } from '@/components/AppText/AppText';
import { GradientPanel } from '@/components/GradientPanel/GradientPanel';
import { PressableSurface } from '@/components/PressableSurface/PressableSurface';
import type { GradientName } from '@/styles/gradients';

import { styles } from './FeaturePanel.styles';

interface FeaturePanelProps {
  icon: LucideIcon;
  title: string;
  message: string;
  gradient?: GradientName;
  onPress?: () => void;
  accessibilityLabel?: string;
}

/** The panel that leads a screen: a large icon beside a title and a message. */
export function FeaturePanel({
  icon,
  title,
  message,
  gradient = 'idle',
  onPress,
  accessibilityLabel = `${title}, ${message}`,
}: FeaturePanelProps): ReactElement {
  const isFlat = gradient === 'flat';
  const panel = (
    <GradientPanel gradient={gradient} style={styles.panel}>
      <AppIcon icon={icon} size={36} color={isFlat ? 'accentOnDark' : 'text'} />
      <View style={styles.texts}>
        <AppText variant="bodyLarge">{title}</AppText>
        <AppText variant="secondary" color={isFlat ? 'textMuted' : 'text'}>
          {message}
        </AppText>
      </View>
      {onPress && <AppIcon icon={ChevronRight} directional />}
    </GradientPanel>
  );
  if (!onPress) return panel;

  return (
    <PressableSurface aria-label={accessibilityLabel} onPress={() => onPress()}>
      {panel}
    </PressableSurface>
  );
}
