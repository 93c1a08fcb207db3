import * as z from 'zod';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { PERMISSION_PROBLEMS, REPORTED_PRESENCES } from '@/services/LocationService';

import { createCacheOptions } from './createCacheOptions';

/** `unknown` says that location is switched off, and `withdrawn` ends participation. */
const presenceUpdateSchema = z.enum([...REPORTED_PRESENCES, 'unknown', 'withdrawn']);
export type PresenceUpdate = z.infer<typeof presenceUpdateSchema>;

const stateSchema = z.object({
  /** The latest update that the server has not yet received, by home id. */
  unsentPresence: z.record(z.string(), presenceUpdateSchema),
  /** The JSON of the geofences that the OS monitors, or empty if they must be registered again. */
  registeredGeofences: z.string(),
  /** Why this phone's participation was refused, interrupted or turned off. */
  permissionProblem: z.enum(PERMISSION_PROBLEMS).nullable(),
  /** True from a revoked permission until the user has seen the Geolocation tab. */
  hasUnseenRevocation: z.boolean(),
  hasSeenExplainer: z.boolean(),
});

export function isLocationLoss(update: PresenceUpdate): boolean {
  return update === 'unknown' || update === 'withdrawn';
}

type PresenceState = z.infer<typeof stateSchema>;

/** This phone's geolocation state. It is persisted, since each OS event may start a new process. */
export const usePresenceStore = create<PresenceState>()(
  persist(
    (): PresenceState => ({
      unsentPresence: {},
      registeredGeofences: '[]',
      permissionProblem: null,
      hasUnseenRevocation: false,
      hasSeenExplainer: false,
    }),
    createCacheOptions({
      name: 'tepore.presence',
      version: 1,
      schema: stateSchema,
      partialize: (state: PresenceState) => state,
    }),
  ),
);
