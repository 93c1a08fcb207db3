import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { getErrorMessage } from '@/api/getErrorMessage';
import { getHomeInvitesQuery, refreshInvites } from '@/api/inviteQueries';
import { NoticeBanner } from '@/components/NoticeBanner/NoticeBanner';
import { SectionTitle } from '@/components/SectionTitle/SectionTitle';
import { SkeletonBlock } from '@/components/SkeletonBlock/SkeletonBlock';
import { SurfacePanel } from '@/components/SurfacePanel/SurfacePanel';
import { useIsConnected } from '@/hooks/useIsConnected';
import { useTranslation } from '@/localization/useTranslation';

import { SentInviteRow } from './SentInviteRow';

export function SentInvites({ homeId }: { homeId: string }): ReactNode {
  const t = useTranslation();
  const isConnected = useIsConnected();
  const { data: invites, error, isPending } = useQuery(getHomeInvitesQuery(homeId));

  // The connection banner already explains why nothing has loaded.
  if (!invites && !isConnected) return null;
  if (isPending) return <SkeletonBlock height={56} />;
  if (!invites) {
    return (
      <NoticeBanner
        tone="danger"
        title={t('sharing.invited.loadFailed')}
        message={getErrorMessage(error)}
        action={{ label: t('common.retry'), onPress: refreshInvites }}
      />
    );
  }
  if (invites.length === 0) return null;

  return (
    <>
      <SectionTitle title={t('sharing.invited.title')} />
      <SurfacePanel>
        {invites.map((invite) => (
          <SentInviteRow key={invite.id} invite={invite} />
        ))}
      </SurfacePanel>
    </>
  );
}
