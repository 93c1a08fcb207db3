import { router, type Href } from 'expo-router';

import { useSessionStore } from '@/store/useSessionStore';

/** These screens are open to both session states, and a link can open one with none behind it. */
export function leaveServerScreens(signedInRoute: Href): void {
  router.dismissTo(useSessionStore.getState().status === 'signedIn' ? signedInRoute : '/sign-in');
}
