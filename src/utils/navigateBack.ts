import { router } from 'expo-router';

/** Goes back, or to the home list from a screen that a link opened directly. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
