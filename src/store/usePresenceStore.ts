import * as z from 'zod';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { PERMISSION_PROBLEMS, REPORTED_PRESENCES } from '@/services/LocationService';

import { createCacheOptions } from './createCacheOptions';

const stateSchema = z.object({
  /** The latest presence that the server has not yet received, by home id. */
  unsentPresence: z.record(z.string(), z.enum(REPORTED_PRESENCES)),
  /** The JSON of the geofences that the OS monitors. */
  registeredGeofences: z.string(),
  /** Why this phone's participation was refused or turned off. */
  permissionProblem: z.enum(PERMISSION_PROBLEMS).nullable(),
  /** True from a revoked permission until the user has seen the Geolocation tab. */
  hasUnseenRevocation: z.boolean(),
  hasSeenExplainer: z.boolean(),
});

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
