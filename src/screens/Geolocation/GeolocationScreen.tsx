import { router, useFocusEffect } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import { useCallback } from 'react';

import { ActionButton } from '@/components/ActionButton/ActionButton';
import { EmptyState } from '@/components/EmptyState/EmptyState';
import { ScreenLayout } from '@/components/ScreenLayout/ScreenLayout';
import { SnapshotLoadError } from '@/components/SnapshotLoadError/SnapshotLoadError';
import { TopBar } from '@/components/TopBar/TopBar';
import { useSelectedHome } from '@/hooks/useSelectedHome';
import { useSnapshotStatus } from '@/hooks/useSnapshotStatus';
import { useTranslation } from '@/localization/useTranslation';
import { usePresenceStore } from '@/store/usePresenceStore';

import { GeolocationSkeleton } from './GeolocationSkeleton';
import { HomeGeolocation } from './HomeGeolocation';

export function GeolocationScreen() {
  const t = useTranslation();
  const status = useSnapshotStatus();
  const home = useSelectedHome();
  const hasUnseenRevocation = usePresenceStore((state) => state.hasUnseenRevocation);

  useFocusEffect(
    useCallback(() => {
      if (hasUnseenRevocation) usePresenceStore.setState({ hasUnseenRevocation: false });
    }, [hasUnseenRevocation]),
  );

  if (home) return <HomeGeolocation home={home} />;

  return (
    <ScreenLayout isTab header={<TopBar large title={t('geolocation.title')} />}>
      {status === 'loading' && <GeolocationSkeleton />}
      {status === 'error' && <SnapshotLoadError />}
      {status === 'ready' && (
        <EmptyState
          icon={MapPin}
          title={t('geolocation.noHome.title')}
          message={t('geolocation.noHome.message')}
        >
          <ActionButton
            icon={Plus}
            label={t('addThermostat.title')}
            onPress={() => router.navigate('/add-thermostat')}
          />
        </EmptyState>
      )}
    </ScreenLayout>
  );
}
