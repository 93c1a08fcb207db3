import { requestSignInCode, verifySignInCode } from '@/api/generated';
import { getServerUrl } from '@/api/useServerStore';
import { getLanguage } from '@/localization/translate';
import { getServices } from '@/services/services';
import { useSessionStore } from '@/store/useSessionStore';

export async function sendSignInCode(email: string): Promise<void> {
  await requestSignInCode({ body: { email, language: getLanguage() } });
  // Not a route parameter: the router decodes those twice, which alters an address with a "%".
  useSessionStore.setState({ signInEmail: email });
}

export async function signInWithCode(email: string, code: string): Promise<void> {
  const serverUrl = getServerUrl();
  const response = await verifySignInCode({ body: { email, code, language: getLanguage() } });
  const { token, sessionId, account } = response.data;
  await getServices().tokenStorage.writeToken(token);
  useSessionStore.setState({ status: 'signedIn', token, sessionId, serverUrl, account });
}
