import type { LucideIcon } from 'lucide-react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { ActionButton } from '@/components/ActionButton/ActionButton';
import { AppIcon } from '@/components/AppIcon/AppIcon';
import { AppText } from '@/components/AppText/AppText';
import type { DisabledProps } from '@/components/PressableSurface/PressableSurface';
import { colors } from '@/styles/colors';

import { styles } from './NoticeBanner.styles';

const tones = {
  info: { icon: Info, color: 'accentOnDark' },
  warning: { icon: TriangleAlert, color: 'warning' },
  danger: { icon: TriangleAlert, color: 'danger' },
  success: { icon: CircleCheck, color: 'success' },
} as const;

const BORDER_ALPHA_HEX = '59';

interface NoticeBannerProps {
  message: string;
  title?: string;
  tone?: keyof typeof tones;
  icon?: LucideIcon;
  /** For the result of the user's action. iOS has no live regions, so it would stay silent. */
  announced?: boolean;
  action?: { label: string; onPress: () => void; loading?: boolean } & DisabledProps;
}

export function NoticeBanner({
  message,
  title,
  tone = 'info',
  icon = tones[tone].icon,
  announced = false,
  action,
}: NoticeBannerProps) {
  const { color } = tones[tone];

  useEffect(() => {
    if (announced) AccessibilityInfo.announceForAccessibility(message);
  }, [announced, message]);

  return (
    <View style={[styles.banner, { borderColor: colors[color] + BORDER_ALPHA_HEX }]}>
      <View
        accessible
        role="status"
        aria-live={announced ? undefined : 'polite'}
        style={styles.notice}
      >
        <AppIcon icon={icon} color={color} />
        <View style={styles.texts}>
          {title ? (
            <AppText variant="secondary" weight="bold" color={color}>
              {title}
            </AppText>
          ) : null}
          <AppText variant="secondary">{message}</AppText>
        </View>
      </View>
      {action && <ActionButton variant="outline" compact {...action} />}
    </View>
  );
}
