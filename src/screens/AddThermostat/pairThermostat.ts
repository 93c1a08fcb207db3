import * as z from 'zod';

import { claimThermostat, createHome, listHomes, type Thermostat } from '@/api/generated';
import { nameSchema, pairingCodeSchema } from '@/api/inputSchemas';
import { useSessionStore } from '@/store/useSessionStore';
import { applyHome, applyHomeList, applyThermostat } from '@/store/useSnapshotStore';

export const pairingFormSchema = z.object({
  code: pairingCodeSchema,
  name: nameSchema,
  /** Null selects a new home, described by `homeName` and `timeZone`. */
  homeId: z.string().nullable(),
  homeName: nameSchema,
  timeZone: z.string(),
});

export type PairingForm = z.infer<typeof pairingFormSchema>;

/** Returns the home's id. An earlier attempt may have created it and lost the response. */
export async function findOrCreateHome(name: string, timeZone: string): Promise<string> {
  const { data: list } = await listHomes();
  applyHomeList(list);
  const ownerId = useSessionStore.getState().account?.id;
  const existingHome = list.homes.find(
    (home) => home.ownerId === ownerId && home.name === name && home.timeZone === timeZone,
  );
  if (existingHome) return existingHome.id;

  const { data: home } = await createHome({ body: { name, timeZone } });
  applyHome(home);
  return home.id;
}

export async function pairThermostat(
  code: string,
  name: string,
  homeId: string,
): Promise<Thermostat> {
  const { data: thermostat } = await claimThermostat({ body: { code, name, homeId } });
  applyThermostat(thermostat);
  return thermostat;
}
