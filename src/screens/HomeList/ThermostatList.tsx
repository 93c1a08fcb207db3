import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { RefreshControl, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import type { Home } from '@/api/generated';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useSnapshotStore } from '@/store/useSnapshotStore';
import { refreshControlColors } from '@/styles/refreshControlColors';

import { styles } from './HomeListScreen.styles';
import { HomeNotices } from './HomeNotices';
import { ThermostatCard } from './ThermostatCard/ThermostatCard';

export function ThermostatList({ home }: { home: Home }): ReactElement {
  const pullToRefresh = usePullToRefresh();
  // Each card subscribes to its own thermostat, so a live update does not re-render the list.
  const thermostatIds = useSnapshotStore(
    useShallow(({ thermostats }) =>
      thermostats.filter(({ homeId }) => homeId === home.id).map(({ id }) => id),
    ),
  );

  return (
    <FlashList
      data={thermostatIds}
      keyExtractor={(thermostatId) => thermostatId}
      renderItem={({ item }) => (
        <View style={styles.listItem}>
          <ThermostatCard thermostatId={item} timeZone={home.timeZone} />
        </View>
      )}
      ListHeaderComponent={<HomeNotices home={home} />}
      // The default keeps the first card in position, which would hide a new banner above it.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={<RefreshControl {...pullToRefresh} {...refreshControlColors} />}
      contentContainerStyle={styles.list}
    />
  );
}
