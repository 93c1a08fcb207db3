import type { Home, HomeList, Thermostat } from '@/api/generated';

export interface Snapshot {
  /** The `asOf` of the latest full list, or null before the first. */
  asOf: string | null;
  homes: Home[];
  thermostats: Thermostat[];
  /** Removal times by home or thermostat id, so that a slow response cannot restore one. */
  tombstones: Record<string, string>;
}

type Entity = Pick<Home | Thermostat, 'id' | 'asOf' | 'createdAt'>;

export const EMPTY_SNAPSHOT: Snapshot = { asOf: null, homes: [], thermostats: [], tombstones: {} };

function isOlder(asOf: string, referenceAsOf: string | null): boolean {
  return referenceAsOf !== null && Date.parse(asOf) < Date.parse(referenceAsOf);
}

function compareByCreation(first: Entity, second: Entity): number {
  return Date.parse(first.createdAt) - Date.parse(second.createdAt);
}

function mergeEntity<T extends Entity>(snapshot: Snapshot, entities: T[], received: T): T[] {
  const stored = entities.find(({ id }) => id === received.id);
  if (stored) {
    if (isOlder(received.asOf, stored.asOf)) return entities;
    return entities.map((entity) => (entity === stored ? received : entity));
  }

  const removedAt = snapshot.tombstones[received.id];
  const isRemoved = removedAt !== undefined && !isOlder(removedAt, received.asOf);
  const isAbsentFromNewerList = isOlder(received.asOf, snapshot.asOf);
  return isRemoved || isAbsentFromNewerList
    ? entities
    : [...entities, received].sort(compareByCreation);
}

export function mergeHome(snapshot: Snapshot, home: Home): Snapshot {
  return { ...snapshot, homes: mergeEntity(snapshot, snapshot.homes, home) };
}

export function mergeThermostat(snapshot: Snapshot, thermostat: Thermostat): Snapshot {
  const thermostats = mergeEntity(snapshot, snapshot.thermostats, thermostat);
  return dropOrphanedThermostats({ ...snapshot, thermostats });
}

/** Keeps the newer state of each entity. One that `list` omits stays only if it is newer. */
export function mergeHomeList(snapshot: Snapshot, list: HomeList): Snapshot {
  if (isOlder(list.asOf, snapshot.asOf)) return snapshot;

  function mergeEntities<T extends Entity>(stored: T[], listed: T[]): T[] {
    const listedIds = new Set(listed.map(({ id }) => id));
    const retained = stored.filter(({ id, asOf }) => listedIds.has(id) || isOlder(list.asOf, asOf));
    return listed.reduce((entities, entity) => mergeEntity(snapshot, entities, entity), retained);
  }

  return dropOrphanedThermostats({
    ...snapshot,
    asOf: list.asOf,
    homes: mergeEntities(snapshot.homes, list.homes),
    thermostats: mergeEntities(snapshot.thermostats, list.thermostats),
  });
}

/** Removes the home or thermostat with `entityId`, unless its state is newer than `removedAt`. */
export function mergeRemoval(snapshot: Snapshot, entityId: string, removedAt: string): Snapshot {
  const isRetained = ({ id, asOf }: Entity): boolean => id !== entityId || isOlder(removedAt, asOf);
  return dropOrphanedThermostats({
    ...snapshot,
    homes: snapshot.homes.filter(isRetained),
    thermostats: snapshot.thermostats.filter(isRetained),
    tombstones: { ...snapshot.tombstones, [entityId]: removedAt },
  });
}

function dropOrphanedThermostats(snapshot: Snapshot): Snapshot {
  const homeIds = new Set(snapshot.homes.map(({ id }) => id));
  return {
    ...snapshot,
    thermostats: snapshot.thermostats.filter(({ homeId }) => homeIds.has(homeId)),
  };
}
