import type { ActivityEntry } from '@/api/generated';

/** Lists the entries at which an override took effect, which excludes the planning of one. */
export function listOverrideStarts(entries: ActivityEntry[]): ActivityEntry[] {
  return entries.filter(
    ({ kind, outcome, occurredAt, details: { actionKind, startAt } }) =>
      outcome === 'applied' &&
      kind !== 'endAction' &&
      actionKind !== undefined &&
      startAt !== undefined &&
      Date.parse(startAt) <= Date.parse(occurredAt),
  );
}
