import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Thermostat } from '@/api/generated';
import { isResponding } from '@/utils/thermostatAppearance';

import { styles } from './ThermostatCard.styles';

export function OnlineDot({ thermostat }: { thermostat: Thermostat }): ReactElement {
  return <View style={[styles.dot, isResponding(thermostat) && styles.onlineDot]} />;
}
