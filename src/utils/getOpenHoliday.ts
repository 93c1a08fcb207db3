import type { Holiday, Thermostat } from '@/api/generated';

/** Returns the thermostat's holiday unless it has ended or been cancelled. */
export function getOpenHoliday({ holiday }: Thermostat): Holiday | null {
  return holiday?.status === 'scheduled' || holiday?.status === 'active' ? holiday : null;
}
