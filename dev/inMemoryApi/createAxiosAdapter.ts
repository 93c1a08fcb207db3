import { AxiosError, type AxiosAdapter, type InternalAxiosRequestConfig } from 'axios';

import { API_VERSION_HEADER } from '@/api/apiVersion';

import type { InMemoryApi } from './InMemoryApi';
import { matchRoute, RouteError } from './route';

const PUBLIC_PATHS = ['/auth/request-code', '/auth/verify', '/health', '/server'];

function dispatchRequest(api: InMemoryApi, config: InternalAxiosRequestConfig): unknown {
  const { method = 'get', url = '', baseURL, data, headers } = config;
  const { pathname, searchParams } = new URL(url, baseURL || undefined);
  const body: unknown = data ? JSON.parse(data) : undefined;
  api.requests.push({ method, path: pathname, body });

  if (!PUBLIC_PATHS.includes(pathname) && headers.Authorization !== `Bearer ${api.token}`) {
    throw new RouteError(401, 'unauthorized');
  }
  for (const route of api.routes) {
    const path = route.method === method && matchRoute(route, pathname);
    if (path)
      return route.handleRequest({ url, path, query: Object.fromEntries(searchParams), body }, api);
  }
  throw new RouteError(404, 'not_found');
}

async function createResponse(
  api: InMemoryApi,
  config: InternalAxiosRequestConfig,
): Promise<{ status: number; data: unknown }> {
  try {
    const body = await dispatchRequest(api, config);
    return body === undefined
      ? { status: 204, data: '' }
      : { status: 200, data: JSON.stringify(body) };
  } catch (error) {
    if (!(error instanceof RouteError)) throw error;
    return { status: error.status, data: { code: error.code, message: error.message } };
  }
}

/** Replaces only the transport, so the interceptors and the response validation still run. */
export function createAxiosAdapter(api: InMemoryApi): AxiosAdapter {
  return async (config) => {
    const { isReachable, dropResponses, responseDelayMs } = api;
    const networkError = new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    if (!isReachable) throw networkError;

    const response = {
      ...(await createResponse(api, config)),
      statusText: '',
      headers: { [API_VERSION_HEADER]: String(api.apiVersion) },
      config,
    };
    if (responseDelayMs > 0) await new Promise((resolve) => setTimeout(resolve, responseDelayMs));
    if (dropResponses) throw networkError;
    if (response.status < 400) return response;
    throw new AxiosError(
      `Status ${response.status}`,
      AxiosError.ERR_BAD_RESPONSE,
      config,
      null,
      response,
    );
  };
}
