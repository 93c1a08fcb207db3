import type { SetpointRange } from '@/api/generated';

/** Returns the setpoint nearest to `temperatureC` that a device with `range` can hold. */
export function fitSetpointToRange(temperatureC: number, range: SetpointRange): number {
  'worklet';
  const roundedC = Math.round(temperatureC / range.stepC) * range.stepC;
  return Math.min(Math.max(roundedC, range.minC), range.maxC);
}
