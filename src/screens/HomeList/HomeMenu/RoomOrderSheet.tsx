import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';

import { saveRoomOrder, type Home } from '@/api/generated';
import { getErrorMessage } from '@/api/getErrorMessage';
import { ActionButton } from '@/components/ActionButton/ActionButton';
import { BottomSheet } from '@/components/BottomSheet/BottomSheet';
import { FieldError } from '@/components/FieldError/FieldError';
import { useConnectionBlock } from '@/hooks/useConnectionBlock';
import { sortRooms, useHomeThermostats } from '@/hooks/useHomeThermostats';
import type { SheetProps } from '@/hooks/useSheetState';
import { useTranslation } from '@/localization/useTranslation';
import { applyHome } from '@/store/useSnapshotStore';
import { playSelectionHaptic } from '@/utils/haptics';
import { listRoomIds } from '@/utils/homeActions';

import { RoomOrderList } from './RoomOrderList';

export function RoomOrderSheet({ home, ...sheetProps }: SheetProps & { home: Home }): ReactElement {
  const t = useTranslation();
  const connectionBlock = useConnectionBlock();
  const [draftOrder, setDraftOrder] = useState<string[]>([]);
  const rooms = sortRooms(useHomeThermostats(home.id), draftOrder);
  const { mutate, isPending, error, reset } = useMutation({
    mutationFn: () =>
      saveRoomOrder({ path: { homeId: home.id }, body: { thermostatIds: listRoomIds(rooms) } }),
    onSuccess: ({ data }) => {
      applyHome(data);
      sheetProps.onClose();
    },
  });

  function moveRoom(roomId: string, offset: 1 | -1): void {
    const roomIds = listRoomIds(rooms);
    const index = roomIds.indexOf(roomId);
    roomIds.splice(index + offset, 0, ...roomIds.splice(index, 1));
    playSelectionHaptic();
    setDraftOrder(roomIds);
  }

  function discardDraft(): void {
    setDraftOrder([]);
    reset();
  }

  const footer = (
    <>
      {error && <FieldError message={getErrorMessage(error)} />}
      <ActionButton
        label={t('common.save')}
        loading={isPending}
        onPress={mutate}
        {...connectionBlock}
      />
    </>
  );

  return (
    <BottomSheet
      {...sheetProps}
      title={t('homeList.order.title')}
      subtitle={connectionBlock.disabledReason ?? t('homeList.order.message')}
      footer={footer}
      onClosed={discardDraft}
    >
      <RoomOrderList rooms={rooms} onMove={moveRoom} />
    </BottomSheet>
  );
}
