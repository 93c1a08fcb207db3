import { SegmentedControl } from '@/components/SegmentedControl/SegmentedControl';
import { SkeletonBlock } from '@/components/SkeletonBlock/SkeletonBlock';
import {
  ThermostatLoader,
  type LoadedThermostat,
} from '@/components/ThermostatLoader/ThermostatLoader';
import { ThermostatScreenLayout } from '@/components/ThermostatScreenLayout/ThermostatScreenLayout';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useTranslation } from '@/localization/useTranslation';
import { layoutSizes } from '@/styles/layoutSizes';

import { ActivityList } from './ActivityList/ActivityList';
import { PERIOD_UNITS } from './historyPeriod';
import { useLiveRefetch } from './historyQueries';
import { PeriodOverview, PeriodOverviewSkeleton } from './PeriodOverview/PeriodOverview';
import { useHistoryPeriod } from './useHistoryPeriod';

export function HistoryScreen() {
  const t = useTranslation();
  const skeleton = (
    <>
      <SkeletonBlock height={layoutSizes.touchTarget} />
      <PeriodOverviewSkeleton />
    </>
  );
  return (
    <ThermostatLoader title={t('history.title')} skeleton={skeleton}>
      {(loaded) => <HistoryContent {...loaded} />}
    </ThermostatLoader>
  );
}

function HistoryContent({ thermostat, home }: LoadedThermostat) {
  const t = useTranslation();
  const pullToRefresh = usePullToRefresh();
  const selection = useHistoryPeriod(home.timeZone, thermostat.createdAt);
  const { period } = selection;
  useLiveRefetch(thermostat.id, selection.isCurrent);

  return (
    <ThermostatScreenLayout thermostat={thermostat} title={t('history.title')} {...pullToRefresh}>
      <SegmentedControl
        label={t('history.periodLabel')}
        options={PERIOD_UNITS.map((unit) => ({ value: unit, label: t(`history.units.${unit}`) }))}
        value={period.unit}
        onChange={selection.setUnit}
      />
      <PeriodOverview thermostatId={thermostat.id} timeZone={home.timeZone} selection={selection} />
      <ActivityList thermostatId={thermostat.id} timeZone={home.timeZone} period={period} />
    </ThermostatScreenLayout>
  );
}
