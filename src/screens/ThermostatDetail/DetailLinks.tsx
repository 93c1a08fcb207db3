import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Plane from 'lucide-react-native/icons/plane';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { AppIcon } from '@/components/AppIcon/AppIcon';
import { AppText } from '@/components/AppText/AppText';
import { PressableSurface } from '@/components/PressableSurface/PressableSurface';
import { useTranslation } from '@/localization/useTranslation';
import { layoutSizes } from '@/styles/layoutSizes';

import { styles } from './DetailLinks.styles';

const LINKS = [
  { route: 'program', icon: CalendarDays },
  { route: 'holiday', icon: Plane },
  { route: 'history', icon: ChartLine },
  { route: 'settings', icon: Settings },
] as const;

/** At the default font size. A narrower window has two columns. */
const MIN_FOUR_COLUMN_WINDOW_WIDTH = 375;

export function DetailLinks({ thermostatId }: { thermostatId: string }): ReactElement {
  const t = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const hasTwoColumns = width / fontScale < MIN_FOUR_COLUMN_WINDOW_WIDTH;

  return (
    <View style={styles.grid}>
      {LINKS.map(({ route, icon }) => (
        <PressableSurface
          key={route}
          aria-label={t(`detail.links.${route}`)}
          style={[styles.link, hasTwoColumns && styles.wideLink]}
          onPress={() => router.navigate(`/thermostats/${thermostatId}/${route}`)}
        >
          <AppIcon icon={icon} size={layoutSizes.icon.lg} color="accentOnDark" />
          <AppText variant="caption" weight="medium" align="center">
            {t(`detail.links.${route}`)}
          </AppText>
        </PressableSurface>
      ))}
    </View>
  );
}
