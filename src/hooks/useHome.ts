import type { Home } from '@/api/generated';
import { useSnapshotStore } from '@/store/useSnapshotStore';

export function useHome(homeId: string | undefined): Home | undefined {
  return useSnapshotStore(({ homes }) => homes.find(({ id }) => id === homeId));
}
