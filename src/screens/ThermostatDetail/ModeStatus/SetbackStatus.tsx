import { type ReactElement, useState } from 'react';

import type { Thermostat } from '@/api/generated';
import type { LoadedThermostat } from '@/components/ThermostatLoader/ThermostatLoader';
import { useFormatters } from '@/hooks/useFormatters';
import { useHomeThermostats } from '@/hooks/useHomeThermostats';
import { useServerTime } from '@/hooks/useServerTime';
import { useTranslation } from '@/localization/useTranslation';

import { AUTO_MODE_COMMAND, submitRoomCommands } from '../detailCommands';
import type { Setback } from '../Setback/setbackPlan';
import { useSetbackFormatter } from '../Setback/useSetbackFormatter';
import { useHeatingControls } from '../useHeatingControls';
import { CancelSetbackSheet } from './CancelSetbackSheet';
import { StatusPanel } from './StatusPanel';
import { useStatusText } from './useStatusText';

/** Shows a scheduled or running setback, and cancels it here or in every room that has it. */
export function SetbackStatus({
  thermostat,
  home,
  setback,
}: LoadedThermostat & { setback: Setback }): ReactElement {
  const t = useTranslation();
  const format = useFormatters(home.timeZone);
  const formatSetback = useSetbackFormatter(home.timeZone);
  const now = useServerTime();
  const controls = useHeatingControls(thermostat);
  const { nextChange } = useStatusText({ thermostat, home }, setback.manualUntil);
  const [isChoosingRooms, setIsChoosingRooms] = useState(false);
  const { manualReason } = setback;
  const otherRooms = useHomeThermostats(home.id).filter(
    (room) => room.id !== thermostat.id && room.manualReason === manualReason,
  );
  const allRooms = [thermostat, ...otherRooms];
  const isRunning = thermostat.mode === 'tempManual';
  const cancelLabel = t(`detail.setback.${manualReason}.cancel`);
  const runningTitle = t(`detail.setback.${manualReason}.activeUntil`, {
    time: format.formatNearbyTime(setback.manualUntil, now),
  });

  function cancelSetback(rooms: Thermostat[]): void {
    setIsChoosingRooms(false);
    void submitRoomCommands(rooms.map((room) => ({ thermostat: room, input: AUTO_MODE_COMMAND })));
  }

  return (
    <>
      <StatusPanel
        title={isRunning ? runningTitle : t('detail.setback.scheduledTitle')}
        details={[isRunning ? nextChange : formatSetback(setback)]}
        action={{
          ...controls,
          variant: 'outline',
          label: t('common.cancel'),
          accessibilityLabel: cancelLabel,
          onPress: () =>
            otherRooms.length > 0 ? setIsChoosingRooms(true) : cancelSetback(allRooms),
        }}
      />
      <CancelSetbackSheet
        visible={isChoosingRooms}
        title={cancelLabel}
        currentRoom={thermostat}
        allRooms={allRooms}
        onConfirm={cancelSetback}
        onClose={() => setIsChoosingRooms(false)}
      />
    </>
  );
}
