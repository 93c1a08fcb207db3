import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import type { Home } from '@/api/generated';
import { ConnectionBanner } from '@/components/ConnectionBanner/ConnectionBanner';
import { MissingHome } from '@/components/MissingHome/MissingHome';
import { NoticeBanner } from '@/components/NoticeBanner/NoticeBanner';
import { ScreenLayout } from '@/components/ScreenLayout/ScreenLayout';
import { SectionTitle } from '@/components/SectionTitle/SectionTitle';
import { SkeletonBlock } from '@/components/SkeletonBlock/SkeletonBlock';
import { SurfacePanel } from '@/components/SurfacePanel/SurfacePanel';
import { TopBar } from '@/components/TopBar/TopBar';
import { useHome } from '@/hooks/useHome';
import { useIsOwner } from '@/hooks/useIsOwner';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useTranslation } from '@/localization/useTranslation';
import { layoutSizes } from '@/styles/layoutSizes';

import { InviteForm } from './InviteForm';
import { MemberRow } from './MemberRow';
import { SentInvites } from './SentInvites';

const skeleton = (
  <>
    <SkeletonBlock height={22} width={80} />
    <SkeletonBlock height={118} />
    <SkeletonBlock height={246} radius={layoutSizes.radius.card} />
  </>
);

export function SharingScreen(): ReactElement {
  const t = useTranslation();
  const { homeId } = useLocalSearchParams<{ homeId: string }>();
  const home = useHome(homeId);
  const pullToRefresh = usePullToRefresh();

  return (
    <ScreenLayout
      header={<TopBar title={t('sharing.title')} subtitle={home?.name} />}
      {...pullToRefresh}
    >
      {home ? <HomeSharing home={home} /> : <MissingHome skeleton={skeleton} />}
    </ScreenLayout>
  );
}

function HomeSharing({ home }: { home: Home }): ReactElement {
  const t = useTranslation();
  const isOwner = useIsOwner(home);

  return (
    <>
      <ConnectionBanner />
      <SectionTitle title={t('sharing.members')} />
      <SurfacePanel>
        {home.members.map((member) => (
          <MemberRow key={member.userId} home={home} member={member} />
        ))}
      </SurfacePanel>
      {isOwner ? (
        <>
          <SentInvites homeId={home.id} />
          <InviteForm homeId={home.id} />
        </>
      ) : (
        <NoticeBanner message={t('sharing.ownerOnly')} />
      )}
    </>
  );
}
