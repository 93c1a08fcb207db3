import ListChecks from 'lucide-react-native/icons/list-checks';

import { ActionButton } from '@/components/ActionButton/ActionButton';
import { SectionTitle } from '@/components/SectionTitle/SectionTitle';
import { SkeletonBlock } from '@/components/SkeletonBlock/SkeletonBlock';
import { SurfacePanel } from '@/components/SurfacePanel/SurfacePanel';
import { useConnectionBlock } from '@/hooks/useConnectionBlock';
import { useTranslation } from '@/localization/useTranslation';
import { showErrorToast } from '@/store/showErrorToast';
import { layoutSizes } from '@/styles/layoutSizes';

import type { HistoryPeriod } from '../historyPeriod';
import { useActivityQuery } from '../historyQueries';
import { InlineMessage } from '../InlineMessage/InlineMessage';
import { QueryError } from '../InlineMessage/QueryError';
import { ActivityRow } from './ActivityRow';

interface ActivityListProps {
  thermostatId: string;
  timeZone: string;
  period: HistoryPeriod;
}

export function ActivityList(props: ActivityListProps) {
  const t = useTranslation();
  return (
    <>
      <SectionTitle large title={t('history.activity.title')} />
      <ActivityEntries {...props} />
    </>
  );
}

function ActivityEntries({ thermostatId, timeZone, period }: ActivityListProps) {
  const t = useTranslation();
  const connectionBlock = useConnectionBlock();
  const query = useActivityQuery(thermostatId, period);

  async function loadEarlierEntries(): Promise<void> {
    const { isFetchNextPageError, error } = await query.fetchNextPage();
    if (isFetchNextPageError) showErrorToast(error);
  }

  if (query.isPending) return <SkeletonBlock height={3 * layoutSizes.controlHeight} />;
  const entries = query.data?.pages.flatMap((page) => page.entries);
  return (
    <>
      <SurfacePanel>
        {!entries && <QueryError title={t('history.activity.loadFailed')} query={query} />}
        {entries?.length === 0 && (
          <InlineMessage
            icon={ListChecks}
            title={t('history.activity.emptyTitle')}
            message={t('history.activity.emptyMessage')}
          />
        )}
        {entries?.map((entry) => (
          <ActivityRow
            key={entry.id}
            entry={entry}
            timeZone={timeZone}
            showDate={period.unit !== 'day'}
          />
        ))}
      </SurfacePanel>
      {query.hasNextPage && (
        <ActionButton
          variant="outline"
          label={t('history.activity.showEarlier')}
          loading={query.isFetchingNextPage}
          onPress={() => void loadEarlierEntries()}
          {...connectionBlock}
        />
      )}
    </>
  );
}
