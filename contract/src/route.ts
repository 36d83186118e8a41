import type { z } from 'zod';

/**
 * Who may call a route.
 * - `participant`: a guest or member whose access code is not revoked.
 * - `member`: a member whose access code is not revoked.
 * - `account`: any member. Revocation never cuts people off from their own data.
 * - `staff`, `owner`: a console cookie.
 */
export type Access = 'open' | 'participant' | 'member' | 'account' | 'staff' | 'owner';

export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Parameters are written as `:name`. */
  path: string;
  summary: string;
  access: Access;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** Absent when the response is not JSON. */
  response?: z.ZodType;
}

type RequestPart<R extends Route> = keyof R & ('params' | 'query' | 'body');

/** The request as a client sends it. */
export type RouteInput<R extends Route> = { [Part in RequestPart<R>]: z.input<R[Part]> };

/** The request as a handler receives it, after validation and defaults. */
export type ParsedRouteInput<R extends Route> = { [Part in RequestPart<R>]: z.output<R[Part]> };

export type RouteResponse<R extends Route> = z.output<R['response']>;

/** Keeps the literal types that the server, the clients and the fake server derive theirs from. */
export function defineRoute<const R extends Route>(route: R): R {
  return route;
}

export function buildPath(route: Route, params: Record<string, string> = {}): string {
  return route.path.replace(/:(\w+)/g, (_match, name: string) => {
    const value = params[name];
    if (value === undefined) {
      throw new Error(`Missing path parameter "${name}" for ${route.path}`);
    }
    return encodeURIComponent(value);
  });
}
