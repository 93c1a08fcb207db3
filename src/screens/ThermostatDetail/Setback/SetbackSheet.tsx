import { type ReactElement, useState } from 'react';

import type { ManualReason, SetbackProposal } from '@/api/generated';
import { ActionButton } from '@/components/ActionButton/ActionButton';
import { AppText } from '@/components/AppText/AppText';
import { BottomSheet } from '@/components/BottomSheet/BottomSheet';
import { NoticeBanner } from '@/components/NoticeBanner/NoticeBanner';
import { SurfacePanel } from '@/components/SurfacePanel/SurfacePanel';
import { TemperatureStepper } from '@/components/TemperatureStepper/TemperatureStepper';
import type { LoadedThermostat } from '@/components/ThermostatLoader/ThermostatLoader';
import { useFormatters } from '@/hooks/useFormatters';
import type { SheetProps } from '@/hooks/useSheetState';
import { useTranslation } from '@/localization/useTranslation';
import { getServerTime } from '@/store/useSnapshotStore';

import { submitRoomCommands } from '../detailCommands';
import { EndTimeField } from '../EndTimeField';
import { useHeatingControls } from '../useHeatingControls';
import { RoomPlanRow } from './RoomPlanRow';
import { hasOtherManualSetting } from './setbackPlan';
import { useSetbackForm } from './useSetbackForm';

interface SetbackSheetProps extends LoadedThermostat, SheetProps {
  reason: ManualReason;
  proposal: SetbackProposal;
}

export function SetbackSheet({
  thermostat,
  home,
  reason,
  proposal,
  ...sheetProps
}: SetbackSheetProps): ReactElement {
  const t = useTranslation();
  const format = useFormatters(home.timeZone);
  const controls = useHeatingControls(thermostat);
  const [openTime] = useState(getServerTime);
  const { adjustments, roomPlans, commands, adjustSetback, selectRoom } = useSetbackForm(
    thermostat,
    reason,
  );
  const values = { ...proposal, ...adjustments };
  const replacedNames = commands
    .map((command) => command.thermostat)
    .filter((room) => hasOtherManualSetting(room, reason) || room.extendUntil !== null)
    .map((room) => room.name);
  const isLengthened = Date.parse(values.manualUntil) > Date.parse(proposal.manualUntil);

  function submitSetbacks(): void {
    sheetProps.onClose();
    void submitRoomCommands(commands);
  }

  const submitButton = (
    <ActionButton
      label={
        commands.length > 0
          ? t('detail.setback.apply', { count: commands.length })
          : t('detail.setback.chooseRoom')
      }
      disabled={controls.disabled || commands.length === 0}
      onPress={submitSetbacks}
    />
  );

  return (
    <BottomSheet
      {...sheetProps}
      title={t(`detail.setback.${reason}.title`)}
      subtitle={controls.disabledReason ?? t(`detail.setback.${reason}.message`)}
      footer={submitButton}
    >
      <SurfacePanel padded>
        <TemperatureStepper
          {...thermostat.setpointRange}
          maxC={values.maxSetpointC}
          label={t('detail.setback.temperature')}
          caption={t('detail.setback.temperature')}
          valueC={values.setpointC}
          onChange={(setpointC) => adjustSetback({ setpointC })}
        />
      </SurfacePanel>
      <EndTimeField
        presetKind={reason === 'homeLate' ? 'clockTime' : 'duration'}
        label={t(`detail.setback.${reason}.until`)}
        startTime={new Date(values.manualFrom ?? openTime)}
        endTime={new Date(values.manualUntil)}
        latestEndTime={new Date(thermostat.latestManualUntil)}
        timeZone={home.timeZone}
        onChange={(endTime) => adjustSetback({ manualUntil: endTime.toISOString() })}
      />
      <SurfacePanel role="group" aria-label={t('detail.setback.rooms')}>
        {roomPlans.map((plan) => (
          <RoomPlanRow
            key={plan.thermostat.id}
            plan={plan}
            timeZone={home.timeZone}
            onSelect={selectRoom}
          />
        ))}
      </SurfacePanel>
      {isLengthened && (
        <AppText variant="secondary" color="textMuted">
          {t('detail.setback.coolerBands')}
        </AppText>
      )}
      {replacedNames.length > 0 && (
        <NoticeBanner
          message={t('detail.setback.replacesManual', { names: format.formatList(replacedNames) })}
        />
      )}
    </BottomSheet>
  );
}
