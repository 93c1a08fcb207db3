import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';

import { getBridgeQuery } from '@/api/bridgeQueries';
import type { Bridge, Home } from '@/api/generated';
import { getErrorMessage } from '@/api/getErrorMessage';
import { ActionButton } from '@/components/ActionButton/ActionButton';
import { EmptyState } from '@/components/EmptyState/EmptyState';
import { MissingHome } from '@/components/MissingHome/MissingHome';
import { ScreenLayout } from '@/components/ScreenLayout/ScreenLayout';
import { SkeletonBlock } from '@/components/SkeletonBlock/SkeletonBlock';
import { TopBar } from '@/components/TopBar/TopBar';
import { useHome } from '@/hooks/useHome';
import { useTranslation } from '@/localization/useTranslation';
import { layoutSizes } from '@/styles/layoutSizes';

export interface HomeBridgeLoaderProps<Loaded> {
  /** The top bar's title while there is nothing to show. */
  title: string;
  children: (loaded: Loaded) => ReactElement;
}

const skeleton = (
  <>
    <SkeletonBlock height={82} radius={layoutSizes.radius.card} />
    <SkeletonBlock height={22} width={80} />
    <SkeletonBlock height={56} />
    <SkeletonBlock height={22} width={80} />
    <SkeletonBlock height={168} />
  </>
);

/** Loads the route's home and its bridge, which is null if it has none. */
export function HomeBridgeLoader({
  title,
  children,
}: HomeBridgeLoaderProps<{ home: Home; bridge: Bridge | null }>): ReactElement {
  const t = useTranslation();
  const { homeId } = useLocalSearchParams<{ homeId: string }>();
  const home = useHome(homeId);
  const { data, error, isFetching, refetch } = useQuery({
    ...getBridgeQuery(homeId),
    enabled: home !== undefined,
  });
  if (home && data) return children({ home, bridge: data.bridge });

  return (
    <ScreenLayout header={<TopBar title={title} subtitle={home?.name} />}>
      {!home && <MissingHome skeleton={skeleton} />}
      {home && !error && skeleton}
      {home && error && (
        <EmptyState icon={CloudOff} title={t('bridge.loadFailed')} message={getErrorMessage(error)}>
          <ActionButton label={t('common.tryAgain')} loading={isFetching} onPress={refetch} />
        </EmptyState>
      )}
    </ScreenLayout>
  );
}
