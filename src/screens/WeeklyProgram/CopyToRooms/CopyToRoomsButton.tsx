import House from 'lucide-react-native/icons/house';
import type { ReactElement } from 'react';

import { PillButton } from '@/components/PillButton/PillButton';
import type { DisabledProps } from '@/components/PressableSurface/PressableSurface';
import { useHomeThermostats } from '@/hooks/useHomeThermostats';
import { useSheetState } from '@/hooks/useSheetState';
import { useTranslation } from '@/localization/useTranslation';

import { type CopyToRoomsProps, CopyToRoomsSheet } from './CopyToRoomsSheet';

export function CopyToRoomsButton({
  disabled,
  disabledReason,
  ...copyProps
}: CopyToRoomsProps & DisabledProps): ReactElement | null {
  const t = useTranslation();
  const sheet = useSheetState();
  const { sourceRoom } = copyProps;
  const rooms = useHomeThermostats(sourceRoom.homeId).filter(({ id }) => id !== sourceRoom.id);
  if (rooms.length === 0) return null;

  return (
    <>
      <PillButton
        grow
        icon={House}
        label={t('program.copyToRooms.open')}
        disabled={disabled}
        disabledReason={disabledReason}
        onPress={sheet.open}
      />
      <CopyToRoomsSheet key={sheet.key} {...sheet.props} {...copyProps} rooms={rooms} />
    </>
  );
}
