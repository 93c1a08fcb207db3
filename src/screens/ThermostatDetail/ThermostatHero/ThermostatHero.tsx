import { type ReactElement, useState } from 'react';

import { submitSetpoint } from '@/commands/submitCommand';
import { GradientPanel } from '@/components/GradientPanel/GradientPanel';
import { TemperatureStepper } from '@/components/TemperatureStepper/TemperatureStepper';
import type { DisplayedThermostat } from '@/hooks/useThermostat';
import { useTranslation } from '@/localization/useTranslation';
import { playLimitHaptic, playSelectionHaptic } from '@/utils/haptics';
import { getThermostatGradient } from '@/utils/thermostatAppearance';

import { warnIfSetbackIsReplaced } from '../detailCommands';
import { SetpointDial } from '../SetpointDial/SetpointDial';
import { useHeatingControls } from '../useHeatingControls';
import { HeroReadout } from './HeroReadout';
import { HeroStatusRow } from './HeroStatusRow';
import { styles } from './ThermostatHero.styles';

function getCaptionKey({ isPending, setpointC, mode }: DisplayedThermostat) {
  if (isPending) return 'commands.sending';
  if (setpointC === null) return 'homeList.card.noFrostProtection';
  return mode === 'holiday' ? 'holiday.antifreeze' : 'detail.hero.target';
}

export function ThermostatHero({ thermostat }: { thermostat: DisplayedThermostat }): ReactElement {
  const t = useTranslation();
  const controls = useHeatingControls(thermostat);
  const [previewC, setPreviewC] = useState<number | null>(null);
  const { measuredC, setpointRange, isPending } = thermostat;
  const isDragging = previewC !== null;

  function previewSetpoint(setpointC: number | null): void {
    setPreviewC(setpointC);
    if (setpointC === setpointRange.minC || setpointC === setpointRange.maxC) playLimitHaptic();
    else if (setpointC !== null) playSelectionHaptic();
  }

  function changeSetpoint(setpointC: number): void {
    warnIfSetbackIsReplaced(thermostat);
    submitSetpoint(thermostat.id, setpointC);
  }

  return (
    <GradientPanel gradient={getThermostatGradient(thermostat)} style={styles.panel}>
      <HeroStatusRow thermostat={thermostat} />
      <SetpointDial
        setpointC={thermostat.setpointC}
        measuredC={measuredC}
        range={setpointRange}
        disabled={controls.disabled || thermostat.setpointC === null}
        isDragging={isDragging}
        onPreview={previewSetpoint}
        onChange={changeSetpoint}
      >
        <HeroReadout
          label={t(isDragging ? 'detail.hero.target' : 'detail.hero.inside')}
          temperatureC={previewC ?? measuredC}
        />
      </SetpointDial>
      <TemperatureStepper
        {...setpointRange}
        {...controls}
        label={t('detail.hero.target')}
        caption={t(getCaptionKey(thermostat))}
        valueC={previewC ?? thermostat.setpointC}
        pending={isPending}
        onGradient
        onChange={changeSetpoint}
      />
    </GradientPanel>
  );
}
