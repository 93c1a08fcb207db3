import type { Band } from '@/api/generated';
import { getBoundaryMinute, MINUTES_PER_DAY, parseTimeOfDay } from '@/utils/bandTimes';

import { type BoundaryLimits, getBoundaryLimits } from '../editing/bandEditing';

const MIN_BAR_HEIGHT = 40;
export const MAX_BAR_HEIGHT = 92;
// Without a minimum span, a half-degree difference would be drawn at the chart's full height.
const MIN_SETPOINT_SPAN_C = 4;
export const HANDLE_SIZE = 14;
const MIN_HANDLE_DISTANCE = HANDLE_SIZE + 6;

export interface Boundary extends BoundaryLimits {
  index: number;
  minute: number;
  /** Where its handle is drawn, which differs from `minute` beside a close boundary. */
  handleMinute: number;
}

/** Moves ascending `minutes` apart, evenly to both sides, until each is `minGap` from the next. */
function spreadMinutes(minutes: number[], minGap: number): number[] {
  const lastIndex = minutes.length - 1;
  return minutes.map((_, index) => {
    const bounds = minutes.map((minute, otherIndex) => minute + (index - otherIndex) * minGap);
    const spreadMinute =
      (Math.max(...bounds.slice(0, index + 1)) + Math.min(...bounds.slice(index))) / 2;
    const latestMinute = MINUTES_PER_DAY - (lastIndex - index) * minGap;
    return Math.min(Math.max(spreadMinute, index * minGap), latestMinute);
  });
}

export function listMovableBoundaries(bands: Band[], chartWidth: number): Boundary[] {
  // The width is 0 until the first layout.
  const minGap = chartWidth === 0 ? 0 : (MIN_HANDLE_DISTANCE / chartWidth) * MINUTES_PER_DAY;
  const minutes = bands.slice(1).map(({ start }) => parseTimeOfDay(start));
  return spreadMinutes(minutes, minGap).map((handleMinute, handleIndex) => {
    const index = handleIndex + 1;
    const minute = getBoundaryMinute(bands, index);
    return { index, minute, handleMinute, ...getBoundaryLimits(bands, index) };
  });
}

/** Returns the boundary whose handle is nearest to `minuteOfDay`, if within `toleranceMinutes`. */
export function findNearestBoundary(
  boundaries: Boundary[],
  minuteOfDay: number,
  toleranceMinutes: number,
): Boundary | null {
  'worklet';
  let nearestBoundary: Boundary | null = null;
  let nearestDistance = toleranceMinutes;
  for (const boundary of boundaries) {
    const distance = Math.abs(boundary.handleMinute - minuteOfDay);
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
