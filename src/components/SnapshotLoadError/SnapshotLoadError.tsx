import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';

import { ActionButton } from '@/components/ActionButton/ActionButton';
import { EmptyState } from '@/components/EmptyState/EmptyState';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useTranslation } from '@/localization/useTranslation';
import { useConnectionStore } from '@/store/useConnectionStore';

/** The content of a screen while `useSnapshotStatus` is `error`. */
export function SnapshotLoadError(): ReactElement {
  const t = useTranslation();
  const errorCode = useConnectionStore(({ refreshError }) => refreshError?.code ?? 'no_connection');
  const { refreshing, onRefresh } = usePullToRefresh();

  return (
    <EmptyState
      icon={CloudOff}
      title={t('errors.connection.loadFailed')}
      message={t(`errors.codes.${errorCode}`)}
    >
      <ActionButton label={t('common.tryAgain')} loading={refreshing} onPress={onRefresh} />
    </EmptyState>
  );
}
