import { create, isAxiosError, type InternalAxiosRequestConfig } from 'axios';

import { API_VERSION, API_VERSION_HEADER } from './apiVersion';
import type { CreateClientConfig } from './generated/client.gen';
import { RequestError, toRequestError } from './RequestError';
import { getServerUrl } from './useServerStore';

const REQUEST_TIMEOUT_MS = 15_000;

export const axiosInstance = create({
  timeout: REQUEST_TIMEOUT_MS,
  headers: { [API_VERSION_HEADER]: API_VERSION },
});

interface ClientSession {
  getToken: () => string | null;
  /** Called when the server answers 401 to the current token. */
  onUnauthorized: () => Promise<void>;
}

let session: ClientSession | undefined;

export function setClientSession(clientSession: ClientSession): void {
  session = clientSession;
}

function getAuthorization(): string | undefined {
  const token = session?.getToken() ?? null;
  return token === null ? undefined : `Bearer ${token}`;
}

/** A late response must not write to the stores of the next session, nor end it with a 401. */
function assertSameSession(request: InternalAxiosRequestConfig): void {
  if (request.baseURL !== getServerUrl() || request.headers.Authorization !== getAuthorization())
    throw new RequestError('session_ended');
}

axiosInstance.interceptors.request.use((request) => {
  request.baseURL = getServerUrl();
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
    if (error.status === 401 && getAuthorization()) await session?.onUnauthorized();
    throw error;
  },
);

/** The generated client calls this once; see `runtimeConfigPath` in openapi-ts.config.ts. */
export const createClientConfig: CreateClientConfig = (config) => ({
  ...config,
  axios: axiosInstance,
});
