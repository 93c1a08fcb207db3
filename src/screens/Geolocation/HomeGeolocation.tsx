import { View } from 'react-native';

import type { Home } from '@/api/generated';
import { AppText } from '@/components/AppText/AppText';
import { ConnectionBanner } from '@/components/ConnectionBanner/ConnectionBanner';
import { HomePills } from '@/components/HomePills/HomePills';
import { ScreenLayout } from '@/components/ScreenLayout/ScreenLayout';
import { TopBar } from '@/components/TopBar/TopBar';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsOwner } from '@/hooks/useIsOwner';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useTranslation } from '@/localization/useTranslation';

import { GeofencePanel } from './GeofencePanel';
import { styles } from './GeolocationScreen.styles';
import { GeoStatusPanel } from './GeoStatusPanel';
import { HomeSwitchPanel } from './HomeSwitchPanel';
import { PermissionBanner } from './PermissionBanner';
import { PermissionExplainer } from './PermissionExplainer';
import { PresencePanel } from './PresencePanel';
import { useParticipation } from './useParticipation';

export function HomeGeolocation({ home }: { home: Home }) {
  const t = useTranslation();
  const { timeZoneNotice } = useFormatters(home.timeZone);
  const isOwner = useIsOwner(home);
  const participation = useParticipation(home);
  const pullToRefresh = usePullToRefresh();

  if (participation.isExplainerVisible)
    return <PermissionExplainer onClose={participation.closeExplainer} />;

  const header = (
    <>
      <TopBar large title={t('geolocation.title')} />
      <View style={styles.homeBar}>
        <HomePills />
      </View>
    </>
  );

  return (
    <ScreenLayout isTab header={header} {...pullToRefresh}>
      <ConnectionBanner />
      {/* The key discards one home's draft and pending values when another is selected. */}
      <View key={home.id} style={styles.stack}>
        <GeoStatusPanel home={home} />
        <PermissionBanner />
        <GeofencePanel home={home} />
        <PresencePanel home={home} participation={participation} />
        {isOwner && <HomeSwitchPanel home={home} />}
      </View>
      {timeZoneNotice !== null && (
        <AppText variant="caption" color="textMuted" align="center">
          {timeZoneNotice}
        </AppText>
      )}
    </ScreenLayout>
  );
}
