import { View } from 'react-native';

import type { Home } from '@/api/generated';
import { ActionButton } from '@/components/ActionButton/ActionButton';
import { AppIcon } from '@/components/AppIcon/AppIcon';
import { AppText } from '@/components/AppText/AppText';
import { GradientPanel } from '@/components/GradientPanel/GradientPanel';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsOwner } from '@/hooks/useIsOwner';
import { useResumeProgram } from '@/hooks/useResumeProgram';
import { useServerTime } from '@/hooks/useServerTime';
import { useTranslation } from '@/localization/useTranslation';

import { styles } from './GeolocationScreen.styles';
import { getActiveStatus, getInactiveStatus } from './geoStatus';

const COUNTDOWN_TICK_MS = 5_000;
const STATUS_ICON_SIZE = 30;

export function GeoStatusPanel({ home }: { home: Home }) {
  const t = useTranslation();
  const format = useFormatters(home.timeZone);
  // A tick from before the departure would start the countdown at 11 minutes.
  const now = Math.max(useServerTime(COUNTDOWN_TICK_MS), Date.parse(home.asOf));
  const resumeAction = useResumeProgram(home.id);
  const inactiveStatus = getInactiveStatus(home, useIsOwner(home), t);
  const { icon, title, detail } = inactiveStatus ?? getActiveStatus(home, now, t, format);

  return (
    <GradientPanel gradient={inactiveStatus ? 'flat' : 'idle'} style={styles.stack}>
      <View accessible role="summary" aria-label={`${title}. ${detail}`} style={styles.status}>
        <AppIcon icon={icon} size={STATUS_ICON_SIZE} />
        <View style={styles.statusTexts}>
          <AppText variant="section">{title}</AppText>
          <AppText variant="secondary">{detail}</AppText>
        </View>
      </View>
      {home.geoAwaySince !== null && <ActionButton variant="light" compact {...resumeAction} />}
    </GradientPanel>
  );
}
