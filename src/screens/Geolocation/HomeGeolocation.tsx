import { useEffect, useRef } from 'react';
import { View, type ScrollView } from 'react-native';

import type { Home } from '@/api/generated';
import { ConnectionBanner } from '@/components/ConnectionBanner/ConnectionBanner';
import { HomePills } from '@/components/HomePills/HomePills';
import { ScreenLayout } from '@/components/ScreenLayout/ScreenLayout';
import { TimeZoneNotice } from '@/components/TimeZoneNotice/TimeZoneNotice';
import { TopBar } from '@/components/TopBar/TopBar';
import { useIsOwner } from '@/hooks/useIsOwner';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useTranslation } from '@/localization/useTranslation';
import { usePresenceStore } from '@/store/usePresenceStore';

import { GeofencePanel } from './GeofencePanel';
import { GeofenceSaveBar } from './GeofenceSaveBar';
import { styles } from './GeolocationScreen.styles';
import { GeoStatusPanel } from './GeoStatusPanel';
import { HomeSwitchPanel } from './HomeSwitchPanel';
import { PermissionBanner } from './PermissionBanner';
import { PermissionExplainer } from './PermissionExplainer';
import { PresencePanel } from './PresencePanel';
import { useGeofenceDraft } from './useGeofenceDraft';
import { useParticipation } from './useParticipation';

export function HomeGeolocation({ home }: { home: Home }) {
  const t = useTranslation();
  const isOwner = useIsOwner(home);
  const participation = useParticipation(home);
  const draft = useGeofenceDraft(home);
  const permissionProblem = usePresenceStore((state) => state.permissionProblem);
  const pullToRefresh = usePullToRefresh();
  const scrollRef = useRef<ScrollView>(null);

  // The switch can be a screen below the banner that explains why it has returned to off.
  useEffect(() => {
    if (permissionProblem) scrollRef.current?.scrollTo({ y: 0 });
  }, [permissionProblem, participation.requestedAt]);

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

  const footer = draft.unsavedValues && (
    <GeofenceSaveBar draft={draft} values={draft.unsavedValues} />
  );

  return (
    <ScreenLayout isTab header={header} footer={footer} scrollRef={scrollRef} {...pullToRefresh}>
      <ConnectionBanner />
      {/* The key discards one home's pending values when another is selected. */}
      <View key={home.id} style={styles.stack}>
        <GeoStatusPanel home={home} />
        {permissionProblem && <PermissionBanner problem={permissionProblem} />}
        <GeofencePanel home={home} draft={draft} />
        <PresencePanel home={home} participation={participation} />
        {isOwner && <HomeSwitchPanel home={home} />}
      </View>
      <TimeZoneNotice timeZone={home.timeZone} />
    </ScreenLayout>
  );
}
