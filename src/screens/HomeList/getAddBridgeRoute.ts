import type { Href } from 'expo-router';

import type { Home } from '@/api/generated';

/** Skips the choice of a home if the selected `home` is the user's own and has no bridge. */
export function getAddBridgeRoute(home: Home | undefined, isOwner: boolean): Href {
  return home && isOwner && !home.bridge ? `/homes/${home.id}/connect-bridge` : '/add-bridge';
}
