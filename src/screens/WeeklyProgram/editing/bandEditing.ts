import type { Band } from '@/api/generated';
import { LIMITS } from '@/api/limits';
import { getBoundaryMinute, MINUTES_PER_DAY, serializeTimeOfDay } from '@/utils/bandTimes';

export interface BoundaryLimits {
  earliestMinute: number;
  latestMinute: number;
}

/** Boundary N is the start of band N. Both midnights are fixed. */
export function isBoundaryMovable(bands: Band[], boundaryIndex: number): boolean {
  return boundaryIndex > 0 && boundaryIndex < bands.length;
}

/** Returns the range of a movable boundary that leaves both adjacent bands at least one step. */
export function getBoundaryLimits(bands: Band[], boundaryIndex: number): BoundaryLimits {
  return {
    earliestMinute: getBoundaryMinute(bands, boundaryIndex - 1) + LIMITS.bandStepMinutes,
    latestMinute: getBoundaryMinute(bands, boundaryIndex + 1) - LIMITS.bandStepMinutes,
  };
}

/** Returns the earliest start and the latest end that a band can have between its neighbours. */
export function getBandLimits(bands: Band[], bandIndex: number): BoundaryLimits {
  const isLast = bandIndex === bands.length - 1;
  return {
    earliestMinute: bandIndex === 0 ? 0 : getBoundaryLimits(bands, bandIndex).earliestMinute,
    latestMinute: isLast ? MINUTES_PER_DAY : getBoundaryLimits(bands, bandIndex + 1).latestMinute,
  };
}

export function snapBoundaryMinute(minuteOfDay: number, limits: BoundaryLimits): number {
  'worklet';
  const roundedMinute = Math.round(minuteOfDay / LIMITS.bandStepMinutes) * LIMITS.bandStepMinutes;
  return Math.min(Math.max(roundedMinute, limits.earliestMinute), limits.latestMinute);
}

/** Moves a boundary to the valid start nearest to `minuteOfDay`. */
export function moveBoundary(bands: Band[], boundaryIndex: number, minuteOfDay: number): Band[] {
  if (!isBoundaryMovable(bands, boundaryIndex)) {
    return bands;
  }
  const limits = getBoundaryLimits(bands, boundaryIndex);
  const start = serializeTimeOfDay(snapBoundaryMinute(minuteOfDay, limits));
  return bands.map((band, index) => (index === boundaryIndex ? { ...band, start } : band));
}

export function setBandSetpoint(bands: Band[], bandIndex: number, setpointC: number): Band[] {
  return bands.map((band, index) => (index === bandIndex ? { ...band, setpointC } : band));
}
