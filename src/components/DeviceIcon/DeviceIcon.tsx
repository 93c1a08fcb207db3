import AppWindow from 'lucide-react-native/icons/app-window';
import Heater from 'lucide-react-native/icons/heater';
import Router from 'lucide-react-native/icons/router';
import Thermometer from 'lucide-react-native/icons/thermometer';
import ToggleRight from 'lucide-react-native/icons/toggle-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ZigbeeDeviceKind } from '@/api/generated';
import { AppIcon } from '@/components/AppIcon/AppIcon';

import { styles } from './DeviceIcon.styles';

const ICONS_BY_KIND = {
  bridge: Router,
  valve: Heater,
  sensor: Thermometer,
  contact: AppWindow,
  relay: ToggleRight,
};

export function DeviceIcon({ kind }: { kind: ZigbeeDeviceKind | 'bridge' }): ReactElement {
  return (
    <View style={styles.circle}>
      <AppIcon icon={ICONS_BY_KIND[kind]} />
    </View>
  );
}
