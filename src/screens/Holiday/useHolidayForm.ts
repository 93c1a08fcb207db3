import { useState } from 'react';
import { shallow } from 'zustand/shallow';

import type { Home, Thermostat } from '@/api/generated';
import { submitHomeCommand } from '@/commands/submitCommand';
import { useHomeThermostats } from '@/hooks/useHomeThermostats';
import { useServerTime } from '@/hooks/useServerTime';
import { translate } from '@/localization/translate';
import { showToast } from '@/store/useToastStore';
import { getOpenHoliday } from '@/utils/getOpenHoliday';
import { playSuccessHaptic } from '@/utils/haptics';
import {
  findRoomAction,
  listPreselectedIds,
  listRoomIds,
  listRoomsWithAction,
} from '@/utils/homeActions';
import { findPeriodError } from '@/utils/periods';

import { createDraft, type HolidayDraft } from './holidayDraft';

export type HolidayForm = ReturnType<typeof useHolidayForm>;

export interface HolidayScope {
  home: Home;
  /** The room whose holiday is shown. */
  currentRoom?: Thermostat;
  /** Without `currentRoom`, the holiday to edit. Without either, the form plans a new one. */
  actionId?: string;
}

/** The draft follows the saved holiday until it is edited, and again once a save is acknowledged. */
export function useHolidayForm({ home, currentRoom, actionId }: HolidayScope) {
  const now = useServerTime();
  const rooms = useHomeThermostats(home.id);
  const [editedDraft, setDraft] = useState<HolidayDraft | null>(null);
  const [chosenIds, setChosenIds] = useState<string[]>();
  const [isSaving, setIsSaving] = useState(false);
  // A save may give the holiday a new id, so the form then follows a room that confirmed it.
  const [savedRoomId, setSavedRoomId] = useState<string>();

  const actionRooms = listRoomsWithAction(rooms, actionId);
  const sourceRoom =
    currentRoom ??
    rooms.find(({ id }) => id === savedRoomId) ??
    actionRooms.find(({ online }) => online) ??
    actionRooms[0];
  const savedHoliday = sourceRoom ? getOpenHoliday(sourceRoom) : null;
  const savedIds = listRoomIds(listRoomsWithAction(rooms, savedHoliday?.id));
  const selectedIds = chosenIds ?? listPreselectedIds(rooms, currentRoom, savedHoliday?.id);
  const targetRooms = rooms.filter(
    ({ id, online, powered }) => selectedIds.includes(id) && online && powered,
  );
  // Deselected rooms keep the saved holiday, so the selected ones then get a separate one.
  const editedId = savedIds.every((id) => selectedIds.includes(id)) ? savedHoliday?.id : undefined;

  const initialDraft = createDraft(savedHoliday, now, home.timeZone);
  const draft = editedDraft ?? initialDraft;
  // An undone edit would otherwise hide live updates.
  if (shallow(editedDraft, initialDraft)) setDraft(null);

  async function saveHoliday(): Promise<void> {
    setIsSaving(true);
    setChosenIds(selectedIds);
    const outcomes = await submitHomeCommand(
      home.id,
      listRoomIds(targetRooms),
      { kind: 'holiday', payload: { ...draft, actionId: editedId } },
      { omitsRooms: editedId !== undefined && selectedIds.every((id) => savedIds.includes(id)) },
    );
    setIsSaving(false);
    const ackedIds = Object.keys(outcomes).filter((id) => outcomes[id]?.status === 'acked');
    if (ackedIds.length === 0) return;
    setSavedRoomId(ackedIds[0]);
    if (!currentRoom || ackedIds.includes(currentRoom.id)) setDraft(null);
    // The failure toast names the other rooms, and offers Retry.
    if (ackedIds.length < Object.keys(outcomes).length) return;
    setDraft(null);
    setChosenIds(undefined);
    playSuccessHaptic();
    showToast({ tone: 'success', message: translate('holiday.saved') });
  }

  return {
    home,
    now,
    rooms,
    sourceRoom,
    savedHoliday,
    savedAction: sourceRoom && findRoomAction(sourceRoom, savedHoliday?.id),
    editedId,
    draft,
    setDraft,
    hasChanges: editedDraft !== null,
    addsRooms: targetRooms.some(({ id }) => !savedIds.includes(id)),
    periodError: findPeriodError(draft, now),
    selectedIds,
    setChosenIds,
    targetRooms,
    isSaving,
    saveHoliday,
  };
}
