import type * as z from 'zod';

import { claimThermostat, type Thermostat } from '@/api/generated';
import { nameSchema, pairingCodeSchema } from '@/api/inputSchemas';
import { homeChoiceSchema } from '@/components/HomeFields/homeChoice';
import { applyThermostat } from '@/store/useSnapshotStore';
import { refreshSnapshot } from '@/sync/refreshSnapshot';

export const pairingFormSchema = homeChoiceSchema.extend({
  code: pairingCodeSchema,
  name: nameSchema,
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
