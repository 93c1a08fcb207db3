import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { memo, type ReactElement } from 'react';

import type { Thermostat } from '@/api/generated';
import { IconButton } from '@/components/IconButton/IconButton';
import { ListRow } from '@/components/ListRow/ListRow';
import { SurfacePanel } from '@/components/SurfacePanel/SurfacePanel';
import { useStableCallback } from '@/hooks/useStableCallback';
import { useTranslation } from '@/localization/useTranslation';

type MoveRoom = (roomId: string, offset: 1 | -1) => void;

interface RoomOrderRowProps {
  roomId: string;
  name: string;
  isFirst: boolean;
  isLast: boolean;
  onMove: MoveRoom;
}

const RoomOrderRow = memo(function RoomOrderRow({
  roomId,
  name,
  isFirst,
  isLast,
  onMove,
}: RoomOrderRowProps): ReactElement {
  const t = useTranslation();
  return (
    <ListRow
      title={name}
      trailing={
        <>
          <IconButton
            variant="plain"
            icon={ChevronUp}
            label={t('homeList.order.moveUp', { name })}
            disabled={isFirst}
            onPress={() => onMove(roomId, -1)}
          />
          <IconButton
            variant="plain"
            icon={ChevronDown}
            label={t('homeList.order.moveDown', { name })}
            disabled={isLast}
            onPress={() => onMove(roomId, 1)}
          />
        </>
      }
    />
  );
});

interface RoomOrderListProps {
  rooms: Thermostat[];
  onMove: MoveRoom;
}

export function RoomOrderList({ rooms, onMove }: RoomOrderListProps): ReactElement {
  const moveRoom = useStableCallback(onMove);
  return (
    <SurfacePanel>
      {rooms.map(({ id, name }, index) => (
        <RoomOrderRow
          key={id}
          roomId={id}
          name={name}
          isFirst={index === 0}
          isLast={index === rooms.length - 1}
          onMove={moveRoom}
        />
      ))}
    </SurfacePanel>
  );
}
