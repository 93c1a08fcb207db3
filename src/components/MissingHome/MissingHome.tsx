import { router } from 'expo-router';
import House from 'lucide-react-native/icons/house';
import type { ReactElement } from 'react';

import { ActionButton } from '@/components/ActionButton/ActionButton';
import { EmptyState } from '@/components/EmptyState/EmptyState';
import { SnapshotLoadError } from '@/components/SnapshotLoadError/SnapshotLoadError';
import { useSnapshotStatus } from '@/hooks/useSnapshotStatus';
import { useTranslation } from '@/localization/useTranslation';

/** The content of a home's screen while the snapshot has no such home. */
export function MissingHome({ skeleton }: { skeleton: ReactElement }): ReactElement {
  const t = useTranslation();
  const status = useSnapshotStatus();
  if (status === 'loading') return skeleton;
  if (status === 'error') return <SnapshotLoadError />;

  return (
    <EmptyState
      icon={House}
      title={t('sharing.homeRemovedTitle')}
      message={t('sharing.homeRemovedMessage')}
    >
      <ActionButton label={t('thermostat.backToHomes')} onPress={() => router.dismissTo('/')} />
    </EmptyState>
  );
}
