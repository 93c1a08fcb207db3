import { router } from 'expo-router';

import { ListRow } from '@/components/ListRow/ListRow';
import { PoweredOffBanner } from '@/components/PoweredOffBanner/PoweredOffBanner';
import { SectionTitle } from '@/components/SectionTitle/SectionTitle';
import { SkeletonBlock } from '@/components/SkeletonBlock/SkeletonBlock';
import { SurfacePanel } from '@/components/SurfacePanel/SurfacePanel';
import {
  ThermostatLoader,
  type LoadedThermostat,
} from '@/components/ThermostatLoader/ThermostatLoader';
import { ThermostatScreenLayout } from '@/components/ThermostatScreenLayout/ThermostatScreenLayout';
import { UnpairButton } from '@/components/UnpairButton/UnpairButton';
import { useControlBlock } from '@/hooks/useControlBlock';
import { useIsOwner } from '@/hooks/useIsOwner';
import { useThermostatBridge } from '@/hooks/useThermostatBridge';
import { useTranslation } from '@/localization/useTranslation';
import { layoutSizes } from '@/styles/layoutSizes';
import { isolateText } from '@/utils/bidirectionalText';

import { BatteryRow } from './BatteryRow';
import { EcoSection } from './EcoSection';
import { FeatureSection } from './FeatureSection';
import { NameSection } from './NameSection';
import { OffsetSection } from './OffsetSection';

const skeleton = (
  <>
    <SkeletonBlock height={56} />
    <SkeletonBlock height={122} radius={layoutSizes.radius.card} />
    <SkeletonBlock height={90} radius={layoutSizes.radius.card} />
    <SkeletonBlock height={108} />
  </>
);

export function ThermostatSettingsScreen() {
  const t = useTranslation();
  return (
    <ThermostatLoader title={t('settings.title')} skeleton={skeleton}>
      {(loaded) => <SettingsSections {...loaded} />}
    </ThermostatLoader>
  );
}

function SettingsSections({ thermostat, home }: LoadedThermostat) {
  const t = useTranslation();
  const isOwner = useIsOwner(home);
  const block = useControlBlock(thermostat);
  const bridge = useThermostatBridge(thermostat);
  const disabledProps = { disabled: block !== null, disabledReason: block?.message };

  return (
    <ThermostatScreenLayout thermostat={thermostat} title={t('settings.title')}>
      <PoweredOffBanner thermostat={thermostat} />
      <NameSection thermostat={thermostat} />
      <FeatureSection thermostat={thermostat} feature="preheat" {...disabledProps} />
      <FeatureSection thermostat={thermostat} feature="windowPause" {...disabledProps} />
      <OffsetSection thermostat={thermostat} {...disabledProps} />
      <EcoSection thermostat={thermostat} {...disabledProps} />
      <SectionTitle title={t('settings.device.title')} />
      <SurfacePanel>
        {bridge && (
          <ListRow
            title={t('devices.title')}
            onPress={() => router.navigate(`/homes/${home.id}/rooms/${thermostat.id}`)}
          />
        )}
        <ListRow title={t('settings.device.serial')} value={thermostat.serial} />
        <ListRow
          title={t('settings.device.firmware')}
          value={isolateText(thermostat.firmwareVersion || t('settings.device.unknownFirmware'))}
        />
        {thermostat.battery && <BatteryRow battery={thermostat.battery} />}
      </SurfacePanel>
      {isOwner && <UnpairButton thermostat={thermostat} />}
    </ThermostatScreenLayout>
  );
}
