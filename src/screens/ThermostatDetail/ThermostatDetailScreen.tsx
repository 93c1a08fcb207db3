import type { ReactElement } from 'react';

import { AlertBanners } from '@/components/AlertBanners/AlertBanners';
import { NoticeBanner } from '@/components/NoticeBanner/NoticeBanner';
import { SkeletonBlock } from '@/components/SkeletonBlock/SkeletonBlock';
import {
  type LoadedThermostat,
  ThermostatLoader,
} from '@/components/ThermostatLoader/ThermostatLoader';
import { ThermostatScreenLayout } from '@/components/ThermostatScreenLayout/ThermostatScreenLayout';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useTranslation } from '@/localization/useTranslation';
import { layoutSizes } from '@/styles/layoutSizes';

import { DetailLinks } from './DetailLinks';
import { ModeSelector } from './ModeSelector';
import { ModeStatus } from './ModeStatus/ModeStatus';
import { PowerSwitch } from './PowerSwitch';
import { SetbackButtons } from './Setback/SetbackButtons';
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
      <ModeStatus thermostat={thermostat} home={home} />
      <SetbackButtons thermostat={thermostat} home={home} />
      <DetailLinks thermostatId={thermostat.id} />
      <TodayBands thermostat={thermostat} home={home} />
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
