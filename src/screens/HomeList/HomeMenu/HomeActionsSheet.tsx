import { router } from 'expo-router';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Globe from 'lucide-react-native/icons/globe';
import Pencil from 'lucide-react-native/icons/pencil';
import Router from 'lucide-react-native/icons/router';
import Trash from 'lucide-react-native/icons/trash';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';

import type { Home } from '@/api/generated';
import { BottomSheet } from '@/components/BottomSheet/BottomSheet';
import { ListRow } from '@/components/ListRow/ListRow';
import { SurfacePanel } from '@/components/SurfacePanel/SurfacePanel';
import { useConnectionBlock } from '@/hooks/useConnectionBlock';
import { useHomeThermostats } from '@/hooks/useHomeThermostats';
import { useIsOwner } from '@/hooks/useIsOwner';
import type { SheetProps } from '@/hooks/useSheetState';
import { useTranslation } from '@/localization/useTranslation';
import { getMemberName } from '@/utils/members';
import { getTimeZoneCity } from '@/utils/timeZones';

export type HomeAction = 'rename' | 'roomOrder' | 'timeZone' | 'transfer' | 'leave' | 'delete';

interface HomeActionsSheetProps extends SheetProps {
  home: Home;
  onSelect: (action: HomeAction) => void;
}

export function HomeActionsSheet({
  home,
  onSelect,
  ...sheetProps
}: HomeActionsSheetProps): ReactElement {
  const t = useTranslation();
  const isOwner = useIsOwner(home);
  const connectionBlock = useConnectionBlock();
  const roomCount = useHomeThermostats(home.id).length;
  const owner = home.members.find(({ role }) => role === 'owner');
  const ownerNotice =
    owner && !isOwner ? t('homeMenu.ownedBy', { owner: getMemberName(owner) }) : undefined;

  function getActionProps(action: HomeAction) {
    return { ...connectionBlock, onPress: () => onSelect(action) };
  }

  function openScreen(name: 'sharing' | 'devices'): void {
    sheetProps.onClose();
    router.navigate(`/homes/${home.id}/${name}`);
  }

  return (
    <BottomSheet
      {...sheetProps}
      title={home.name}
      subtitle={connectionBlock.disabledReason ?? ownerNotice}
    >
      <SurfacePanel>
        <ListRow
          icon={Users}
          title={t('sharing.title')}
          value={t('homeMenu.memberCount', { count: home.members.length })}
          onPress={() => openScreen('sharing')}
        />
        {home.bridge && (
          <ListRow icon={Router} title={t('devices.title')} onPress={() => openScreen('devices')} />
        )}
        {roomCount > 1 && (
          <ListRow
            icon={ArrowUpDown}
            title={t('homeList.order.title')}
            {...getActionProps('roomOrder')}
          />
        )}
        {isOwner && (
          <ListRow icon={Pencil} title={t('homeMenu.rename')} {...getActionProps('rename')} />
        )}
        <ListRow
          icon={Globe}
          title={t('common.timeZone')}
          value={getTimeZoneCity(home.timeZone)}
          {...(isOwner && getActionProps('timeZone'))}
        />
      </SurfacePanel>
      <SurfacePanel>
        {isOwner && home.members.length > 1 && (
          <ListRow
            icon={ArrowRightLeft}
            title={t('sharing.transfer.action')}
            {...getActionProps('transfer')}
          />
        )}
        <ListRow
          destructive
          icon={isOwner ? Trash : DoorOpen}
          title={t(isOwner ? 'homeMenu.delete.action' : 'homeMenu.leave.action')}
          {...getActionProps(isOwner ? 'delete' : 'leave')}
        />
      </SurfacePanel>
    </BottomSheet>
  );
}
