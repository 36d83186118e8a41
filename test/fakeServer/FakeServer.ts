import { ERROR_STATUS, type ErrorCode } from '@stillpond/contract/errors';
import type { ParsedRouteInput, Route } from '@stillpond/contract/route';
import type { Member } from '@stillpond/contract/routes/access';
import type { z } from 'zod';

import { FakeServerError } from './errors';
import { CODES, COURSES, createContent, createTestId, GROUP, PROVIDER } from './fixtures';

export interface FakeCode {
  code: string;
  courseIds: string[];
  groupId?: string;
  isRevoked?: boolean;
}

export interface FakeCaller {
  installId: string | null;
  code: FakeCode;
  member: Member | null;
}

export interface FakeRequest {
  method: string;
  path: string;
  query?: unknown;
  body?: unknown;
  token: string | null;
}

/** `network_error` and `timeout` leave the request without a response. */
export type Failure = ErrorCode | 'network_error' | 'timeout';

export type FakeResponse = { status: number; body: unknown } | 'network_error' | 'timeout';

type Handler<R extends Route> = (
  request: ParsedRouteInput<R> & {
    caller: R['access'] extends 'open' ? FakeCaller | null : FakeCaller;
    token: string | null;
  },
) => z.input<R['response']> | Promise<z.input<R['response']>>;

type RouteSelector = Route | 'all';

function matchPath(route: Route, path: string) {
  const match = new RegExp(`^${route.path.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`).exec(path);
  return match && { ...match.groups };
}

function checkAccess({ access }: Route, caller: FakeCaller | null) {
  if (access === 'open') {
    return;
  }
  if (!caller) {
    throw new FakeServerError('unauthenticated');
  }
  if (caller.code.isRevoked && access !== 'account') {
    throw new FakeServerError('code_revoked');
  }
  if (!caller.member && access !== 'participant') {
    throw new FakeServerError('membership_required');
  }
}

/** Answers the contract's routes from memory. The contract parses every request and response. */
export class FakeServer {
  content = createContent();
  provider = PROVIDER;
  unreadAnswerCount = 0;
  readonly codes: FakeCode[] = [
    { code: CODES.oneCourse, courseIds: [COURSES.stress.id] },
    { code: CODES.allCourses, courseIds: [COURSES.stress.id, COURSES.selfCare.id] },
    { code: CODES.group, courseIds: [COURSES.stress.id], groupId: GROUP.id },
  ];
  /** Delete an entry to expire its token. */
  readonly callersByToken = new Map<string, FakeCaller>();
  /** Every request received, oldest first. */
  requests: FakeRequest[] = [];

  private readonly handlers = new Map<Route, (request: never) => unknown>();
  private readonly failures = new Map<RouteSelector, Failure>();
  private readonly delays = new Map<RouteSelector, Promise<void>>();

  /** Adds the handler of `route`, or replaces it. */
  handle<R extends Route>(route: R, handler: Handler<R>) {
    this.handlers.set(route, handler);
  }

  /** Fails matching requests until the returned function is called. */
  fail(selector: RouteSelector, failure: Failure = 'internal_error') {
    this.failures.set(selector, failure);
    return () => void this.failures.delete(selector);
  }

  /** Holds matching requests until the returned function is called. */
  delay(selector: RouteSelector) {
    let releaseRequests: () => void;
    this.delays.set(selector, new Promise((resolve) => (releaseRequests = resolve)));
    return () => {
      this.delays.delete(selector);
      releaseRequests();
    };
  }

  /** Later requests under `code` get 403 `code_revoked`. */
  revokeCode(code = CODES.oneCourse) {
    this.codes.find((candidate) => candidate.code === code)!.isRevoked = true;
  }

  issueToken(caller: FakeCaller) {
    const token = `token-${createTestId()}`;
    this.callersByToken.set(token, caller);
    return token;
  }

  async respond(request: FakeRequest): Promise<FakeResponse> {
    this.requests.push(request);
    const route = this.findRoute(request);
    await (this.delays.get(route) ?? this.delays.get('all'));

    const failure = this.failures.get(route) ?? this.failures.get('all');
    if (failure === 'network_error' || failure === 'timeout') {
      return failure;
    }
    try {
      if (failure) {
        throw new FakeServerError(failure);
      }
      return { status: 200, body: await this.runHandler(route, request) };
    } catch (error) {
      if (!(error instanceof FakeServerError)) {
        throw error;
      }
      const { code, message, fields } = error;
      return { status: ERROR_STATUS[code], body: { error: { code, message, fields } } };
    }
  }

  private findRoute({ method, path }: FakeRequest) {
    const route = [...this.handlers.keys()].find(
      (candidate) => candidate.method === method && matchPath(candidate, path),
    );
    if (!route) {
      throw new Error(`The fake server has no handler for ${method} ${path}`);
    }
    return route;
  }

  private async runHandler(route: Route, { path, query = {}, body, token }: FakeRequest) {
    const caller = this.callersByToken.get(token ?? '') ?? null;
    checkAccess(route, caller);
    const response = await this.handlers.get(route)!({
      params: route.params?.parse(matchPath(route, path)),
      query: route.query?.parse(query),
      body: route.body?.parse(body),
      caller,
      token,
    } as never);
    return route.response?.parse(response);
  }
}
