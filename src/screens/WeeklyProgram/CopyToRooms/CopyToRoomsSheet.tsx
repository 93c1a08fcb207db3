import { type ReactElement, useState } from 'react';

import type { Thermostat } from '@/api/generated';
import type { Program } from '@/api/programSchema';
import type { CommandOutcome } from '@/commands/commandOutcome';
import { ActionButton } from '@/components/ActionButton/ActionButton';
import { BottomSheet } from '@/components/BottomSheet/BottomSheet';
import { NoticeBanner } from '@/components/NoticeBanner/NoticeBanner';
import {
  describeUnavailableRoom,
  type RoomDescription,
} from '@/components/RoomPicker/describeRoom';
import { RoomPicker } from '@/components/RoomPicker/RoomPicker';
import { useConnectionBlock } from '@/hooks/useConnectionBlock';
import { useFormatters } from '@/hooks/useFormatters';
import type { SheetProps } from '@/hooks/useSheetState';
import { useTranslation } from '@/localization/useTranslation';
import { showToast } from '@/store/useToastStore';

import { isSameProgram } from '../editing/programEditing';

export interface CopyToRoomsProps {
  sourceRoom: Thermostat;
  program: Program;
  /** Whether `program` is a draft, which `onCopy` then saves in `sourceRoom` too. */
  isDraft: boolean;
  onCopy: (roomIds: string[]) => Promise<Record<string, CommandOutcome>>;
}

export function CopyToRoomsSheet({
  sourceRoom: { name },
  program,
  isDraft,
  onCopy,
  rooms,
  ...sheetProps
}: CopyToRoomsProps & SheetProps & { rooms: Thermostat[] }): ReactElement {
  const t = useTranslation();
  const { formatRoomNames } = useFormatters();
  const connectionBlock = useConnectionBlock();
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const targetRooms = rooms.filter(
    (room) => selectedIds.includes(room.id) && !describeUnavailableRoom(room, t),
  );

  function describeRoom(room: Thermostat): RoomDescription {
    const change = selectedIds.includes(room.id) ? 'replaced' : 'kept';
    const text = t(`program.copyToRooms.${isSameProgram(program, room) ? 'identical' : change}`);
    return describeUnavailableRoom(room, t) ?? { text };
  }

  async function copyProgram(): Promise<void> {
    sheetProps.onClose();
    const outcomes = await onCopy(targetRooms.map(({ id }) => id));
    // Otherwise the failure toast names the rooms that did not confirm.
    if (Object.values(outcomes).every(({ status }) => status === 'acked')) {
      const names = formatRoomNames(targetRooms);
      showToast({ tone: 'success', message: t('program.copyToRooms.copied', { names }) });
    }
  }

  const count = targetRooms.length;

  return (
    <BottomSheet
      {...sheetProps}
      title={t('program.copyToRooms.open')}
      subtitle={connectionBlock.disabledReason ?? t('program.copyToRooms.message', { name })}
      footer={
        <ActionButton
          {...connectionBlock}
          label={
            count > 0 ? t('program.copyToRooms.confirm', { count }) : t('actions.rooms.choose')
          }
          disabled={connectionBlock.disabled || count === 0}
          onPress={() => void copyProgram()}
        />
      }
    >
      {isDraft && <NoticeBanner message={t('program.copyToRooms.savesDraft', { name })} />}
      <RoomPicker
        rooms={rooms}
        selectedIds={selectedIds}
        onChange={setSelectedIds}
        describeRoom={describeRoom}
      />
    </BottomSheet>
  );
}
