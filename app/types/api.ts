import type { Route, RouteInput, RouteResponse } from '@stillpond/contract/route';

export interface RequestOptions {
  /** Replaces the session's token. Such a request is never repeated under a renewed token. */
  token?: string | null;
  signal?: AbortSignal;
}

/** A route with no parameters, query or body needs no input. */
export type RequestArguments<R extends Route> = keyof RouteInput<R> extends never
  ? [input?: Record<string, never>, options?: RequestOptions]
  : [input: RouteInput<R>, options?: RequestOptions];

/** What the API client needs from the session. */
export interface ApiCredentials {
  getToken: () => Promise<string | null>;
  /** Returns the token that replaces `rejectedToken`, or null when there is none to be had. */
  renewToken: (rejectedToken: string) => Promise<string | null>;
  reportRevocation: (rejectedToken: string) => Promise<void>;
}

export interface SocketListeners {
  onOpen: () => void;
  onMessage: (text: string) => void;
  /** Also called when the connection could not be opened, but never after `close`. */
  onClose: (closeCode: number) => void;
}

export interface ApiSocket {
  send: (text: string) => void;
  close: () => void;
}

export interface ApiClient {
  /** Resolves to the parsed response. Rejects with an `ApiError` when the call fails. */
  request: <R extends Route>(route: R, ...args: RequestArguments<R>) => Promise<RouteResponse<R>>;
  /** Turns a path on the server into an absolute URL. */
  resolveUrl: (path: string) => string;
  /** The socket carries no token: send one in the first message. */
  openSocket: (path: string, listeners: SocketListeners) => ApiSocket;
  setCredentials: (credentials: ApiCredentials) => void;
}
