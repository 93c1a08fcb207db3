import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { memo, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import type { Thermostat } from '@/api/generated';
import { AppIcon } from '@/components/AppIcon/AppIcon';
import { CheckMark } from '@/components/CheckMark/CheckMark';
import { ListRow } from '@/components/ListRow/ListRow';
import type { DisabledProps } from '@/components/PressableSurface/PressableSurface';
import { SurfacePanel } from '@/components/SurfacePanel/SurfacePanel';
import { useStableCallback } from '@/hooks/useStableCallback';
import { useTranslation } from '@/localization/useTranslation';
import { listRoomIds } from '@/utils/homeActions';

import { describeUnavailableRoom, groupRooms, type DescribeRoom } from './describeRoom';
import { styles } from './RoomPicker.styles';
import { useGroupTitle } from './useGroupTitle';

const MAX_UNGROUPED_ROOM_COUNT = 4;

export interface RoomPickerProps extends DisabledProps {
  rooms: Thermostat[];
  selectedIds: string[];
  onChange: (selectedIds: string[]) => void;
  describeRoom?: DescribeRoom;
}

interface RoomCheckboxProps extends DisabledProps {
  roomId: string;
  title: string;
  subtitle?: string;
  checked: boolean;
  onToggle: (roomId: string) => void;
}

const RoomCheckbox = memo(function RoomCheckbox({
  roomId,
  onToggle,
  ...rowProps
}: RoomCheckboxProps): ReactElement {
  return <ListRow role="checkbox" onPress={() => onToggle(roomId)} {...rowProps} />;
});

/** In a long list, selected rooms with the same description share a row until a row is pressed. */
export function RoomPicker({
  rooms,
  selectedIds,
  onChange,
  describeRoom,
  ...disabledProps
}: RoomPickerProps): ReactElement {
  const t = useTranslation();
  const formatGroupTitle = useGroupTitle();
  const descriptions = new Map(
    rooms.map((room) => [room, describeRoom?.(room) ?? describeUnavailableRoom(room, t)]),
  );
  const getDescription: DescribeRoom = (room) => descriptions.get(room) ?? {};
  const availableRooms = rooms.filter((room) => !getDescription(room).unavailableIcon);
  const unavailableRooms = rooms.filter((room) => getDescription(room).unavailableIcon);
  const isAllSelected = availableRooms.every(({ id }) => selectedIds.includes(id));
  const [isExpanded, setIsExpanded] = useState(
    rooms.length <= MAX_UNGROUPED_ROOM_COUNT || !isAllSelected,
  );
  const groups = groupRooms(availableRooms, (room) =>
    isExpanded ? room.id : getDescription(room).text,
  );

  const toggleRoom = useStableCallback((roomId: string): void => {
    const otherIds = selectedIds.filter((id) => id !== roomId);
    setIsExpanded(true);
    onChange(selectedIds.includes(roomId) ? otherIds : [...otherIds, roomId]);
  });

  function renderGroup(group: [Thermostat, ...Thermostat[]]): ReactElement {
    const [room] = group;
    const isSelected = selectedIds.includes(room.id);
    const rowProps = {
      title: formatGroupTitle(group),
      subtitle: getDescription(room).text,
      ...disabledProps,
    };
    if (group.length === 1) {
      return (
        <RoomCheckbox
          key={room.id}
          roomId={room.id}
          checked={isSelected}
          onToggle={toggleRoom}
          {...rowProps}
        />
      );
    }
    return (
      <ListRow
        key={room.id}
        accessibilityLabel={[rowProps.title, rowProps.subtitle, t('actions.rooms.expand')]
          .filter(Boolean)
          .join(', ')}
        trailing={
          <>
            <AppIcon icon={ChevronDown} color="textMuted" />
            <CheckMark checked={isSelected} />
          </>
        }
        onPress={() => setIsExpanded(true)}
        {...rowProps}
      />
    );
  }

  function renderUnavailableRoom(room: Thermostat): ReactElement {
    const { text, unavailableIcon } = getDescription(room);
    const icon = unavailableIcon && <AppIcon icon={unavailableIcon} color="textMuted" />;
    return (
      <ListRow
        key={room.id}
        title={room.name}
        subtitle={text}
        trailing={<View style={styles.unavailableIcon}>{icon}</View>}
      />
    );
  }

  return (
    <SurfacePanel role="group" aria-label={t('actions.rooms.title')}>
      {isExpanded && availableRooms.length > 2 && (
        <ListRow
          role="checkbox"
          title={t('actions.rooms.all')}
          checked={isAllSelected}
          onPress={() => onChange(isAllSelected ? [] : listRoomIds(rooms))}
          {...disabledProps}
        />
      )}
      {groups.map(renderGroup)}
      {unavailableRooms.map(renderUnavailableRoom)}
    </SurfacePanel>
  );
}
