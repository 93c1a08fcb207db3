import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Inbox from 'lucide-react-native/icons/inbox';
import type { ReactElement } from 'react';

import { getErrorMessage } from '@/api/getErrorMessage';
import { receivedInvitesQuery } from '@/api/inviteQueries';
import { ActionButton } from '@/components/ActionButton/ActionButton';
import { ConnectionBanner } from '@/components/ConnectionBanner/ConnectionBanner';
import { EmptyState } from '@/components/EmptyState/EmptyState';
import { InviteCard } from '@/components/InviteCard/InviteCard';
import { ScreenLayout } from '@/components/ScreenLayout/ScreenLayout';
import { SkeletonBlock } from '@/components/SkeletonBlock/SkeletonBlock';
import { TopBar } from '@/components/TopBar/TopBar';
import { useIsConnected } from '@/hooks/useIsConnected';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useTranslation } from '@/localization/useTranslation';
import { useSessionStore } from '@/store/useSessionStore';
import { layoutSizes } from '@/styles/layoutSizes';

export function InvitesScreen(): ReactElement {
  const t = useTranslation();
  const email = useSessionStore(({ account }) => account?.email);
  const { data: invites, error } = useQuery(receivedInvitesQuery);
  const pullToRefresh = usePullToRefresh();
  const errorMessage = useIsConnected()
    ? error && getErrorMessage(error)
    : t('errors.codes.no_connection');

  return (
    <ScreenLayout header={<TopBar title={t('invites.title')} />} {...pullToRefresh}>
      {!invites && errorMessage === null && (
        <SkeletonBlock height={212} radius={layoutSizes.radius.card} />
      )}
      {!invites && errorMessage !== null && (
        <EmptyState icon={CloudOff} title={t('invites.loadFailed')} message={errorMessage}>
          <ActionButton
            label={t('common.tryAgain')}
            loading={pullToRefresh.refreshing}
            onPress={pullToRefresh.onRefresh}
          />
        </EmptyState>
      )}
      {invites && <ConnectionBanner />}
      {invites?.length === 0 && (
        <EmptyState
          icon={Inbox}
          title={t('invites.emptyTitle')}
          message={email && t('invites.emptyMessage', { email })}
        />
      )}
      {invites?.map((invite) => (
        <InviteCard key={invite.id} invite={invite} onAccepted={() => router.dismissTo('/')} />
      ))}
    </ScreenLayout>
  );
}
