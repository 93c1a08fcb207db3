import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { submitSetpoint } from '@/commands/submitCommand';
import { GradientPanel } from '@/components/GradientPanel/GradientPanel';
import { TemperatureStepper } from '@/components/TemperatureStepper/TemperatureStepper';
import type { DisplayedThermostat } from '@/hooks/useThermostat';
import { useTranslation } from '@/localization/useTranslation';
import { getHeldSetpoint, getPreheat, isWindowPaused } from '@/utils/deviceStates';
import { playLimitHaptic, playSelectionHaptic } from '@/utils/haptics';
import { getThermostatGradient } from '@/utils/thermostatAppearance';

import { SetpointDial } from '../SetpointDial/SetpointDial';
import { isSetpointLocked, useSetpointControls } from '../useHeatingControls';
import { HeroReadout } from './HeroReadout';
import { HeroStatusRow } from './HeroStatusRow';
import { styles } from './ThermostatHero.styles';

function getCaptionKey(thermostat: DisplayedThermostat) {
  if (thermostat.isPending) return 'commands.sending';
  if (getPreheat(thermostat) || isWindowPaused(thermostat)) return 'detail.hero.target';
  if (thermostat.setpointC === null) return 'homeList.card.noFrostProtection';
  return isSetpointLocked(thermostat) ? 'holiday.antifreeze' : 'detail.hero.target';
}

export function ThermostatHero({ thermostat }: { thermostat: DisplayedThermostat }): ReactElement {
  const t = useTranslation();
  const controls = useSetpointControls(thermostat);
  const [previewC, setPreviewC] = useState<number | null>(null);
  const { measuredC, setpointRange, isPending } = thermostat;
  const hasDial = thermostat.powered && !isSetpointLocked(thermostat);
  const heldC = getHeldSetpoint(thermostat);
  const isDragging = previewC !== null;

  function previewSetpoint(setpointC: number | null): void {
    setPreviewC(setpointC);
    if (setpointC === setpointRange.minC || setpointC === setpointRange.maxC) playLimitHaptic();
    else if (setpointC !== null) playSelectionHaptic();
  }

  function changeSetpoint(setpointC: number): void {
    submitSetpoint(thermostat.id, setpointC);
  }

  return (
    <GradientPanel gradient={getThermostatGradient(thermostat)} style={styles.panel}>
      <HeroStatusRow thermostat={thermostat} />
      {hasDial ? (
        <SetpointDial
          setpointC={heldC}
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
      ) : (
        <View style={styles.readoutWithoutDial}>
          <HeroReadout label={t('detail.hero.inside')} temperatureC={measuredC} />
        </View>
      )}
      <TemperatureStepper
        {...setpointRange}
        {...controls}
        label={t('detail.hero.target')}
        caption={t(getCaptionKey(thermostat))}
        valueC={previewC ?? heldC}
        pending={isPending}
        onGradient
        onChange={changeSetpoint}
      />
    </GradientPanel>
  );
}
