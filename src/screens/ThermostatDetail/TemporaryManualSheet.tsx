import { type ReactElement, useState } from 'react';

import { LIMITS } from '@/api/limits';
import { submitCommand } from '@/commands/submitCommand';
import { ActionButton } from '@/components/ActionButton/ActionButton';
import { BottomSheet } from '@/components/BottomSheet/BottomSheet';
import { SurfacePanel } from '@/components/SurfacePanel/SurfacePanel';
import { TemperatureStepper } from '@/components/TemperatureStepper/TemperatureStepper';
import type { LoadedThermostat } from '@/components/ThermostatLoader/ThermostatLoader';
import { useFormatters } from '@/hooks/useFormatters';
import type { SheetProps } from '@/hooks/useSheetState';
import { useTranslation } from '@/localization/useTranslation';
import { getServerTime } from '@/store/useSnapshotStore';

import { addMinutes } from './addMinutes';
import { EndTimeField } from './EndTimeField';
import { useHeatingControls } from './useHeatingControls';

export function TemporaryManualSheet({
  thermostat,
  home,
  ...sheetProps
}: LoadedThermostat & SheetProps): ReactElement {
  const t = useTranslation();
  const format = useFormatters(home.timeZone);
  const controls = useHeatingControls(thermostat);
  const [startTime] = useState(() => new Date(getServerTime()));
  const [setpointC, setSetpointC] = useState(
    thermostat.setpointC ?? thermostat.currentBand.setpointC,
  );
  const [endTime, setEndTime] = useState(
    // During a setback, manualUntil is the end of that setback.
    thermostat.mode === 'tempManual' && !thermostat.activeAction && thermostat.manualUntil
      ? new Date(thermostat.manualUntil)
      : addMinutes(startTime, LIMITS.defaultManualMinutes),
  );

  function submitMode(): void {
    sheetProps.onClose();
    void submitCommand(thermostat.id, {
      kind: 'mode',
      payload: { mode: 'tempManual', setpointC, manualUntil: endTime.toISOString() },
    });
  }

  const submitLabel = t('detail.keepUntil', {
    temperature: format.formatDegrees(setpointC),
    time: format.formatNearbyTime(endTime, startTime),
  });

  return (
    <BottomSheet
      {...sheetProps}
      title={t('detail.temporary.title')}
      subtitle={controls.disabledReason ?? t('detail.temporary.message')}
      footer={<ActionButton {...controls} label={submitLabel} onPress={submitMode} />}
    >
      <SurfacePanel padded>
        <TemperatureStepper
          {...thermostat.setpointRange}
          label={t('detail.temporary.target')}
          caption={t('detail.hero.target')}
          valueC={setpointC}
          onChange={setSetpointC}
        />
      </SurfacePanel>
      <EndTimeField
        label={t('detail.endTime.until')}
        startTime={startTime}
        endTime={endTime}
        latestEndTime={new Date(thermostat.latestManualUntil)}
        timeZone={home.timeZone}
        onChange={setEndTime}
      />
    </BottomSheet>
  );
}
