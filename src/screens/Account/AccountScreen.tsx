import type { ReactElement } from 'react';

import { ConnectionBanner } from '@/components/ConnectionBanner/ConnectionBanner';
import { ScreenLayout } from '@/components/ScreenLayout/ScreenLayout';
import { SkeletonBlock } from '@/components/SkeletonBlock/SkeletonBlock';
import { TopBar } from '@/components/TopBar/TopBar';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useTranslation } from '@/localization/useTranslation';
import { useSessionStore } from '@/store/useSessionStore';

import { AboutPanel } from './AboutPanel';
import { AccountActions } from './AccountActions';
import { DisplayPreferences } from './DisplayPreferences';
import { NotificationSettings } from './NotificationSettings';
import { ProfilePanel } from './ProfilePanel';

export function AccountScreen(): ReactElement {
  const t = useTranslation();
  const account = useSessionStore((state) => state.account);
  const pullToRefresh = usePullToRefresh();

  return (
    <ScreenLayout isTab header={<TopBar large title={t('account.title')} />} {...pullToRefresh}>
      <ConnectionBanner />
      {account ? (
        <>
          <ProfilePanel account={account} />
          <NotificationSettings switches={account.notifications} />
        </>
      ) : (
        <>
          <SkeletonBlock height={56} />
          <SkeletonBlock height={330} />
        </>
      )}
      <DisplayPreferences />
      <AboutPanel />
      <AccountActions />
    </ScreenLayout>
  );
}
