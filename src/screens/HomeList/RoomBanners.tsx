import type { ReactElement } from 'react';
import { useShallow } from 'zustand/react/shallow';

import type { Thermostat } from '@/api/generated';
import { ActionButton } from '@/components/ActionButton/ActionButton';
import { AlertBanners, hasBanner } from '@/components/AlertBanners/AlertBanners';
import { useCollapsedList } from '@/hooks/useCollapsedList';
import { selectHomeThermostats } from '@/hooks/useHomeThermostats';
import { useSnapshotStore } from '@/store/useSnapshotStore';

/** Frost risks come first, and rooms that only came back online last. */
function getBannerRank({ alerts, sensorFault, battery }: Thermostat): number {
  if (alerts.some(({ kind }) => kind === 'frostRisk')) return 0;
  return sensorFault || battery?.isLow || alerts.some(({ kind }) => kind !== 'backOnline') ? 1 : 2;
}

export function RoomBanners({ homeId }: { homeId: string }): ReactElement {
  const rooms = useSnapshotStore(
    useShallow((state) =>
      selectHomeThermostats(state, homeId)
        .filter(hasBanner)
        .sort((first, second) => getBannerRank(first) - getBannerRank(second)),
    ),
  );
  const { visibleItems, expandButton } = useCollapsedList(rooms);

  return (
    <>
      <AlertBanners thermostats={visibleItems} />
      {expandButton && <ActionButton compact variant="outline" {...expandButton} />}
    </>
  );
}
