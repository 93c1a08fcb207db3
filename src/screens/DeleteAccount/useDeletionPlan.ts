import { useState } from 'react';

import type { Home, OwnedHomeDecision } from '@/api/generated';
import { useHomes } from '@/hooks/useHomes';

interface DeletionPlan {
  /** Owned homes with other members. Each needs a decision. */
  sharedHomes: Home[];
  unsharedHomes: Home[];
  joinedHomes: Home[];
  decisions: OwnedHomeDecision[];
  setDecision: (decision: OwnedHomeDecision) => void;
}

function isApplicable({ newOwnerId }: OwnedHomeDecision, home: Home): boolean {
  return newOwnerId === null || home.members.some(({ userId }) => userId === newOwnerId);
}

/** Groups homes by what the deletion does to them. A transfer to a member who leaves is dropped. */
export function useDeletionPlan(accountId: string): DeletionPlan {
  const homes = useHomes();
  const [decisionsByHomeId, setDecisionsByHomeId] = useState<Record<string, OwnedHomeDecision>>({});
  const ownedHomes = homes.filter(({ ownerId }) => ownerId === accountId);
  const sharedHomes = ownedHomes.filter(({ members }) => members.length > 1);

  return {
    sharedHomes,
    unsharedHomes: ownedHomes.filter(({ members }) => members.length === 1),
    joinedHomes: homes.filter(({ ownerId }) => ownerId !== accountId),
    decisions: sharedHomes.flatMap((home) => {
      const decision = decisionsByHomeId[home.id];
      return decision && isApplicable(decision, home) ? [decision] : [];
    }),
    setDecision: (decision) =>
      setDecisionsByHomeId((previous) => ({ ...previous, [decision.homeId]: decision })),
  };
}
