import { useState, type ReactElement, type ReactNode } from 'react';

import type { Thermostat } from '@/api/generated';
import { endActionInRooms } from '@/commands/actionCommands';
import { submitHomeCommand } from '@/commands/submitCommand';
import { ActionButton } from '@/components/ActionButton/ActionButton';
import { BottomSheet } from '@/components/BottomSheet/BottomSheet';
import { FieldError } from '@/components/FieldError/FieldError';
import type { RoomDescription } from '@/components/RoomPicker/describeRoom';
import { RoomPicker } from '@/components/RoomPicker/RoomPicker';
import { RoomPills } from '@/components/RoomPicker/RoomPills';
import { TimeZoneNotice } from '@/components/TimeZoneNotice/TimeZoneNotice';
import { useConnectionBlock } from '@/hooks/useConnectionBlock';
import { useHomeThermostats } from '@/hooks/useHomeThermostats';
import { useTranslation } from '@/localization/useTranslation';
import {
  findRoomAction,
  listPreselectedIds,
  listRoomIds,
  listRoomsWithAction,
} from '@/utils/homeActions';

import type { ActionInput, ActionSheetProps } from './types';
import { useRoomEffects } from './useRoomEffects';

interface ActionFormSheetProps extends ActionSheetProps {
  title: string;
  subtitle: string;
  submitLabel: string;
  input: ActionInput;
  /** Why `input` cannot be sent. */
  error?: string | null;
  /** Restricts the rooms that are offered. */
  isRoomOffered?: (room: Thermostat) => boolean;
  children?: ReactNode;
}

/** The sheet of every action: its fields, the rooms with what will happen to each, one request. */
export function ActionFormSheet({
  home,
  currentRoom,
  action,
  subtitle,
  submitLabel,
  input,
  error,
  isRoomOffered = () => true,
  children,
  ...sheetProps
}: ActionFormSheetProps): ReactElement {
  const t = useTranslation();
  const { disabledReason: connectionReason } = useConnectionBlock();
  const rooms = useHomeThermostats(home.id).filter(isRoomOffered);
  // Until the user chooses, the selection follows the rooms, such as one that confirms late.
  const [chosenIds, setChosenIds] = useState<string[]>();
  const selectedIds = chosenIds ?? listPreselectedIds(rooms, currentRoom, action?.id);
  const enabled = sheetProps.visible && !error;
  const describeEffect = useRoomEffects({ homeId: home.id, rooms, input, enabled });
  const targetRooms = rooms.filter(
    (room) => selectedIds.includes(room.id) && !describeEffect(room).unavailableIcon,
  );
  const hasRooms = targetRooms.length > 0;

  function describeRoom(room: Thermostat): RoomDescription {
    const description = describeEffect(room);
    if (description.unavailableIcon || selectedIds.includes(room.id)) return description;
    return {
      text: t(`actions.effects.${findRoomAction(room, action?.id) ? 'removed' : 'noChange'}`),
    };
  }

  function submitAction(): void {
    const removedIds = listRoomIds(listRoomsWithAction(rooms, action?.id)).filter(
      (id) => !selectedIds.includes(id),
    );
    const omitsRooms = action !== undefined && chosenIds === undefined;
    sheetProps.onClose();
    void submitHomeCommand(home.id, listRoomIds(targetRooms), input, { omitsRooms });
    if (action && removedIds.length > 0) endActionInRooms(home.id, removedIds, action.id);
  }

  const disabledReason =
    connectionReason ?? error ?? (hasRooms ? undefined : t('actions.rooms.choose'));
  const Picker = input.kind === 'boost' && !action ? RoomPills : RoomPicker;
  const footer = (
    <>
      {error ? <FieldError message={error} /> : null}
      <ActionButton
        label={hasRooms ? submitLabel : t('actions.rooms.choose')}
        disabled={disabledReason !== undefined}
        disabledReason={disabledReason}
        onPress={submitAction}
      />
    </>
  );

  return (
    <BottomSheet {...sheetProps} subtitle={connectionReason ?? subtitle} footer={footer}>
      {children}
      <Picker
        rooms={rooms}
        selectedIds={selectedIds}
        onChange={setChosenIds}
        describeRoom={describeRoom}
      />
      {input.kind !== 'frostOnly' && <TimeZoneNotice timeZone={home.timeZone} />}
    </BottomSheet>
  );
}
