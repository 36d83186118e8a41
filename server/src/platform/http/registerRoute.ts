import type { Access, ParsedRouteInput, Route, RouteResponse } from '@stillpond/contract/route';
import type { FastifyReply, FastifyRequest, FastifySchema, RouteOptions } from 'fastify';

import { authenticateRequest } from '../auth/authenticate';
import type { CallerByAccess } from '../auth/callers';
import type { Server } from '../server';
import { assertSameOrigin } from './crossSite';

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: Access;
  }
}

export type RouteContext<R extends Route, Caller = CallerByAccess[R['access']]> = {
  caller: Caller;
  request: FastifyRequest;
  reply: FastifyReply;
} & ParsedRouteInput<R>;

/** A handler returns the contract's response, or a Buffer that holds it already serialised. */
type RouteResult<R extends Route> = R extends { response: unknown }
  ? RouteResponse<R> | Buffer
  : unknown;

type RouteHandler<R extends Route, Caller> = (
  context: RouteContext<R, Caller>,
) => RouteResult<R> | Promise<RouteResult<R>>;

/** Serves a contract route: checks access, validates the request and filters the response. */
export function registerRoute<R extends Route>(
  server: Server,
  route: R,
  handle: RouteHandler<R, CallerByAccess[R['access']]>,
): void {
  registerRouteWithAuthenticator(
    server,
    route,
    (request) => authenticateRequest<R['access']>(server, request, route.access),
    handle,
  );
}

/** For a route that accepts other credentials besides those of its access level. */
export function registerRouteWithAuthenticator<R extends Route, Caller>(
  server: Server,
  route: R,
  authenticate: (request: FastifyRequest) => Promise<Caller>,
  handle: RouteHandler<R, Caller>,
): void {
  const callers = new WeakMap<FastifyRequest, Caller>();
  server.routes.push(route);
  server.http.route({
    method: route.method,
    url: route.path,
    schema: buildSchema(route),
    config: { access: route.access },
    // Runs before the body is read, so a stranger can make the server parse nothing.
    onRequest: async (request) => {
      if (isConsoleRoute(route)) {
        assertSameOrigin(request, server.config.publicUrl);
      }
      callers.set(request, await authenticate(request));
    },
    handler: async (request, reply) => {
      const { params, query, body } = request;
      const context = { caller: callers.get(request), request, reply, params, query, body };
      // Fastify has replaced each request part with the output of the route's schema.
      return handle(context as RouteContext<R, Caller>);
    },
  });
}

/** An `onRoute` hook that keeps the server closed by default. */
export function assertAccessDeclared({ method, url, config }: RouteOptions): void {
  if (method !== 'OPTIONS' && config?.access === undefined) {
    throw new Error(`Route ${url} must use registerRoute or set config.access`);
  }
}

function isConsoleRoute({ path, access }: Route): boolean {
  return path.startsWith('/admin/') || access === 'staff' || access === 'owner';
}

function buildSchema({ summary, params, query, body, response }: Route): FastifySchema {
  return {
    summary,
    ...(params && { params }),
    ...(query && { querystring: query }),
    ...(body && { body }),
    ...(response && { response: { 200: response } }),
  };
}
