import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';

import { NoticeBanner } from '@/components/NoticeBanner/NoticeBanner';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsConnected } from '@/hooks/useIsConnected';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useSelectedHome } from '@/hooks/useSelectedHome';
import { useServerTime } from '@/hooks/useServerTime';
import { useTranslation } from '@/localization/useTranslation';
import { useConnectionStore } from '@/store/useConnectionStore';
import { useSnapshotStore } from '@/store/useSnapshotStore';

function CachedDataNotice(): ReactElement | null {
  const t = useTranslation();
  const format = useFormatters(useSelectedHome()?.timeZone);
  const now = useServerTime();
  const receivedAt = useSnapshotStore((state) => state.receivedAt);
  const isServerError = useConnectionStore(
    ({ refreshError }) => refreshError?.status !== undefined,
  );
  const { refreshing, onRefresh } = usePullToRefresh();
  if (receivedAt === null) return null;

  return (
    <NoticeBanner
      tone="warning"
      icon={CloudOff}
      title={t(
        isServerError ? 'errors.connection.serverUnavailable' : 'errors.connection.noConnection',
      )}
      message={t('errors.connection.lastUpdated', {
        time: format.formatNearbyTime(receivedAt, now),
      })}
      action={{ label: t('common.retry'), onPress: onRefresh, loading: refreshing }}
    />
  );
}

/** Says how old the cached data is. It renders nothing while the app is connected. */
export function ConnectionBanner(): ReactElement | null {
  return useIsConnected() ? null : <CachedDataNotice />;
}
