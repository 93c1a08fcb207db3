import { router, useLocalSearchParams } from 'expo-router';
import Unplug from 'lucide-react-native/icons/unplug';
import type { ReactElement, ReactNode } from 'react';

import type { Home } from '@/api/generated';
import { ActionButton } from '@/components/ActionButton/ActionButton';
import { EmptyState } from '@/components/EmptyState/EmptyState';
import { ScreenLayout } from '@/components/ScreenLayout/ScreenLayout';
import { SkeletonBlock } from '@/components/SkeletonBlock/SkeletonBlock';
import { SnapshotLoadError } from '@/components/SnapshotLoadError/SnapshotLoadError';
import { TopBar } from '@/components/TopBar/TopBar';
import { useHome } from '@/hooks/useHome';
import { useSnapshotStatus } from '@/hooks/useSnapshotStatus';
import { useThermostat, type DisplayedThermostat } from '@/hooks/useThermostat';
import { useTranslation } from '@/localization/useTranslation';

export interface LoadedThermostat {
  thermostat: DisplayedThermostat;
  home: Home;
}

interface ThermostatLoaderProps {
  /** The top bar's title while there is no thermostat to show. */
  title?: string;
  skeleton?: ReactNode;
  children: (loaded: LoadedThermostat) => ReactElement;
}

/** Resolves the route's `thermostatId`, and shows the loading, error and removed states. */
export function ThermostatLoader({
  title,
  skeleton = <SkeletonBlock height={280} />,
  children,
}: ThermostatLoaderProps): ReactElement {
  const t = useTranslation();
  const { thermostatId } = useLocalSearchParams<{ thermostatId: string }>();
  const thermostat = useThermostat(thermostatId);
  const home = useHome(thermostat?.homeId);
  const status = useSnapshotStatus();
  if (thermostat && home) return children({ thermostat, home });

  return (
    <ScreenLayout header={<TopBar title={title ?? t('thermostat.title')} />}>
      {status === 'loading' && skeleton}
      {status === 'error' && <SnapshotLoadError />}
      {status === 'ready' && (
        <EmptyState
          icon={Unplug}
          title={t('thermostat.removedTitle')}
          message={t('thermostat.removedMessage')}
        >
          <ActionButton label={t('thermostat.backToHomes')} onPress={() => router.dismissTo('/')} />
        </EmptyState>
      )}
    </ScreenLayout>
  );
}
