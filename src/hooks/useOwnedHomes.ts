import type { Home } from '@/api/generated';
import { useHomes } from '@/hooks/useHomes';
import { useSessionStore } from '@/store/useSessionStore';

/** Returns the homes to which the user may add a thermostat or a bridge. */
export function useOwnedHomes(): Home[] {
  const accountId = useSessionStore(({ account }) => account?.id);
  return useHomes().filter(({ ownerId }) => ownerId === accountId);
}
