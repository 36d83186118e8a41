import { createApiClient } from '@stillpond/app/services/apiClient';
import type { ApiClient, ApiSocket, SocketListeners } from '@stillpond/app/types/api';
import { type AxiosAdapter, AxiosError } from 'axios';

import type { FakeServer } from '../../fakeServer/FakeServer';

/** A test plays the server's side by calling `listeners`. */
class FakeSocket implements ApiSocket {
  readonly sentMessages: string[] = [];
  isClosed = false;

  constructor(
    readonly path: string,
    readonly listeners: SocketListeners,
  ) {}

  send = (text: string) => void this.sentMessages.push(text);

  close = () => {
    this.isClosed = true;
  };
}

/** A query reaches a server as strings, without its undefined and null entries. */
function serializeQuery(query: object = {}) {
  const entries = Object.entries(query).filter(([, value]) => (value ?? null) !== null);
  return Object.fromEntries(entries.map(([name, value]) => [name, String(value)]));
}

export function createFakeAdapter(server: FakeServer, network = { isOnline: true }): AxiosAdapter {
  return async (config) => {
    const request = {
      method: config.method!.toUpperCase(),
      path: config.url!,
      query: serializeQuery(config.params),
      body: config.data && JSON.parse(config.data),
      token: /^Bearer (.+)/.exec(String(config.headers.Authorization))?.[1] ?? null,
    };
    const result = network.isOnline
      ? await server.respond(request).catch((error) => {
          // The client would report a faulty handler as a lost connection.
          console.error(error);
          throw error;
        })
      : 'network_error';

    if (typeof result === 'string') {
      throw new AxiosError(
        result,
        result === 'timeout' ? AxiosError.ETIMEDOUT : AxiosError.ERR_NETWORK,
      );
    }
    const { status, body } = result;
    const response = { status, statusText: '', data: JSON.stringify(body), headers: {}, config };
    if (status !== 200) {
      throw new AxiosError(`Status ${status}`, undefined, config, undefined, response);
    }
    return response;
  };
}

/** The app's real axios client, connected to `server` in place of a network. */
export function createFakeApi(server: FakeServer, network = { isOnline: true }) {
  const sockets: FakeSocket[] = [];
  const api: ApiClient = {
    ...createApiClient({
      baseUrl: 'https://stillpond.test',
      adapter: createFakeAdapter(server, network),
    }),
    openSocket(path, listeners) {
      const socket = new FakeSocket(path, listeners);
      sockets.push(socket);
      return socket;
    },
  };
  return { ...api, sockets };
}
