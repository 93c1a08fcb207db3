import type { ReactElement } from 'react';

import type { Thermostat } from '@/api/generated';
import type { DisabledProps } from '@/components/PressableSurface/PressableSurface';
import {
  describeUnavailableRoom,
  type RoomDescription,
} from '@/components/RoomPicker/describeRoom';
import { RoomPicker } from '@/components/RoomPicker/RoomPicker';
import { SectionTitle } from '@/components/SectionTitle/SectionTitle';
import { useActionTexts } from '@/hooks/useActionTexts';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslation } from '@/localization/useTranslation';
import { getOpenHoliday } from '@/utils/getOpenHoliday';
import { fitSetpointToRange } from '@/utils/setpointRange';

import { heatsDuringHoliday } from './holidayDraft';
import type { HolidayForm } from './useHolidayForm';

export function HolidayRooms({
  form,
  ...disabledProps
}: { form: HolidayForm } & DisabledProps): ReactElement {
  const t = useTranslation();
  const { formatCompactDegrees } = useFormatters();
  const { formatTitle } = useActionTexts(form.home);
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
    const texts = [
      setpointText,
      ...(replacesHoliday ? [t('holiday.replacesHoliday')] : []),
      ...room.actions.filter((action) => heatsDuringHoliday(action, draft)).map(formatTitle),
    ];
    return { text: texts.join(' · ') };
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
