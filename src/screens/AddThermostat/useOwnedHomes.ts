import type { Home } from '@/api/generated';
import { useHomes } from '@/hooks/useHomes';
import { useSessionStore } from '@/store/useSessionStore';

/** Returns the homes with which the user may pair a thermostat. */
export function useOwnedHomes(): Home[] {
  const accountId = useSessionStore(({ account }) => account?.id);
  return useHomes().filter(({ ownerId }) => ownerId === accountId);
}
