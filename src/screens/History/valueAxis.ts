import type { Formatters } from '@/hooks/useFormatters';

/** `labels` name evenly spaced values from `max` down to `min`. */
export interface ValueAxis {
  min: number;
  max: number;
  labels: string[];
}

const DEGREE_STEPS = [1, 2, 3, 5, 10, 20, 50, 100];
const MINUTE_STEPS = [
  5,
  10,
  20,
  ...[1, 2, 4, 6, 8, 10, 20, 50, 100, 250].map((hours) => hours * 60),
];
const DURATION_INTERVAL_COUNT = 3;
// Keeps a steady reading off the plot's edge.
const DEGREE_MARGIN = 0.1;

/** Lists, descending, the multiples of the finest step that covers the range in few intervals. */
function listTicks(min: number, max: number, steps: number[], maxIntervalCount: number): number[] {
  const countIntervals = (step: number) => Math.ceil(max / step) - Math.floor(min / step);
  const step = steps.find((size) => countIntervals(size) <= maxIntervalCount) ?? Math.max(...steps);
  return Array.from(
    { length: countIntervals(step) + 1 },
    (_, index) => (Math.ceil(max / step) - index) * step,
  );
}

function buildAxis(ticks: number[], formatTick: (value: number) => string): ValueAxis {
  return { min: Math.min(...ticks), max: Math.max(...ticks), labels: ticks.map(formatTick) };
}

/** Builds an axis in °C whose ticks are whole degrees of the preferred scale. */
export function buildTemperatureAxis(
  valuesC: (number | null | undefined)[],
  maxIntervalCount: number,
  { convertDegrees, formatCompactDegrees }: Formatters,
): ValueAxis {
  const values = valuesC.filter((valueC) => typeof valueC === 'number').map(convertDegrees);
  if (values.length === 0) return { min: 0, max: 1, labels: [] };
  const [min, max] = [Math.min(...values) - DEGREE_MARGIN, Math.max(...values) + DEGREE_MARGIN];
  const freezingPoint = convertDegrees(0);
  const degreeSize = convertDegrees(1) - freezingPoint;
  const ticks = listTicks(min, max, DEGREE_STEPS, maxIntervalCount);
  const ticksC = ticks.map((tick) => (tick - freezingPoint) / degreeSize);
  return buildAxis(ticksC, formatCompactDegrees);
}

/** Builds an axis in minutes that starts at 0. */
export function buildDurationAxis(maxMinutes: number, format: Formatters): ValueAxis {
  const ticks = listTicks(0, Math.max(maxMinutes, 1), MINUTE_STEPS, DURATION_INTERVAL_COUNT);
  return buildAxis(ticks, (tick) =>
    tick === 0 ? format.formatNumber(0) : format.formatDuration(tick),
  );
}

/** Returns the position of `value` from 0 (bottom) to 1 (top), or null for a missing value. */
export function getAxisFraction(axis: ValueAxis, value: number | null | undefined): number | null {
  return typeof value === 'number' ? (value - axis.min) / (axis.max - axis.min) : null;
}
