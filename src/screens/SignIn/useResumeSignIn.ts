import { router, useFocusEffect } from 'expo-router';

import { getUnexpiredSignIn } from '@/session/signIn';

function openCodeScreen(): void {
  if (getUnexpiredSignIn()) router.navigate('/verify-code');
}

/** Returns to the code screen if the app was closed on it. */
export function useResumeSignIn(): void {
  useFocusEffect(openCodeScreen);
}
