import { useState } from 'react';

import type { Thermostat } from '@/api/generated';
import { ConfirmSheet } from '@/components/ConfirmSheet/ConfirmSheet';
import { SurfacePanel } from '@/components/SurfacePanel/SurfacePanel';
import { SwitchRow } from '@/components/SwitchRow/SwitchRow';
import { useFormatters } from '@/hooks/useFormatters';
import { useHomeThermostats } from '@/hooks/useHomeThermostats';
import type { SheetProps } from '@/hooks/useSheetState';
import { useTranslation } from '@/localization/useTranslation';
import { hasSameHoliday } from '@/utils/hasSameHoliday';

interface CancelHolidaySheetProps extends SheetProps {
  currentRoom: Thermostat;
  selectedRooms?: Thermostat[];
  /** The initial value of the switch that adds the other rooms with `currentRoom`'s holiday. */
  preselectsOtherRooms?: boolean;
  onConfirm: (rooms: Thermostat[]) => void;
}

export function CancelHolidaySheet({
  currentRoom,
  selectedRooms = [currentRoom],
  preselectsOtherRooms = true,
  onConfirm,
  ...sheetProps
}: CancelHolidaySheetProps) {
  const t = useTranslation();
  const { formatList } = useFormatters();
  const [includesOtherRooms, setIncludesOtherRooms] = useState(preselectsOtherRooms);
  const otherRooms = useHomeThermostats(currentRoom.homeId).filter(
    (room) => hasSameHoliday(currentRoom, room) && !selectedRooms.some(({ id }) => id === room.id),
  );
  const rooms = includesOtherRooms ? [...selectedRooms, ...otherRooms] : selectedRooms;

  return (
    <ConfirmSheet
      {...sheetProps}
      title={t('holiday.cancelTitle')}
      message={t('holiday.cancelMessage', { names: formatList(rooms.map(({ name }) => name)) })}
      confirmLabel={t('holiday.confirmCancel')}
      cancelLabel={t('holiday.keep')}
      destructive
      onConfirm={() => onConfirm(rooms)}
    >
      {otherRooms.length > 0 && (
        <SurfacePanel>
          <SwitchRow
            label={t('holiday.everyRoom')}
            value={includesOtherRooms}
            onChange={setIncludesOtherRooms}
          />
        </SurfacePanel>
      )}
    </ConfirmSheet>
  );
}
