import type { Band } from '@/api/generated';
import { getBoundaryMinute } from '@/utils/bandTimes';

import { type BoundaryLimits, getBoundaryLimits, isBoundaryMovable } from '../editing/bandEditing';

const MIN_BAR_HEIGHT = 40;
export const MAX_BAR_HEIGHT = 92;
// Without a minimum span, a half-degree difference would be drawn at the chart's full height.
const MIN_SETPOINT_SPAN_C = 4;

export interface Boundary extends BoundaryLimits {
  index: number;
  minute: number;
}

export function listMovableBoundaries(bands: Band[]): Boundary[] {
  return [...bands.keys()]
    .filter((index) => isBoundaryMovable(bands, index))
    .map((index) => ({
      index,
      minute: getBoundaryMinute(bands, index),
      ...getBoundaryLimits(bands, index),
    }));
}

/** Returns the boundary nearest to `minuteOfDay`, or null if none is within `toleranceMinutes`. */
export function findNearestBoundary(
  boundaries: Boundary[],
  minuteOfDay: number,
  toleranceMinutes: number,
): Boundary | null {
  'worklet';
  let nearestBoundary: Boundary | null = null;
  let nearestDistance = toleranceMinutes;
  for (const boundary of boundaries) {
    const distance = Math.abs(boundary.minute - minuteOfDay);
    if (distance <= nearestDistance) {
      nearestBoundary = boundary;
      nearestDistance = distance;
    }
  }
  return nearestBoundary;
}

export function findBandIndex(boundaries: Boundary[], minuteOfDay: number): number {
  'worklet';
  return boundaries.filter((boundary) => boundary.minute <= minuteOfDay).length;
}

/** Scales `setpointC` between the lowest and highest setpoints of `bands`. */
export function getBarHeight(setpointC: number, bands: Band[]): number {
  const setpoints = bands.map((band) => band.setpointC);
  const maxC = Math.max(...setpoints);
  const spanC = Math.max(maxC - Math.min(...setpoints), MIN_SETPOINT_SPAN_C);
  return MAX_BAR_HEIGHT - ((maxC - setpointC) / spanC) * (MAX_BAR_HEIGHT - MIN_BAR_HEIGHT);
}
