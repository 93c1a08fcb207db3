import { create } from 'axios';

import { translate } from '@/localization/translate';

import { axiosInstance } from './client';
import { getHealth, getServerInfo } from './generated';
import { getErrorMessage } from './getErrorMessage';
import { toRequestError } from './RequestError';
import { formatServerUrl } from './serverAddress';

function isTeporeNotFound(error: unknown): boolean {
  const { code, status } = toRequestError(error);
  return status === 404 && code !== 'unexpected_response';
}

async function probeServer(serverUrl: string): Promise<void> {
  // A copy has the defaults but not the interceptors, which add the session's token.
  const options = { axios: create(axiosInstance.defaults), baseURL: serverUrl };
  try {
    await getServerInfo(options);
  } catch (error) {
    // Release 1.0.0 has no /server.
    if (!isTeporeNotFound(error)) throw error;
    await getHealth(options);
  }
}

function describeFailure(error: unknown, server: string): string {
  const { code, status = 0 } = toRequestError(error);
  if (code === 'no_connection') return translate('server.errors.unreachable', { server });
  if (status >= 500) return translate('server.errors.failing', { server });
  if (code === 'unexpected_response') return translate('server.errors.notTepore', { server });
  if (isTeporeNotFound(error)) return translate('server.errors.wrongPath', { server });
  return getErrorMessage(error);
}

/** Returns text for the user that says why `serverUrl` cannot be used, or null if it can. */
export async function findServerProblem(serverUrl: string): Promise<string | null> {
  try {
    await probeServer(serverUrl);
    return null;
  } catch (error) {
    return describeFailure(error, formatServerUrl(serverUrl));
  }
}
