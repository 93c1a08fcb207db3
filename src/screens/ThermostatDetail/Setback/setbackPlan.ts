import moment from 'moment';

import type { ManualReason, Thermostat } from '@/api/generated';
import { fitSetpointToRange } from '@/utils/setpointRange';

/** Leaving early or Home late: Temporary Manual with a reason. */
export interface Setback {
  manualReason: ManualReason;
  setpointC: number;
  /** Null when it starts at once. */
  manualFrom: string | null;
  manualUntil: string;
}

/** Values that replace those of each room's proposal. */
export type SetbackAdjustments = Partial<Pick<Setback, 'setpointC' | 'manualUntil'>>;

/** Returns the thermostat's scheduled or running setback. */
export function getStoredSetback(thermostat: Thermostat): Setback | null {
  const { manualReason, manualSetpointC, manualFrom, manualUntil } = thermostat;
  if (manualReason === null || manualSetpointC === null || manualUntil === null) return null;
  return { manualReason, setpointC: manualSetpointC, manualFrom, manualUntil };
}

/**
 * Applies `adjustments` to the server's proposal for a room. Returns null if the room cannot take
 * a setback, or if the setback would end before it starts.
 */
export function planSetback(
  thermostat: Thermostat,
  manualReason: ManualReason,
  adjustments: SetbackAdjustments,
): Setback | null {
  const proposal = thermostat[manualReason];
  if (!proposal || !thermostat.online) return null;

  const { setpointC, maxSetpointC, manualFrom, manualUntil } = { ...proposal, ...adjustments };
  if (manualFrom !== null && moment(manualUntil).isSameOrBefore(manualFrom)) return null;
  return {
    manualReason,
    setpointC: fitSetpointToRange(setpointC, { ...thermostat.setpointRange, maxC: maxSetpointC }),
    manualFrom,
    manualUntil,
  };
}

/** A thermostat stores one manual setting, so a setback replaces one of any other kind. */
export function hasOtherManualSetting(thermostat: Thermostat, reason: ManualReason): boolean {
  return thermostat.storedMode !== 'auto' && thermostat.manualReason !== reason;
}

export function getInitialAdjustments(
  thermostat: Thermostat,
  reason: ManualReason,
): SetbackAdjustments {
  // The time of return is the same for every room, whereas each room's band has its own end.
  if (reason !== 'homeLate') return {};
  const source =
    thermostat.manualReason === reason ? getStoredSetback(thermostat) : thermostat.homeLate;
  return source ? { manualUntil: source.manualUntil } : {};
}
