import type { LucideIcon } from 'lucide-react-native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Hand from 'lucide-react-native/icons/hand';
import Leaf from 'lucide-react-native/icons/leaf';
import Snowflake from 'lucide-react-native/icons/snowflake';
import Timer from 'lucide-react-native/icons/timer';

import type { Thermostat } from '@/api/generated';
import type { GradientName } from '@/styles/gradients';

import { getPreheat } from './deviceStates';

export const MODE_ICONS: Record<Thermostat['mode'], LucideIcon> = {
  auto: CalendarDays,
  tempManual: Timer,
  permManual: Hand,
  holiday: Snowflake,
  geoAway: Leaf,
  unknown: CircleQuestionMark,
};

/** A bridge stays online while the valve behind it is unreachable. */
export function isResponding({ online, fault }: Thermostat): boolean {
  return online && fault !== 'unreachable';
}

/** `heatingActive` alone is only the last report of a thermostat that may since have gone off. */
export function isHeating({ online, powered, heatingActive }: Thermostat): boolean {
  return online && powered && heatingActive === true;
}

export function getThermostatGradient(thermostat: Thermostat): GradientName {
  if (!isResponding(thermostat) || !thermostat.powered) return 'flat';
  if (thermostat.windowPause) return 'holiday';
  if (thermostat.mode === 'holiday' && !getPreheat(thermostat)) return 'holiday';
  return isHeating(thermostat) ? 'heating' : 'idle';
}

export function needsAttention(thermostat: Thermostat): boolean {
  const { online, fault, sensorFault, battery, alerts } = thermostat;
  const hasFault = fault !== null || sensorFault !== null || battery?.isLow === true;
  return !online || hasFault || alerts.some(({ kind }) => kind !== 'backOnline');
}
