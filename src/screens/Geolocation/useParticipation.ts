import { useMutation } from '@tanstack/react-query';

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
  changeParticipation: (participating: boolean) => Promise<void>;
  closeExplainer: (isAccepted: boolean) => void;
}

export function useParticipation(home: Home): Participation {
  const sessionId = useSessionStore((state) => state.sessionId);
  const hasSeenExplainer = usePresenceStore((state) => state.hasSeenExplainer);
  const isStored = findParticipant(home, sessionId) !== undefined;
  const { mutate, isPending, variables, submittedAt } = useMutation({
    mutationFn: ({ homeId, participating }: { homeId: string; participating: boolean }) =>
      participating ? requestParticipation(homeId) : saveParticipation(homeId, false),
    onError: showErrorToast,
  });

  async function changeParticipation(participating: boolean): Promise<void> {
    // The OS's prompt cannot be repeated, so the explainer always comes directly before it.
    if (participating && (await getServices().location.getPermission()) === 'undetermined') {
      usePresenceStore.setState({ hasSeenExplainer: false });
    } else {
      mutate({ homeId: home.id, participating });
    }
  }

  function closeExplainer(isAccepted: boolean): void {
    usePresenceStore.setState({ hasSeenExplainer: true });
    if (isAccepted) mutate({ homeId: home.id, participating: true });
  }

  return {
    isParticipating: isPending && variables.homeId === home.id ? variables.participating : isStored,
    isPending,
    requestedAt: submittedAt,
    isExplainerVisible: !hasSeenExplainer,
    changeParticipation,
    closeExplainer,
  };
}
