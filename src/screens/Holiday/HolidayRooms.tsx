import type { ReactElement } from 'react';

import type { Thermostat } from '@/api/generated';
import type { DisabledProps } from '@/components/PressableSurface/PressableSurface';
import {
  describeUnavailableRoom,
  type RoomDescription,
} from '@/components/RoomPicker/describeRoom';
import { RoomPicker } from '@/components/RoomPicker/RoomPicker';
import { SectionTitle } from '@/components/SectionTitle/SectionTitle';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslation } from '@/localization/useTranslation';
import { getOpenHoliday } from '@/utils/getOpenHoliday';
import { fitSetpointToRange } from '@/utils/setpointRange';

import type { HolidayForm } from './useHolidayForm';

export function HolidayRooms({
  form,
  ...disabledProps
}: { form: HolidayForm } & DisabledProps): ReactElement {
  const t = useTranslation();
  const { formatCompactDegrees } = useFormatters();
  const { draft, selectedIds, savedHoliday } = form;

  function describeRoom(room: Thermostat): RoomDescription {
    const unavailableDescription = describeUnavailableRoom(room, t);
    if (unavailableDescription) return unavailableDescription;
    const holiday = getOpenHoliday(room);
    if (!selectedIds.includes(room.id))
      return { text: t(holiday ? 'holiday.keepsHoliday' : 'actions.effects.noChange') };
    const temperature = formatCompactDegrees(
      fitSetpointToRange(draft.antifreezeC, room.setpointRange),
    );
    const setpointText =
      draft.action === 'off'
        ? t('homeList.card.heatingOff')
        : t('actions.antifreezeAt', { temperature });
    const replacesHoliday = holiday !== null && holiday.id !== savedHoliday?.id;
    return {
      text: replacesHoliday ? `${setpointText} · ${t('holiday.replacesHoliday')}` : setpointText,
    };
  }

  return (
    <>
      <SectionTitle title={t('actions.rooms.title')} />
      <RoomPicker
        rooms={form.rooms}
        selectedIds={selectedIds}
        onChange={form.setChosenIds}
        describeRoom={describeRoom}
        {...disabledProps}
      />
    </>
  );
}
