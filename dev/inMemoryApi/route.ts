import type { ErrorCode } from '@/api/generated';

import type { InMemoryApi } from './InMemoryApi';

/** The shape of a generated `<Operation>Data` type. */
export interface RequestData {
  url: string;
  path?: unknown;
  query?: unknown;
  body?: unknown;
}

export interface Route<Data extends RequestData = RequestData, Response = unknown> {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  url: Data['url'];
  /** Returns the response body, or throws a `RouteError`. */
  handleRequest(request: Data, api: InMemoryApi): Response | Promise<Response>;
}

export class RouteError extends Error {
  readonly status: number;
  readonly code: ErrorCode;

  constructor(status: number, code: ErrorCode) {
    super(`Responded with status ${status} and code ${code}`);
    this.status = status;
    this.code = code;
  }
}

/** Pass the operation's generated types: `defineRoute<ListHomesData, ListHomesResponse>(…)`. */
export function defineRoute<Data extends RequestData, Response>(
  method: Route['method'],
  url: Data['url'],
  handleRequest: Route<Data, Response>['handleRequest'],
): Route {
  return { method, url, handleRequest };
}

export function defineFailingRoute(
  method: Route['method'],
  url: string,
  status: number,
  code: ErrorCode,
): Route {
  return defineRoute(method, url, () => {
    throw new RouteError(status, code);
  });
}

/** Returns the path parameters if `pathname` matches the route's URL template, or else null. */
export function matchRoute(route: Route, pathname: string): Record<string, string> | null {
  const pattern = new RegExp(`^${route.url.replace(/{(\w+)}/g, '(?<$1>[^/]+)')}$`);
  const match = pattern.exec(pathname);
  return match && { ...match.groups };
}
