import { requestSignInCode, verifySignInCode } from '@/api/generated';
import { getServerUrl } from '@/api/useServerStore';
import { getLanguage } from '@/localization/translate';
import { getServices } from '@/services/services';
import { useSessionStore, type PendingSignIn } from '@/store/useSessionStore';

const CODE_LIFETIME_MS = 10 * 60_000;

export async function sendSignInCode(email: string): Promise<void> {
  await requestSignInCode({ body: { email, language: getLanguage() } });
  // Not a route parameter: the router decodes those twice, which alters an address with a "%".
  useSessionStore.setState({
    pendingSignIn: { email, sentAt: Date.now(), serverUrl: getServerUrl() },
  });
}

/** Returns the sign-in whose code may still be valid on the current server. */
export function getUnexpiredSignIn(): PendingSignIn | null {
  const { pendingSignIn } = useSessionStore.getState();
  if (pendingSignIn?.serverUrl !== getServerUrl()) return null;
  const ageMs = Date.now() - pendingSignIn.sentAt;
  return ageMs >= 0 && ageMs < CODE_LIFETIME_MS ? pendingSignIn : null;
}

export function cancelSignIn(): void {
  useSessionStore.setState({ pendingSignIn: null });
}

export async function signInWithCode(email: string, code: string): Promise<void> {
  const serverUrl = getServerUrl();
  const response = await verifySignInCode({ body: { email, code, language: getLanguage() } });
  const { token, sessionId, account } = response.data;
  await getServices().tokenStorage.writeToken(token);
  useSessionStore.setState({
    status: 'signedIn',
    token,
    sessionId,
    serverUrl,
    account,
    pendingSignIn: null,
  });
}
