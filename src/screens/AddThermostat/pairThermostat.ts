import * as z from 'zod';

import { claimThermostat, type Thermostat } from '@/api/generated';
import { nameSchema, pairingCodeSchema } from '@/api/inputSchemas';
import { applyThermostat } from '@/store/useSnapshotStore';
import { refreshSnapshot } from '@/sync/refreshSnapshot';

export const pairingFormSchema = z.object({
  code: pairingCodeSchema,
  name: nameSchema,
  /** Null selects a new home, described by `homeName` and `timeZone`. */
  homeId: z.string().nullable(),
  homeName: nameSchema,
  timeZone: z.string(),
});

export type PairingForm = z.infer<typeof pairingFormSchema>;

export async function pairThermostat(form: PairingForm): Promise<Thermostat> {
  const { code, name, homeId, homeName, timeZone } = form;
  const homeFields = homeId === null ? { newHome: { name: homeName, timeZone } } : { homeId };
  const { data: thermostat } = await claimThermostat({
    // An earlier attempt may have succeeded, and its response been lost.
    body: { code, name, ...homeFields, allowExisting: true },
  });
  // The response does not contain a new home.
  if (homeId !== thermostat.homeId) await refreshSnapshot();
  applyThermostat(thermostat);
  return thermostat;
}
