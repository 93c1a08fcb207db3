import { View } from 'react-native';

import { NoticeBanner } from '@/components/NoticeBanner/NoticeBanner';
import { SkeletonBlock } from '@/components/SkeletonBlock/SkeletonBlock';
import { SurfacePanel } from '@/components/SurfacePanel/SurfacePanel';
import { TimeZoneNotice } from '@/components/TimeZoneNotice/TimeZoneNotice';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsConnected } from '@/hooks/useIsConnected';
import { useTranslation } from '@/localization/useTranslation';
import { layoutSizes } from '@/styles/layoutSizes';

import { useHistoryQuery } from '../historyQueries';
import { QueryError } from '../InlineMessage/QueryError';
import { PeriodNavigator } from '../PeriodNavigator/PeriodNavigator';
import { PeriodTotals, PeriodTotalsSkeleton } from '../PeriodTotals/PeriodTotals';
import type { PeriodSelection } from '../useHistoryPeriod';
import { PeriodChart } from './PeriodChart';
import { PANEL_HEIGHT, styles } from './PeriodOverview.styles';

interface PeriodOverviewProps {
  thermostatId: string;
  timeZone: string;
  selection: PeriodSelection;
}

export function PeriodOverview({ thermostatId, timeZone, selection }: PeriodOverviewProps) {
  const t = useTranslation();
  const format = useFormatters(timeZone);
  const isConnected = useIsConnected();
  const query = useHistoryQuery(thermostatId, selection.period);
  const { data, isPlaceholderData } = query;

  if (query.isPending) return <PeriodOverviewSkeleton />;
  return (
    <>
      {query.isRefetchError && isConnected && (
        <NoticeBanner
          tone="warning"
          message={t('history.refreshFailed', {
            time: format.formatClockTime(query.data.history.asOf),
          })}
          action={{ label: t('common.retry'), loading: query.isFetching, onPress: query.refetch }}
        />
      )}
      <SurfacePanel padded style={styles.panel}>
        <PeriodNavigator selection={selection} firstDate={data?.history.firstDate} />
        <View
          aria-busy={isPlaceholderData}
          style={[styles.chart, isPlaceholderData && styles.stale]}
        >
          {data ? (
            <PeriodChart
              {...data}
              thermostatId={thermostatId}
              timeZone={timeZone}
              onOpenPeriod={selection.openPeriod}
            />
          ) : (
            <QueryError title={t('history.loadFailed')} query={query} />
          )}
        </View>
        <TimeZoneNotice timeZone={timeZone} />
      </SurfacePanel>
      {data && data.history.summaries.length > 0 && (
        <View style={isPlaceholderData && styles.stale}>
          <PeriodTotals {...data} />
        </View>
      )}
    </>
  );
}

export function PeriodOverviewSkeleton() {
  const t = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.skeleton}>
      <SkeletonBlock height={PANEL_HEIGHT} radius={layoutSizes.radius.card} />
      <PeriodTotalsSkeleton />
    </View>
  );
}
