import ThermometerSnowflake from 'lucide-react-native/icons/thermometer-snowflake';
import type { ReactNode } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { NoticeBanner } from '@/components/NoticeBanner/NoticeBanner';
import { useFormatters } from '@/hooks/useFormatters';
import { useHomes } from '@/hooks/useHomes';
import { useTranslation } from '@/localization/useTranslation';
import { selectHome, useSnapshotStore } from '@/store/useSnapshotStore';

/** A banner for each home, other than the one on screen, that has a room at risk of frost. */
export function OtherHomeFrostBanners({ homeId }: { homeId: string | undefined }): ReactNode {
  const t = useTranslation();
  const { formatRoomNames } = useFormatters();
  const frostRooms = useSnapshotStore(
    useShallow(({ thermostats }) =>
      thermostats.filter(
        (room) => room.homeId !== homeId && room.alerts.some(({ kind }) => kind === 'frostRisk'),
      ),
    ),
  );

  return useHomes().map(({ id, name }) => {
    const rooms = frostRooms.filter((room) => room.homeId === id);
    if (rooms.length === 0) return null;
    return (
      <NoticeBanner
        key={id}
        tone="danger"
        icon={ThermometerSnowflake}
        title={t('alerts.frostRisk.title', { name })}
        message={t('homeList.otherHome.frostMessage', { names: formatRoomNames(rooms) })}
        action={{ label: t('homeList.otherHome.show'), onPress: () => selectHome(id) }}
      />
    );
  });
}
