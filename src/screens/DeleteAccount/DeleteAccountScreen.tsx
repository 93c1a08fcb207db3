import type { ReactElement } from 'react';

import type { Account } from '@/api/generated';
import { ConnectionBanner } from '@/components/ConnectionBanner/ConnectionBanner';
import { NoticeBanner } from '@/components/NoticeBanner/NoticeBanner';
import { ScreenLayout } from '@/components/ScreenLayout/ScreenLayout';
import { SectionTitle } from '@/components/SectionTitle/SectionTitle';
import { SkeletonBlock } from '@/components/SkeletonBlock/SkeletonBlock';
import { SnapshotLoadError } from '@/components/SnapshotLoadError/SnapshotLoadError';
import { TopBar } from '@/components/TopBar/TopBar';
import { useSnapshotStatus } from '@/hooks/useSnapshotStatus';
import { useTranslation } from '@/localization/useTranslation';
import { useSessionStore } from '@/store/useSessionStore';

import { AffectedHomes } from './AffectedHomes';
import { DeleteAccountButton } from './DeleteAccountButton';
import { SharedHomeDecision } from './SharedHomeDecision';
import { useDeletionPlan } from './useDeletionPlan';

const skeleton = (
  <>
    <SkeletonBlock height={84} />
    <SkeletonBlock height={22} width={160} />
    <SkeletonBlock height={148} />
  </>
);

export function DeleteAccountScreen(): ReactElement {
  const t = useTranslation();
  const account = useSessionStore((state) => state.account);
  const status = useSnapshotStatus();
  if (account && status === 'ready') return <DeletionForm account={account} />;

  return (
    <ScreenLayout header={<TopBar title={t('account.deletion.action')} />}>
      {status === 'error' ? <SnapshotLoadError /> : skeleton}
    </ScreenLayout>
  );
}

function DeletionForm({ account }: { account: Account }): ReactElement {
  const t = useTranslation();
  const plan = useDeletionPlan(account.id);

  return (
    <ScreenLayout
      header={<TopBar title={t('account.deletion.action')} subtitle={account.email} />}
      footer={
        <DeleteAccountButton
          email={account.email}
          decisions={plan.decisions}
          hasUndecidedHomes={plan.decisions.length < plan.sharedHomes.length}
        />
      }
    >
      <ConnectionBanner />
      <NoticeBanner
        tone="danger"
        title={t('account.deletion.warningTitle')}
        message={t('account.deletion.warning')}
      />
      {plan.sharedHomes.length > 0 && <SectionTitle title={t('account.deletion.sharedHomes')} />}
      {plan.sharedHomes.map((home) => (
        <SharedHomeDecision
          key={home.id}
          home={home}
          decision={plan.decisions.find(({ homeId }) => homeId === home.id)}
          onChange={plan.setDecision}
        />
      ))}
      <AffectedHomes
        title={t('account.deletion.deletedHomes')}
        effect={t('account.deletion.deleteEffect')}
        homes={plan.unsharedHomes}
      />
      <AffectedHomes
        title={t('account.deletion.joinedHomes')}
        effect={t('account.deletion.leaveEffect')}
        homes={plan.joinedHomes}
      />
    </ScreenLayout>
  );
}
