/** Angles are degrees clockwise from 12 o'clock. Points are relative to the dial's centre. */

import type { SetpointRange } from '@/api/generated';
import { fitSetpointToRange } from '@/utils/setpointRange';

export const MAX_ANGLE = 120;
export const MIN_ANGLE = -MAX_ANGLE;
const SWEEP_ANGLE = MAX_ANGLE - MIN_ANGLE;
const RADIANS_PER_DEGREE = Math.PI / 180;
const DEAD_ZONE_RADIUS_RATIO = 0.4;
const MAX_ANGLE_DELTA = 90;

export interface Point {
  x: number;
  y: number;
}

function clampAngle(angle: number): number {
  'worklet';
  return Math.min(Math.max(angle, MIN_ANGLE), MAX_ANGLE);
}

export function convertTemperatureToAngle(temperatureC: number, range: SetpointRange): number {
  'worklet';
  const fraction = (temperatureC - range.minC) / (range.maxC - range.minC);
  return clampAngle(MIN_ANGLE + fraction * SWEEP_ANGLE);
}

export function convertAngleToSetpoint(angle: number, range: SetpointRange): number {
  'worklet';
  const fraction = (angle - MIN_ANGLE) / SWEEP_ANGLE;
  return fitSetpointToRange(range.minC + fraction * (range.maxC - range.minC), range);
}

export function getArcPoint(angle: number, radius: number): Point {
  'worklet';
  const radians = angle * RADIANS_PER_DEGREE;
  return { x: radius * Math.sin(radians), y: -radius * Math.cos(radians) };
}

/** Returns the length of the track from its start to `angle`. */
export function getArcLength(angle: number, radius: number): number {
  'worklet';
  return (angle - MIN_ANGLE) * RADIANS_PER_DEGREE * radius;
}

export function buildTrackPath(radius: number): string {
  const start = getArcPoint(MIN_ANGLE, radius);
  const end = getArcPoint(MAX_ANGLE, radius);
  return `M ${start.x} ${start.y} A ${radius} ${radius} 0 1 1 ${end.x} ${end.y}`;
}

/**
 * Returns the knob's angle for a pointer at `point`. The knob keeps `currentAngle` when the pointer
 * crosses the centre or the gap in the track, where following it would jump across the range.
 */
export function getDragAngle(currentAngle: number, point: Point, radius: number): number {
  'worklet';
  if (Math.hypot(point.x, point.y) < radius * DEAD_ZONE_RADIUS_RATIO) {
    return currentAngle;
  }
  const pointerAngle = clampAngle(Math.atan2(point.x, -point.y) / RADIANS_PER_DEGREE);
  return Math.abs(pointerAngle - currentAngle) > MAX_ANGLE_DELTA ? currentAngle : pointerAngle;
}
