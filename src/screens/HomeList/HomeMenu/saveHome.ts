import { updateHome, type UpdateHomeRequest } from '@/api/generated';
import { applyHome } from '@/store/useSnapshotStore';

export async function saveHome(homeId: string, changes: UpdateHomeRequest): Promise<void> {
  const { data } = await updateHome({ path: { homeId }, body: changes });
  applyHome(data);
}
