import Flame from 'lucide-react-native/icons/flame';
import Wind from 'lucide-react-native/icons/wind';
import Sunrise from 'lucide-react-native/icons/sunrise';
import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import CircleGauge from 'lucide-react-native/icons/circle-gauge';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import CircleX from 'lucide-react-native/icons/circle-x';
import Hourglass from 'lucide-react-native/icons/hourglass';
import House from 'lucide-react-native/icons/house';
import Pencil from 'lucide-react-native/icons/pencil';
import Power from 'lucide-react-native/icons/power';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Thermometer from 'lucide-react-native/icons/thermometer';
import Undo2 from 'lucide-react-native/icons/undo-2';

import type { ActivityEntry } from '@/api/generated';
import { ACTION_ICONS, getActionName } from '@/utils/actionAppearance';
import { MODE_ICONS } from '@/utils/thermostatAppearance';

const kindIcons: Record<Exclude<ActivityEntry['kind'], 'mode'>, LucideIcon> = {
  setpoint: Thermometer,
  power: Power,
  extend: MODE_ICONS.tempManual,
  holiday: MODE_ICONS.holiday,
  cancelHoliday: MODE_ICONS.holiday,
  offset: SlidersHorizontal,
  eco: MODE_ICONS.geoAway,
  program: MODE_ICONS.auto,
  setback: ACTION_ICONS.out,
  boost: ACTION_ICONS.boost,
  holidayPause: ACTION_ICONS.holidayPause,
  dayProgram: ACTION_ICONS.dayProgram,
  frostOnly: ACTION_ICONS.frostOnly,
  endAction: Undo2,
  overrideStarted: ACTION_ICONS.dayProgram,
  dialTurned: CircleGauge,
  holidayStarted: MODE_ICONS.holiday,
  holidayEnded: MODE_ICONS.holiday,
  geoAwayStarted: MODE_ICONS.geoAway,
  geoAwayEnded: House,
  arrival: House,
  renamed: Pencil,
  preheat: Sunrise,
  windowPause: Wind,
  windowOpened: Wind,
  heatNow: Flame,
};

export const outcomeIcons = {
  applied: { icon: Check, color: 'success' },
  pending: { icon: Hourglass, color: 'warning' },
  failed: { icon: CircleX, color: 'danger' },
  overridden: { icon: CircleSlash, color: 'textMuted' },
} as const;

export function getActivityIcon({ kind, details }: ActivityEntry): LucideIcon {
  const { actionKind, reason = null } = details;
  if (actionKind && kind !== 'endAction')
    return ACTION_ICONS[getActionName({ kind: actionKind, reason })];
  return kind === 'mode' ? MODE_ICONS[details.mode ?? 'auto'] : kindIcons[kind];
}
