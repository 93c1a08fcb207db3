import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Thermostat } from '@/api/generated';
import { ListRow } from '@/components/ListRow/ListRow';
import { TemperatureStepper } from '@/components/TemperatureStepper/TemperatureStepper';
import { useHomeThermostats } from '@/hooks/useHomeThermostats';
import { useTranslation } from '@/localization/useTranslation';
import { findRoomAction, listRoomsWithAction } from '@/utils/homeActions';
import { fitSetpointToRange } from '@/utils/setpointRange';

import { styles } from './ActionSheets.styles';
import type { ActionSheetProps } from './types';

interface SetpointFieldProps extends Pick<ActionSheetProps, 'home' | 'currentRoom' | 'action'> {
  /** While it is undefined, each room keeps its stored setpoint or takes its default. */
  valueC: number | undefined;
  getDefault: (room: Thermostat) => number | undefined;
  onChange: (valueC: number) => void;
}

export function SetpointField({
  home,
  currentRoom,
  action,
  valueC,
  getDefault,
  onChange,
}: SetpointFieldProps): ReactElement | null {
  const t = useTranslation();
  const rooms = useHomeThermostats(home.id);
  const room = currentRoom ?? listRoomsWithAction(rooms, action?.id)[0] ?? rooms[0];
  if (!room) return null;

  const label = t('actions.fields.temperature');
  const storedC = findRoomAction(room, action?.id)?.setpointC;
  const shownC = fitSetpointToRange(
    valueC ?? storedC ?? getDefault(room) ?? room.ecoSetpointC,
    room.setpointRange,
  );
  if (valueC === undefined && !currentRoom && !action && rooms.length > 1) {
    return (
      <ListRow title={label} value={t('actions.fields.perRoom')} onPress={() => onChange(shownC)} />
    );
  }
  return (
    <View style={styles.stepper}>
      <TemperatureStepper
        {...room.setpointRange}
        label={label}
        caption={label}
        valueC={shownC}
        onChange={onChange}
      />
    </View>
  );
}
