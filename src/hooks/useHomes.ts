import type { Home } from '@/api/generated';
import { useSnapshotStore } from '@/store/useSnapshotStore';

export function useHomes(): Home[] {
  return useSnapshotStore((state) => state.homes);
}
