import type { Home } from '@/api/generated';
import { useSessionStore } from '@/store/useSessionStore';

export function useIsOwner(home: Home | undefined): boolean {
  return useSessionStore(({ account }) => home !== undefined && home.ownerId === account?.id);
}
