import { listHomes } from '@/api/generated';
import { applyHomeList, getEarliestServerTime } from '@/store/useSnapshotStore';

/** Returns the header with which the server refuses a request that takes over `timeoutMs` to apply. */
export function createDeadlineHeader(timeoutMs: number): { 'Tepore-Deadline': string } {
  return { 'Tepore-Deadline': new Date(getEarliestServerTime() + timeoutMs).toISOString() };
}

/** Corrects `getEarliestServerTime`, which falls behind while the phone sleeps. It never rejects. */
export async function readServerTime(timeoutMs: number): Promise<void> {
  await listHomes({ timeout: timeoutMs }).then(
    ({ data }) => applyHomeList(data),
    // The command's next attempt reports the failure.
    () => undefined,
  );
}
