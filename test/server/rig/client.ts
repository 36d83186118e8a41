import {
  buildPath,
  type Route,
  type RouteInput,
  type RouteResponse,
} from '@stillpond/contract/route';

interface RequestParts {
  params?: Record<string, string>;
  query?: Record<string, unknown>;
  body?: unknown;
  headers?: Record<string, string>;
}

/** Makes real HTTP requests with one caller's credentials. */
export class TestClient {
  readonly baseUrl: string;
  readonly headers: Record<string, string>;

  constructor(baseUrl: string, headers: Record<string, string> = {}) {
    this.baseUrl = baseUrl;
    this.headers = headers;
  }

  withHeaders(headers: Record<string, string>) {
    return new TestClient(this.baseUrl, { ...this.headers, ...headers });
  }

  withToken(token: string) {
    return this.withHeaders({ authorization: `Bearer ${token}` });
  }

  /** Returns the response's body, checked against the contract. Throws unless the status is 200. */
  async call<R extends Route>(route: R, input?: RouteInput<R>): Promise<RouteResponse<R>> {
    const { status, body } = await this.send(route, input as RequestParts);
    if (status !== 200) {
      throw new Error(`${route.method} ${route.path} returned ${status}: ${JSON.stringify(body)}`);
    }
    route.response?.parse(body);
    return body;
  }

  /** Accepts invalid input and any status. `errorCode` is set for a refusal. */
  async send(route: Route, { params, query = {}, body, headers }: RequestParts = {}) {
    const entries = Object.entries(query).filter(([, value]) => value !== undefined);
    const search = new URLSearchParams(entries.map(([name, value]) => [name, String(value)]));
    const response = await this.fetch(`${buildPath(route, params)}?${search}`, {
      method: route.method,
      headers: { ...(body !== undefined && { 'content-type': 'application/json' }), ...headers },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    const isJson = text !== '' && response.headers.get('content-type')?.includes('json');
    const responseBody = isJson ? JSON.parse(text) : text;
    return {
      status: response.status,
      headers: response.headers,
      body: responseBody,
      errorCode: responseBody.error?.code as string | undefined,
    };
  }

  /** For requests that are not JSON: pages, files and uploads. */
  fetch(path: string, init: RequestInit & { headers?: Record<string, string> } = {}) {
    return fetch(this.baseUrl + path, { ...init, headers: { ...this.headers, ...init.headers } });
  }
}
