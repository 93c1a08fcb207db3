import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState, type ReactElement } from 'react';

import type { Home } from '@/api/generated';
import { nameSchema } from '@/api/inputSchemas';
import { IconButton } from '@/components/IconButton/IconButton';
import { NameSheet } from '@/components/NameSheet/NameSheet';
import { TransferHomeSheet } from '@/components/TransferHomeSheet/TransferHomeSheet';
import type { SheetProps } from '@/hooks/useSheetState';
import { useTranslation } from '@/localization/useTranslation';

import { HomeActionsSheet, type HomeAction } from './HomeActionsSheet';
import { HomeRemovalSheet } from './HomeRemovalSheet';
import { HomeTimeZoneSheet } from './HomeTimeZoneSheet';
import { RoomOrderSheet } from './RoomOrderSheet';
import { saveHome } from './saveHome';

/** Key it by `home.id`, so that an open confirmation never carries over to another home. */
export function HomeMenu({ home }: { home: Home }): ReactElement {
  const t = useTranslation();
  const [openSheet, setOpenSheet] = useState<HomeAction | 'actions' | null>(null);

  function getSheetProps(sheet: typeof openSheet): SheetProps {
    return { visible: openSheet === sheet, onClose: () => setOpenSheet(null) };
  }

  return (
    <>
      <IconButton
        icon={Ellipsis}
        label={t('homeMenu.open', { home: home.name })}
        onPress={() => setOpenSheet('actions')}
      />
      <HomeActionsSheet {...getSheetProps('actions')} home={home} onSelect={setOpenSheet} />
      <NameSheet
        {...getSheetProps('rename')}
        title={t('homeMenu.rename')}
        label={t('homeMenu.nameLabel')}
        savedName={home.name}
        schema={nameSchema}
        saveName={(name) => saveHome(home.id, { name })}
      />
      <RoomOrderSheet {...getSheetProps('roomOrder')} home={home} />
      <HomeTimeZoneSheet {...getSheetProps('timeZone')} home={home} />
      <TransferHomeSheet {...getSheetProps('transfer')} home={home} />
      <HomeRemovalSheet {...getSheetProps('leave')} home={home} action="leave" />
      <HomeRemovalSheet {...getSheetProps('delete')} home={home} action="delete" />
    </>
  );
}
