import type * as z from 'zod';

import { claimThermostat, type ClaimRequest, type Thermostat } from '@/api/generated';
import { nameSchema, pairingCodeSchema } from '@/api/inputSchemas';
import { toRequestError } from '@/api/RequestError';
import { homeChoiceSchema } from '@/components/HomeFields/homeChoice';
import { applyThermostat } from '@/store/useSnapshotStore';
import { refreshSnapshot } from '@/sync/refreshSnapshot';

export const pairingFormSchema = homeChoiceSchema.extend({
  code: pairingCodeSchema,
  name: nameSchema,
});

export type PairingForm = z.infer<typeof pairingFormSchema>;

async function sendClaim(body: ClaimRequest): Promise<Thermostat> {
  try {
    // An earlier attempt may have succeeded, and its response been lost.
    return (await claimThermostat({ body: { ...body, allowExisting: true } })).data;
  } catch (error) {
    // A server of API version 1 refuses the field.
    if (!('allowExisting' in toRequestError(error).details)) throw error;
    return (await claimThermostat({ body })).data;
  }
}

export async function pairThermostat(form: PairingForm): Promise<Thermostat> {
  const { code, name, homeId, homeName, timeZone } = form;
  const homeFields = homeId === null ? { newHome: { name: homeName, timeZone } } : { homeId };
  const thermostat = await sendClaim({ code, name, ...homeFields });
  // The response does not contain a new home.
  if (homeId !== thermostat.homeId) await refreshSnapshot();
  applyThermostat(thermostat);
  return thermostat;
}
