import type { LucideIcon } from 'lucide-react-native';
import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Sunset from 'lucide-react-native/icons/sunset';
import moment from 'moment-timezone';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { DisplayedBand } from '@/api/generated';
import { AppIcon } from '@/components/AppIcon/AppIcon';
import { AppText } from '@/components/AppText/AppText';
import { GradientPanel } from '@/components/GradientPanel/GradientPanel';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslation } from '@/localization/useTranslation';

import { styles } from './TodayBands.styles';

const TEXT_COLORS = { inactive: 'textMuted', current: 'textOnSelected', upcoming: 'text' } as const;

function getTimeOfDayIcon(hour: number): LucideIcon {
  if (hour < 5 || hour >= 21) return Moon;
  if (hour < 8) return Sunrise;
  return hour < 16 ? Sun : Sunset;
}

export function BandCapsule({
  band,
  timeZone,
}: {
  band: DisplayedBand;
  timeZone: string;
}): ReactElement {
  const t = useTranslation();
  const format = useFormatters(timeZone);
  const isCurrent = band.phase === 'current';
  const color = TEXT_COLORS[band.phase];
  const temperature = format.formatDegrees(band.setpointC);
  const start = format.formatClockTime(band.startsAt);
  const end = format.formatClockTime(band.endsAt);

  const content = (
    <>
      <AppText variant="secondary" color={color}>
        {isCurrent ? t('detail.today.now') : start}
      </AppText>
      <AppIcon
        icon={getTimeOfDayIcon(moment.tz(band.startsAt, timeZone).hour())}
        size={24}
        color={color}
      />
      <AppText weight="medium" color={color}>
        {temperature}
      </AppText>
    </>
  );

  return isCurrent ? (
    <View
      accessible
      role="listitem"
      aria-label={t('detail.today.currentBand', { temperature, end })}
      style={[styles.capsule, styles.currentCapsule]}
    >
      {content}
    </View>
  ) : (
    <GradientPanel
      accessible
      role="listitem"
      aria-label={t('detail.today.band', { temperature, start, end })}
      gradient={band.phase === 'upcoming' ? 'idle' : 'flat'}
      style={styles.capsule}
    >
      {content}
    </GradientPanel>
  );
}
