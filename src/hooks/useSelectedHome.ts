import type { Home } from '@/api/generated';
import { useSnapshotStore } from '@/store/useSnapshotStore';

/** Returns the home whose pill is selected, which defaults to the first. */
export function useSelectedHome(): Home | undefined {
  return useSnapshotStore(
    ({ homes, selectedHomeId }) => homes.find(({ id }) => id === selectedHomeId) ?? homes[0],
  );
}
