import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';

import type { Home } from '@/api/generated';
import { findParticipant, requestParticipation, saveParticipation } from '@/presence/participation';
import { getServices } from '@/services/services';
import { showErrorToast } from '@/store/showErrorToast';
import { usePresenceStore } from '@/store/usePresenceStore';
import { useSessionStore } from '@/store/useSessionStore';

export interface Participation {
  /** Whether this phone participates, with a pending change overlaid. */
  isParticipating: boolean;
  isPending: boolean;
  /** When a change was last requested, in epoch milliseconds. */
  requestedAt: number;
  isExplainerVisible: boolean;
  changeParticipation: (participating: boolean) => void;
  closeExplainer: () => void;
}

/** Both stores require the disclosure directly before each prompt for background location. */
async function startParticipation(homeId: string): Promise<void> {
  const permission = await getServices().location.getPermission();
  if (permission === 'always' || permission === 'locationOff') await requestParticipation(homeId);
  else router.navigate({ pathname: '/location-permission', params: { homeId } });
}

export function useParticipation(home: Home): Participation {
  const sessionId = useSessionStore((state) => state.sessionId);
  const hasSeenExplainer = usePresenceStore((state) => state.hasSeenExplainer);
  const isStored = findParticipant(home, sessionId) !== undefined;
  const { mutate, isPending, variables, submittedAt } = useMutation({
    mutationFn: ({ homeId, participating }: { homeId: string; participating: boolean }) =>
      participating ? startParticipation(homeId) : saveParticipation(homeId, false),
    onError: showErrorToast,
  });

  return {
    isParticipating: isPending && variables.homeId === home.id ? variables.participating : isStored,
    isPending,
    requestedAt: submittedAt,
    isExplainerVisible: !hasSeenExplainer,
    changeParticipation: (participating) => mutate({ homeId: home.id, participating }),
    closeExplainer: () => usePresenceStore.setState({ hasSeenExplainer: true }),
  };
}
