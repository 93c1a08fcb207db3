import type { LucideIcon } from 'lucide-react-native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import Clock from 'lucide-react-native/icons/clock';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Heater from 'lucide-react-native/icons/heater';
import Plane from 'lucide-react-native/icons/plane';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Snowflake from 'lucide-react-native/icons/snowflake';
import Zap from 'lucide-react-native/icons/zap';

import type { Action, ActionKind, OverrideReason } from '@/api/generated';

export type ActionName = Exclude<ActionKind, 'setback'> | OverrideReason | 'out';

export const ACTION_ICONS: Record<ActionName, LucideIcon> = {
  out: DoorOpen,
  leavingEarly: DoorOpen,
  homeLate: Clock,
  boost: Zap,
  keepWarm: Heater,
  dial: RotateCw,
  holidayPause: CirclePause,
  dayProgram: CalendarPlus,
  holiday: Plane,
  frostOnly: Snowflake,
};

/** Returns the key of the action's icon, and of its text in `actions.names`. */
export function getActionName({ kind, reason }: Pick<Action, 'kind' | 'reason'>): ActionName {
  return reason ?? (kind === 'setback' ? 'out' : kind);
}
