import * as z from 'zod';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import type { Home, HomeList, Thermostat } from '@/api/generated';
import { zHome, zThermostat } from '@/api/generated/zod.gen';

import { createDeferringStorage } from './cacheStorage';
import { createCacheOptions } from './createCacheOptions';
import {
  EMPTY_SNAPSHOT,
  mergeHome,
  mergeHomeList,
  mergeRemoval,
  mergeThermostat,
  type Snapshot,
} from './snapshot';

interface SnapshotState extends Snapshot {
  /** Server time at which data last arrived, in epoch milliseconds. */
  receivedAt: number | null;
  /** Server time minus phone time. */
  clockOffsetMs: number;
  selectedHomeId: string | null;
}

const MIN_INSTANT = '1970-01-01T00:00:00Z';
const MAX_INSTANT = '9999-12-31T23:59:59Z';

const cacheSchema = z.object({
  asOf: z.string().nullable(),
  homes: z.array(zHome),
  thermostats: z.array(zThermostat),
  receivedAt: z.number().nullable(),
  clockOffsetMs: z.number(),
  selectedHomeId: z.string().nullable(),
});

type CachedSnapshot = z.infer<typeof cacheSchema>;

/** Each room reports once a minute, and the whole list is fetched and stored as often. */
function isThermostatUpdate(previous: CachedSnapshot | null, next: CachedSnapshot | null): boolean {
  return (
    previous?.asOf === next?.asOf &&
    previous?.homes === next?.homes &&
    previous?.selectedHomeId === next?.selectedHomeId &&
    previous?.thermostats.length === next?.thermostats.length
  );
}

const storage = createDeferringStorage(isThermostatUpdate);

/** Writes the updates of single thermostats that the cache does not hold yet. */
export function flushSnapshotCache(): void {
  storage.flush();
}

/** Homes and thermostats as the server last reported them, without pending commands. */
export const useSnapshotStore = create<SnapshotState>()(
  persist(
    (): SnapshotState => ({
      ...EMPTY_SNAPSHOT,
      receivedAt: null,
      clockOffsetMs: 0,
      selectedHomeId: null,
    }),
    createCacheOptions({
      name: 'tepore.snapshot',
      version: 1,
      schema: cacheSchema,
      partialize: ({ tombstones, ...cached }: SnapshotState) => cached,
      storage,
    }),
  ),
);

/** Returns the server's current time in epoch milliseconds, even if the phone's clock is wrong. */
export function getServerTime(): number {
  return Date.now() + useSnapshotStore.getState().clockOffsetMs;
}

let serverTimeReading: { serverTime: number; monotonicTime: number } | undefined;

/** Returns a time that the server has certainly reached, however the phone's clock is changed. */
export function getEarliestServerTime(): number {
  if (!serverTimeReading) return Date.parse(useSnapshotStore.getState().asOf ?? MIN_INSTANT);
  return serverTimeReading.serverTime + performance.now() - serverTimeReading.monotonicTime;
}

function updateSnapshot(merge: (snapshot: Snapshot) => Snapshot): void {
  useSnapshotStore.setState((state) => ({ ...merge(state), receivedAt: getServerTime() }));
}

export function applyHomeList(list: HomeList): void {
  serverTimeReading = { serverTime: Date.parse(list.asOf), monotonicTime: performance.now() };
  useSnapshotStore.setState((state) => {
    const snapshot = mergeHomeList(state, list);
    if (snapshot === state) return state;
    const receivedAt = Date.parse(list.asOf);
    return { ...snapshot, receivedAt, clockOffsetMs: receivedAt - Date.now() };
  });
}

export function applyHome(home: Home): void {
  updateSnapshot((snapshot) => mergeHome(snapshot, home));
}

export function applyThermostat(thermostat: Thermostat): void {
  updateSnapshot((snapshot) => mergeThermostat(snapshot, thermostat));
}

/** Omit `asOf` after the user's own delete or leave request, whose response has none. */
export function removeHome(homeId: string, asOf?: string): void {
  updateSnapshot((snapshot) => {
    const latestKnownTime = Math.max(
      getServerTime(),
      ...snapshot.homes.map((home) => Date.parse(home.asOf)),
    );
    return mergeRemoval(snapshot, homeId, asOf ?? new Date(latestKnownTime).toISOString());
  });
}

/** The removal is final: pairing the same device again creates a new id. */
export function removeThermostat(thermostatId: string): void {
  updateSnapshot((snapshot) => mergeRemoval(snapshot, thermostatId, MAX_INSTANT));
}

export function selectHome(selectedHomeId: string): void {
  useSnapshotStore.setState({ selectedHomeId });
}

export function findThermostat(snapshot: Snapshot, thermostatId: string): Thermostat | undefined {
  return snapshot.thermostats.find(({ id }) => id === thermostatId);
}
