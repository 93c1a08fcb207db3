import type { ReactElement } from 'react';

import { ActionList } from '@/components/ActionList/ActionList';
import { useActionSheets } from '@/components/ActionSheets/useActionSheets';
import { AlertBanners } from '@/components/AlertBanners/AlertBanners';
import { NoticeBanner } from '@/components/NoticeBanner/NoticeBanner';
import { SkeletonBlock } from '@/components/SkeletonBlock/SkeletonBlock';
import {
  type LoadedThermostat,
  ThermostatLoader,
} from '@/components/ThermostatLoader/ThermostatLoader';
import { ThermostatScreenLayout } from '@/components/ThermostatScreenLayout/ThermostatScreenLayout';
import { TimeZoneNotice } from '@/components/TimeZoneNotice/TimeZoneNotice';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useTranslation } from '@/localization/useTranslation';
import { layoutSizes } from '@/styles/layoutSizes';

import { ActionButtons } from './ActionButtons';
import { DetailLinks } from './DetailLinks';
import { ModeSelector } from './ModeSelector';
import { getStatusAction } from './ModeStatus/ActionStatus';
import { ModeStatus } from './ModeStatus/ModeStatus';
import { PowerSwitch } from './PowerSwitch';
import { ThermostatHero } from './ThermostatHero/ThermostatHero';
import { TodayBands } from './TodayBands/TodayBands';

function DetailSkeleton(): ReactElement {
  return (
    <>
      <SkeletonBlock height={324} radius={layoutSizes.radius.card} />
      <SkeletonBlock height={layoutSizes.touchTarget} radius={layoutSizes.radius.round} />
      <SkeletonBlock height={72} radius={layoutSizes.radius.row} />
      <SkeletonBlock height={layoutSizes.touchTarget} radius={layoutSizes.radius.round} />
      <SkeletonBlock height={88} radius={layoutSizes.radius.row} />
    </>
  );
}

function DetailContent({ thermostat, home }: LoadedThermostat): ReactElement {
  const t = useTranslation();
  const pullToRefresh = usePullToRefresh();
  const { openSheet, sheets } = useActionSheets(home, thermostat);
  const statusActionId = getStatusAction(thermostat)?.id;

  return (
    <ThermostatScreenLayout
      {...pullToRefresh}
      thermostat={thermostat}
      trailing={<PowerSwitch thermostat={thermostat} />}
      hero={
        <>
          <AlertBanners thermostats={[thermostat]} />
          {thermostat.fault && (
            <NoticeBanner tone="danger" message={t(`thermostat.faults.${thermostat.fault}`)} />
          )}
          <ThermostatHero thermostat={thermostat} />
        </>
      }
    >
      <ModeSelector thermostat={thermostat} home={home} />
      <ModeStatus thermostat={thermostat} home={home} openSheet={openSheet} />
      <ActionButtons thermostat={thermostat} openSheet={openSheet} />
      <DetailLinks thermostatId={thermostat.id} />
      <TimeZoneNotice timeZone={home.timeZone} />
      <ActionList
        actions={thermostat.actions.filter(({ id }) => id !== statusActionId)}
        home={home}
        onSelect={(action) => openSheet('manage', action)}
      />
      <TodayBands thermostat={thermostat} home={home} />
      {sheets}
    </ThermostatScreenLayout>
  );
}

export function ThermostatDetailScreen(): ReactElement {
  return (
    <ThermostatLoader skeleton={<DetailSkeleton />}>
      {(loaded) => <DetailContent {...loaded} />}
    </ThermostatLoader>
  );
}
