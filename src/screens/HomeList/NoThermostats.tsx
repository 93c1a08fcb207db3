import { router } from 'expo-router';
import Heater from 'lucide-react-native/icons/heater';
import Plus from 'lucide-react-native/icons/plus';
import Router from 'lucide-react-native/icons/router';
import Thermometer from 'lucide-react-native/icons/thermometer';
import type { ReactElement } from 'react';

import type { Home } from '@/api/generated';
import { ActionButton } from '@/components/ActionButton/ActionButton';
import { ConnectionBanner } from '@/components/ConnectionBanner/ConnectionBanner';
import { EmptyState } from '@/components/EmptyState/EmptyState';
import { useIsOwner } from '@/hooks/useIsOwner';
import { useTranslation } from '@/localization/useTranslation';
import { useSnapshotStore } from '@/store/useSnapshotStore';

import { getAddBridgeRoute } from './getAddBridgeRoute';
import { InviteOffer } from './InviteOffer';
import { MemberNotices } from './MemberNotices';
import { OtherHomeFrostBanners } from './OtherHomeFrostBanners';

export function NoThermostats({ home }: { home: Home | undefined }): ReactElement {
  const t = useTranslation();
  const isOwner = useIsOwner(home);
  const hasOwnBridge = isOwner && home?.bridge;
  const isFirstThermostat = useSnapshotStore(({ thermostats }) => thermostats.length === 0);

  return (
    <>
      <ConnectionBanner />
      <OtherHomeFrostBanners homeId={home?.id} />
      <MemberNotices />
      <InviteOffer />
      <EmptyState
        icon={Thermometer}
        title={t('homeList.emptyTitle')}
        message={t(home && !isOwner ? 'homeList.emptySharedMessage' : 'homeList.emptyMessage')}
      >
        <ActionButton
          icon={Plus}
          label={t(isFirstThermostat ? 'homeList.addFirst' : 'homeList.addAnother')}
          onPress={() => router.navigate('/add-thermostat')}
        />
        {hasOwnBridge ? (
          <ActionButton
            variant="outline"
            icon={Heater}
            label={t('rooms.addFirst')}
            onPress={() => router.navigate(`/homes/${home.id}/rooms/new`)}
          />
        ) : (
          <ActionButton
            variant="outline"
            icon={Router}
            label={t('bridge.add.fromEmptyState')}
            onPress={() => router.navigate(getAddBridgeRoute(home, isOwner))}
          />
        )}
      </EmptyState>
    </>
  );
}
