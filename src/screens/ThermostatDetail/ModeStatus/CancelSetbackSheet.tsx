import type { ReactElement } from 'react';

import type { Thermostat } from '@/api/generated';
import { ActionButton } from '@/components/ActionButton/ActionButton';
import { BottomSheet } from '@/components/BottomSheet/BottomSheet';
import { useFormatters } from '@/hooks/useFormatters';
import type { SheetProps } from '@/hooks/useSheetState';
import { useTranslation } from '@/localization/useTranslation';

interface CancelSetbackSheetProps extends SheetProps {
  title: string;
  currentRoom: Thermostat;
  allRooms: Thermostat[];
  onConfirm: (rooms: Thermostat[]) => void;
}

export function CancelSetbackSheet({
  currentRoom,
  allRooms,
  onConfirm,
  ...sheetProps
}: CancelSetbackSheetProps): ReactElement {
  const t = useTranslation();
  const names = useFormatters().formatList(allRooms.map(({ name }) => name));

  return (
    <BottomSheet {...sheetProps} subtitle={t('detail.setback.cancelMessage', { names })}>
      <ActionButton label={t('detail.setback.everyRoom')} onPress={() => onConfirm(allRooms)} />
      <ActionButton
        variant="outline"
        label={t('detail.setback.thisRoom', { name: currentRoom.name })}
        onPress={() => onConfirm([currentRoom])}
      />
      <ActionButton variant="text" label={t('common.notNow')} onPress={sheetProps.onClose} />
    </BottomSheet>
  );
}
