import Clock from 'lucide-react-native/icons/clock';
import DoorOpen from 'lucide-react-native/icons/door-open';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import type { ManualReason } from '@/api/generated';
import { PillButton } from '@/components/PillButton/PillButton';
import type { LoadedThermostat } from '@/components/ThermostatLoader/ThermostatLoader';
import { useSheetState } from '@/hooks/useSheetState';
import { useTranslation } from '@/localization/useTranslation';

import { styles } from '../ThermostatDetailScreen.styles';
import { useHeatingControls } from '../useHeatingControls';
import { SetbackSheet } from './SetbackSheet';

const BUTTONS = [
  { reason: 'leavingEarly', icon: DoorOpen },
  { reason: 'homeLate', icon: Clock },
] as const;

export function SetbackButtons({ thermostat, home }: LoadedThermostat): ReactElement {
  const t = useTranslation();
  const controls = useHeatingControls(thermostat);
  const sheet = useSheetState();
  const [selectedReason, setSelectedReason] = useState<ManualReason>('leavingEarly');
  const proposal = thermostat[selectedReason];

  function openSheet(reason: ManualReason): void {
    setSelectedReason(reason);
    sheet.open();
  }

  return (
    <>
      <View style={styles.pillRow}>
        {BUTTONS.map(({ reason, icon }) => (
          <PillButton
            key={reason}
            grow
            icon={icon}
            label={t(`detail.setback.${reason}.title`)}
            disabled={controls.disabled || !thermostat[reason]}
            disabledReason={controls.disabledReason}
            onPress={() => openSheet(reason)}
          />
        ))}
      </View>
      {proposal && (
        <SetbackSheet
          key={sheet.key}
          {...sheet.props}
          thermostat={thermostat}
          home={home}
          reason={selectedReason}
          proposal={proposal}
        />
      )}
    </>
  );
}
