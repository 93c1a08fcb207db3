import type { Thermostat } from '@/api/generated';

import { getOpenHoliday } from './getOpenHoliday';

/** Compares only `endAt`: a dial turn postpones `startAt`, and each device fits `antifreezeC`. */
export function hasSameHoliday(thermostat: Thermostat, otherThermostat: Thermostat): boolean {
  const holiday = getOpenHoliday(thermostat);
  return holiday !== null && holiday.endAt === getOpenHoliday(otherThermostat)?.endAt;
}
