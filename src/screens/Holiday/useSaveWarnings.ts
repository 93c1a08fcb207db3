import { useActionTexts } from '@/hooks/useActionTexts';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslation } from '@/localization/useTranslation';
import { listHomeActions, listRoomsWithAction } from '@/utils/homeActions';

import type { HolidayForm } from './useHolidayForm';

/** Returns the texts of the confirmation that a save needs, or null if it needs none. */
export function useSaveWarnings({ home, now, draft, savedHoliday, targetRooms }: HolidayForm) {
  const t = useTranslation();
  const { formatRoomNames } = useFormatters();
  const { formatTitle } = useActionTexts(home);

  const startsLater = Date.parse(draft.startAt) > now;
  const resumedRooms = targetRooms.filter(
    ({ holiday }) => startsLater && holiday?.status === 'active' && !holiday.paused,
  );
  // Dates that do not overlap the saved ones are another trip, not a correction.
  const replacesSavedHoliday =
    savedHoliday !== null &&
    ((startsLater && savedHoliday.status === 'active') ||
      Date.parse(draft.startAt) >= Date.parse(savedHoliday.endAt) ||
      Date.parse(draft.endAt) <= Date.parse(savedHoliday.startAt));
  const messages = listHomeActions(targetRooms)
    .filter(
      ({ id, kind }) => kind === 'holiday' && (id !== savedHoliday?.id || replacesSavedHoliday),
    )
    .map((action) =>
      t('holiday.replace.message', {
        holiday: formatTitle(action),
        names: formatRoomNames(listRoomsWithAction(targetRooms, action.id)),
      }),
    );
  if (resumedRooms.length > 0)
    messages.push(t('holiday.replace.resumesHeating', { names: formatRoomNames(resumedRooms) }));

  if (draft.action === 'off') {
    const offMessage = t('holiday.offMessage', { names: formatRoomNames(targetRooms) });
    return {
      title: t('holiday.offTitle'),
      message: [offMessage, ...messages].join('\n\n'),
      confirmLabel: t('holiday.confirmOff'),
    };
  }
  if (messages.length === 0) return null;
  return {
    title: t('holiday.replace.title'),
    message: messages.join('\n\n'),
    confirmLabel: t('holiday.replace.confirm'),
  };
}
