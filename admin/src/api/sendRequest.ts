import {
  buildPath,
  type Route,
  type RouteInput,
  type RouteResponse,
} from '@stillpond/contract/route';

import { type HttpOptions, sendHttpRequest } from './http';

interface RequestParts {
  params?: Record<string, string>;
  query?: unknown;
  body?: unknown;
}

/** Calls a contract route. */
export function sendRequest<R extends Route>(
  route: R,
  input: RouteInput<R>,
  options?: HttpOptions,
): Promise<RouteResponse<R>> {
  const { params, query, body } = input as RequestParts;
  return sendHttpRequest({
    method: route.method,
    url: buildPath(route, params),
    params: query,
    data: body,
    ...options,
  });
}
