import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { ListRow } from '@/components/ListRow/ListRow';
import { PillButton } from '@/components/PillButton/PillButton';
import { SurfacePanel } from '@/components/SurfacePanel/SurfacePanel';
import { useStableCallback } from '@/hooks/useStableCallback';
import { useTranslation } from '@/localization/useTranslation';
import { listRoomIds } from '@/utils/homeActions';

import { groupRooms, type DescribeRoom } from './describeRoom';
import type { RoomPickerProps } from './RoomPicker';
import { styles } from './RoomPicker.styles';
import { useGroupTitle } from './useGroupTitle';

interface RoomPillProps {
  roomId: string;
  label: string;
  icon?: LucideIcon;
  selected: boolean;
  onToggle: (roomId: string) => void;
}

const RoomPill = memo(function RoomPill({
  roomId,
  onToggle,
  ...pillProps
}: RoomPillProps): ReactElement {
  return <PillButton role="checkbox" onPress={() => onToggle(roomId)} {...pillProps} />;
});

/** A picker for actions that often concern one room: from "All rooms", one press selects it alone. */
export function RoomPills({
  rooms,
  selectedIds,
  onChange,
  describeRoom,
}: RoomPickerProps & { describeRoom: DescribeRoom }): ReactElement {
  const t = useTranslation();
  const formatGroupTitle = useGroupTitle();
  const selectedRooms = rooms.filter(({ id }) => selectedIds.includes(id));
  const isAllSelected = selectedRooms.length === rooms.length;

  const toggleRoom = useStableCallback((roomId: string): void => {
    const otherIds = selectedIds.filter((id) => id !== roomId);
    if (isAllSelected) onChange([roomId]);
    else onChange(selectedIds.includes(roomId) ? otherIds : [...otherIds, roomId]);
  });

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
            <RoomPill
              key={room.id}
              roomId={room.id}
              label={room.name}
              icon={describeRoom(room).unavailableIcon}
              selected={!isAllSelected && selectedIds.includes(room.id)}
              onToggle={toggleRoom}
            />
          ))}
        </View>
      )}
      <SurfacePanel>
        {groupRooms(selectedRooms, (room) => describeRoom(room).text).map((group) => (
          <ListRow
            key={group[0].id}
            title={formatGroupTitle(group)}
            subtitle={describeRoom(group[0]).text}
          />
        ))}
      </SurfacePanel>
    </>
  );
}
