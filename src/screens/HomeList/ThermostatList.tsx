import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { RefreshControl, useWindowDimensions, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import type { Home } from '@/api/generated';
import { selectHomeThermostats } from '@/hooks/useHomeThermostats';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useSnapshotStore } from '@/store/useSnapshotStore';
import { refreshControlColors } from '@/styles/refreshControlColors';
import { listRoomIds } from '@/utils/homeActions';

import { styles } from './HomeListScreen.styles';
import { HomeNotices } from './HomeNotices';
import { HomeSummary } from './HomeSummary/HomeSummary';
import { ThermostatCard } from './ThermostatCard/ThermostatCard';

const MIN_TILED_ROOM_COUNT = 4;
/** At the default font size. */
const MIN_TWO_COLUMN_WIDTH = 340;

export function ThermostatList({ home }: { home: Home }): ReactElement {
  const pullToRefresh = usePullToRefresh();
  const { width, fontScale } = useWindowDimensions();
  // Each card subscribes to its own thermostat, so a live update does not re-render the list.
  const thermostatIds = useSnapshotStore(
    useShallow((state) => listRoomIds(selectHomeThermostats(state, home.id))),
  );
  const isTiled = thermostatIds.length >= MIN_TILED_ROOM_COUNT;
  const columnCount = isTiled && width / Math.max(fontScale, 1) >= MIN_TWO_COLUMN_WIDTH ? 2 : 1;

  return (
    <FlashList
      data={thermostatIds}
      numColumns={columnCount}
      keyExtractor={(thermostatId) => thermostatId}
      renderItem={({ item }) => (
        <View style={styles.listItem}>
          <ThermostatCard thermostatId={item} timeZone={home.timeZone} isTile={isTiled} />
        </View>
      )}
      ListHeaderComponent={
        <View style={styles.listHeader}>
          <HomeNotices home={home} />
          <HomeSummary home={home} />
        </View>
      }
      // The default keeps the first card in position, which would hide a new banner above it.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={<RefreshControl {...pullToRefresh} {...refreshControlColors} />}
      contentContainerStyle={styles.list}
    />
  );
}
