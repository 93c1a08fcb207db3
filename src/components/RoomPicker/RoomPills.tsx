import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ListRow } from '@/components/ListRow/ListRow';
import { PillButton } from '@/components/PillButton/PillButton';
import { SurfacePanel } from '@/components/SurfacePanel/SurfacePanel';
import { useTranslation } from '@/localization/useTranslation';
import { listRoomIds } from '@/utils/homeActions';

import { groupRooms, type DescribeRoom } from './describeRoom';
import type { RoomPickerProps } from './RoomPicker';
import { styles } from './RoomPicker.styles';

/** A picker for actions that often concern one room: from "All rooms", one press selects it alone. */
export function RoomPills({
  rooms,
  selectedIds,
  onChange,
  describeRoom,
}: RoomPickerProps & { describeRoom: DescribeRoom }): ReactElement {
  const t = useTranslation();
  const selectedRooms = rooms.filter(({ id }) => selectedIds.includes(id));
  const isAllSelected = selectedRooms.length === rooms.length;

  function toggleRoom(roomId: string): void {
    const otherIds = selectedIds.filter((id) => id !== roomId);
    if (isAllSelected) onChange([roomId]);
    else onChange(selectedIds.includes(roomId) ? otherIds : [...otherIds, roomId]);
  }

  return (
    <>
      {rooms.length > 1 && (
        <View role="group" aria-label={t('actions.rooms.title')} style={styles.pills}>
          <PillButton
            role="checkbox"
            label={t('actions.rooms.all')}
            selected={isAllSelected}
            onPress={() => onChange(listRoomIds(rooms))}
          />
          {rooms.map((room) => (
            <PillButton
              key={room.id}
              role="checkbox"
              label={room.name}
              icon={describeRoom(room).unavailableIcon}
              selected={!isAllSelected && selectedIds.includes(room.id)}
              onPress={() => toggleRoom(room.id)}
            />
          ))}
        </View>
      )}
      <SurfacePanel>
        {groupRooms(selectedRooms, (room) => describeRoom(room).text).map((group) => (
          <ListRow
            key={group[0].id}
            title={group.map(({ name }) => name).join(t('common.list.separator'))}
            subtitle={describeRoom(group[0]).text}
          />
        ))}
      </SurfacePanel>
    </>
  );
}
