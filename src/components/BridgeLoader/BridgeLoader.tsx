import { router } from 'expo-router';
import Router from 'lucide-react-native/icons/router';
import type { ReactElement } from 'react';

import type { Bridge, Home } from '@/api/generated';
import { ActionButton } from '@/components/ActionButton/ActionButton';
import { EmptyState } from '@/components/EmptyState/EmptyState';
import { ScreenLayout } from '@/components/ScreenLayout/ScreenLayout';
import { TopBar } from '@/components/TopBar/TopBar';
import { useIsOwner } from '@/hooks/useIsOwner';
import { useTranslation } from '@/localization/useTranslation';

import { HomeBridgeLoader, type HomeBridgeLoaderProps } from './HomeBridgeLoader';

export interface LoadedBridge {
  home: Home;
  bridge: Bridge;
}

/** A `HomeBridgeLoader` for a screen that needs a bridge. */
export function BridgeLoader({
  title,
  children,
}: HomeBridgeLoaderProps<LoadedBridge>): ReactElement {
  return (
    <HomeBridgeLoader title={title}>
      {({ home, bridge }) =>
        bridge ? children({ home, bridge }) : <MissingBridge title={title} home={home} />
      }
    </HomeBridgeLoader>
  );
}

function MissingBridge({ title, home }: { title: string; home: Home }): ReactElement {
  const t = useTranslation();
  const isOwner = useIsOwner(home);

  return (
    <ScreenLayout header={<TopBar title={title} subtitle={home.name} />}>
      <EmptyState icon={Router} title={t('bridge.none.title')} message={t('bridge.none.message')}>
        {isOwner && (
          <ActionButton
            label={t('bridge.none.action')}
            onPress={() => router.replace(`/homes/${home.id}/connect-bridge`)}
          />
        )}
      </EmptyState>
    </ScreenLayout>
  );
}
