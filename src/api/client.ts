import { create, isAxiosError, type InternalAxiosRequestConfig } from 'axios';

import { getServices } from '@/services/services';
import { endSession } from '@/session/endSession';
import { useSessionStore } from '@/store/useSessionStore';

import type { CreateClientConfig } from './generated/client.gen';
import { RequestError, toRequestError } from './RequestError';

const REQUEST_TIMEOUT_MS = 15_000;

export const axiosInstance = create({ timeout: REQUEST_TIMEOUT_MS });

function getAuthorization(): string | undefined {
  const { token } = useSessionStore.getState();
  return token === null ? undefined : `Bearer ${token}`;
}

/** A late response must not write to the stores of the next session, nor end it with a 401. */
function assertSameSession(request: InternalAxiosRequestConfig): void {
  if (request.headers.Authorization !== getAuthorization()) throw new RequestError('session_ended');
}

axiosInstance.interceptors.request.use((request) => {
  request.baseURL = getServices().apiUrl;
  request.headers.Authorization = getAuthorization();
  return request;
});

axiosInstance.interceptors.response.use(
  (response) => {
    assertSameSession(response.config);
    return response;
  },
  async (cause: unknown) => {
    if (isAxiosError(cause) && cause.config) assertSameSession(cause.config);
    const error = toRequestError(cause);
    if (error.status === 401 && getAuthorization()) await endSession();
    throw error;
  },
);

/** The generated client calls this once; see `runtimeConfigPath` in openapi-ts.config.ts. */
export const createClientConfig: CreateClientConfig = (config) => ({
  ...config,
  axios: axiosInstance,
});
