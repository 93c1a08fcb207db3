import type { ReactElement } from 'react';
import { View } from 'react-native';

import { HomePills } from '@/components/HomePills/HomePills';
import { ScreenLayout } from '@/components/ScreenLayout/ScreenLayout';
import { SnapshotLoadError } from '@/components/SnapshotLoadError/SnapshotLoadError';
import { TopBar } from '@/components/TopBar/TopBar';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useSelectedHome } from '@/hooks/useSelectedHome';
import { useSnapshotStatus } from '@/hooks/useSnapshotStatus';
import { useTranslation } from '@/localization/useTranslation';
import { useSnapshotStore } from '@/store/useSnapshotStore';

import { AddButton } from './AddButton';
import { styles } from './HomeListScreen.styles';
import { HomeListSkeleton } from './HomeListSkeleton';
import { HomeMenu } from './HomeMenu/HomeMenu';
import { InvitesButton } from './InvitesButton';
import { NoThermostats } from './NoThermostats';
import { ThermostatList } from './ThermostatList';

export function HomeListScreen(): ReactElement {
  const t = useTranslation();
  const status = useSnapshotStatus();
  const home = useSelectedHome();
  const hasThermostats = useSnapshotStore(({ thermostats }) =>
    thermostats.some(({ homeId }) => homeId === home?.id),
  );
  const hasSeveralHomes = useSnapshotStore(({ homes }) => homes.length > 1);
  const pullToRefresh = usePullToRefresh();

  const header = (
    <>
      <TopBar
        large
        title={home && !hasSeveralHomes ? home.name : t('homeList.title')}
        trailing={
          <>
            <InvitesButton />
            {home && <HomeMenu key={home.id} home={home} />}
            <AddButton home={home} />
          </>
        }
      />
      {hasSeveralHomes && (
        <View style={styles.homeBar}>
          <HomePills />
        </View>
      )}
    </>
  );

  if (home && hasThermostats) {
    return (
      <ScreenLayout isTab header={header} scrollable={false}>
        <ThermostatList key={home.id} home={home} />
      </ScreenLayout>
    );
  }

  return (
    <ScreenLayout isTab header={header} {...pullToRefresh}>
      {status === 'loading' && <HomeListSkeleton />}
      {status === 'error' && <SnapshotLoadError />}
      {status === 'ready' && <NoThermostats home={home} />}
    </ScreenLayout>
  );
}
