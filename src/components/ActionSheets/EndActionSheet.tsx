import { useState, type ReactElement } from 'react';

import type { Action } from '@/api/generated';
import { endActionInRooms, endActions } from '@/commands/actionCommands';
import { ConfirmSheet } from '@/components/ConfirmSheet/ConfirmSheet';
import { describeUnavailableRoom } from '@/components/RoomPicker/describeRoom';
import { RoomPicker } from '@/components/RoomPicker/RoomPicker';
import { useActionTexts } from '@/hooks/useActionTexts';
import { useFormatters } from '@/hooks/useFormatters';
import { useHomeThermostats } from '@/hooks/useHomeThermostats';
import { useTranslation } from '@/localization/useTranslation';
import { listRoomIds, listRoomsWithAction } from '@/utils/homeActions';

import type { ActionSheetProps } from './types';

/** Confirms the end of `action`, in all of its rooms or in some. */
export function EndActionSheet({
  home,
  action,
  visible,
  onClose,
  onClosed,
}: ActionSheetProps & { action: Action }): ReactElement {
  const t = useTranslation();
  const { formatRoomNames } = useFormatters();
  const { formatTitle } = useActionTexts(home);
  const rooms = listRoomsWithAction(useHomeThermostats(home.id), action.id);
  const [chosenIds, setChosenIds] = useState<string[]>();
  const selectedIds = chosenIds ?? listRoomIds(rooms);
  const selectedRooms = rooms.filter(({ id }) => selectedIds.includes(id));
  const targetRooms = selectedRooms.filter((room) => !describeUnavailableRoom(room, t));
  const names = formatRoomNames(targetRooms);
  const texts =
    action.kind === 'holiday'
      ? {
          title: t('holiday.cancelTitle'),
          message: t('holiday.cancelMessage', { names }),
          confirmLabel: t('holiday.confirmCancel'),
          cancelLabel: t('holiday.keep'),
        }
      : {
          title: formatTitle(action),
          message: t('actions.endMessage', { names }),
          confirmLabel: t(action.status === 'running' ? 'actions.endNow' : 'actions.cancelPlan'),
          cancelLabel: t('actions.keep'),
        };

  function endAction(): void {
    onClose();
    if (selectedRooms.length === rooms.length) endActions(home.id, rooms, [action.id]);
    else endActionInRooms(home.id, listRoomIds(targetRooms), action.id);
  }

  return (
    <ConfirmSheet
      {...texts}
      message={targetRooms.length > 0 ? texts.message : t('actions.rooms.choose')}
      visible={visible && rooms.length > 0}
      destructive
      disabled={targetRooms.length === 0}
      disabledReason={t('actions.rooms.choose')}
      onConfirm={endAction}
      onClose={onClose}
      onClosed={onClosed}
    >
      {(rooms.length > 1 || targetRooms.length === 0) && (
        <RoomPicker rooms={rooms} selectedIds={selectedIds} onChange={setChosenIds} />
      )}
    </ConfirmSheet>
  );
}
