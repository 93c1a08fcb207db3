import { useMutation } from '@tanstack/react-query';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactElement } from 'react';

import { saveRoomOrder, type Home } from '@/api/generated';
import { getErrorMessage } from '@/api/getErrorMessage';
import { ActionButton } from '@/components/ActionButton/ActionButton';
import { BottomSheet } from '@/components/BottomSheet/BottomSheet';
import { FieldError } from '@/components/FieldError/FieldError';
import { IconButton } from '@/components/IconButton/IconButton';
import { ListRow } from '@/components/ListRow/ListRow';
import { SurfacePanel } from '@/components/SurfacePanel/SurfacePanel';
import { useConnectionBlock } from '@/hooks/useConnectionBlock';
import { sortRooms, useHomeThermostats } from '@/hooks/useHomeThermostats';
import type { SheetProps } from '@/hooks/useSheetState';
import { useTranslation } from '@/localization/useTranslation';
import { applyHome } from '@/store/useSnapshotStore';
import { playSelectionHaptic } from '@/utils/haptics';
import { listRoomIds } from '@/utils/homeActions';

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

  function moveRoom(index: number, offset: 1 | -1): void {
    const roomIds = listRoomIds(rooms);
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
      <SurfacePanel>
        {rooms.map(({ id, name }, index) => (
          <ListRow
            key={id}
            title={name}
            trailing={
              <>
                <IconButton
                  variant="plain"
                  icon={ChevronUp}
                  label={t('homeList.order.moveUp', { name })}
                  disabled={index === 0}
                  onPress={() => moveRoom(index, -1)}
                />
                <IconButton
                  variant="plain"
                  icon={ChevronDown}
                  label={t('homeList.order.moveDown', { name })}
                  disabled={index === rooms.length - 1}
                  onPress={() => moveRoom(index, 1)}
                />
              </>
            }
          />
        ))}
      </SurfacePanel>
    </BottomSheet>
  );
}
