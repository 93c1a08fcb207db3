import { type ReactElement, useState } from 'react';

import type { Holiday, Thermostat } from '@/api/generated';
import type { CommandInput } from '@/commands/commandInput';
import { CancelHolidaySheet } from '@/components/CancelHolidaySheet/CancelHolidaySheet';
import type { LoadedThermostat } from '@/components/ThermostatLoader/ThermostatLoader';
import { useControlBlock } from '@/hooks/useControlBlock';
import { type Formatters, useFormatters } from '@/hooks/useFormatters';
import { useSheetState } from '@/hooks/useSheetState';
import type { Translate } from '@/localization/types';
import { useTranslation } from '@/localization/useTranslation';

import { submitRoomCommands } from '../detailCommands';
import { StatusPanel } from './StatusPanel';

const CANCEL_COMMAND: CommandInput = { kind: 'cancelHoliday', payload: {} };

function describeHoliday(
  holiday: Holiday,
  t: Translate,
  format: Formatters,
): { title: string; message: string } {
  const isOff = holiday.action === 'off';
  const start = format.formatDateTime(holiday.startAt);
  const end = format.formatDateTime(holiday.endAt);
  if (holiday.status === 'active') {
    return {
      title: t('detail.holiday.activeTitle', { time: end }),
      message: t(isOff ? 'detail.holiday.activeOff' : 'detail.holiday.activeAntifreeze'),
    };
  }
  const temperature = format.formatDegrees(holiday.antifreezeC);
  return {
    title: t('detail.holiday.scheduledTitle'),
    message: isOff
      ? t('detail.holiday.scheduledOff', { start, end })
      : t('detail.holiday.scheduledAntifreeze', { temperature, start, end }),
  };
}

export function HolidayStatus({
  thermostat,
  home,
  holiday,
}: LoadedThermostat & { holiday: Holiday }): ReactElement {
  const t = useTranslation();
  const format = useFormatters(home.timeZone);
  const block = useControlBlock(thermostat);
  const sheet = useSheetState();
  const [isCancelling, setIsCancelling] = useState(false);

  const { title, message } = describeHoliday(holiday, t, format);

  async function cancelHoliday(rooms: Thermostat[]): Promise<void> {
    sheet.props.onClose();
    setIsCancelling(true);
    await submitRoomCommands(rooms.map((room) => ({ thermostat: room, input: CANCEL_COMMAND })));
    setIsCancelling(false);
  }

  return (
    <>
      <StatusPanel
        title={title}
        details={[message]}
        action={{
          variant: 'outline',
          label: t('holiday.cancel'),
          loading: isCancelling,
          disabled: block !== null,
          disabledReason: block?.message,
          onPress: sheet.open,
        }}
      />
      <CancelHolidaySheet
        key={sheet.key}
        {...sheet.props}
        currentRoom={thermostat}
        onConfirm={(rooms) => void cancelHoliday(rooms)}
      />
    </>
  );
}
