import websocket, { type WebSocket } from '@fastify/websocket';
import {
  CLOSE_CODES,
  LIVE_PATH,
  parseMessage,
  type SubscribeMessage,
  subscribeMessageSchema,
} from '@stillpond/contract/routes/live';

import { ApiError } from '../../../platform/errors';
import { getClientAddress } from '../../../platform/http/clientAddress';
import type { Server } from '../../../platform/server';
import { Multimap } from './multimap';
import { startHeartbeat } from './sockets';
import { Subscriptions } from './subscriptions';

const MAX_MESSAGE_BYTES = 1_024;
const MAX_SOCKETS = 10_000;
const MAX_PENDING_SOCKETS_PER_ADDRESS = 1_000;
const SUBSCRIBE_TIMEOUT_MS = 10_000;

export async function registerLiveRoute(server: Server): Promise<void> {
  const { http } = server;
  const subscriptions = new Subscriptions(server);
  /** Sockets that have not subscribed, by client address. */
  const pendingSockets = new Multimap<WebSocket>();

  async function handleConnection(socket: WebSocket, address: string): Promise<void> {
    const isFull = http.websocketServer.clients.size > MAX_SOCKETS;
    if (isFull || pendingSockets.get(address).length >= MAX_PENDING_SOCKETS_PER_ADDRESS) {
      socket.terminate();
      return;
    }
    pendingSockets.add(address, socket);
    socket.on('close', () => pendingSockets.delete(address, socket));
    startHeartbeat(socket);

    const message = await receiveSubscribeMessage(socket);
    if (!message || socket.readyState !== socket.OPEN) {
      socket.close(CLOSE_CODES.invalidMessage);
      return;
    }
    await subscriptions.subscribe(socket, message);
    pendingSockets.delete(address, socket);
  }

  await http.register(websocket, {
    options: { maxPayload: MAX_MESSAGE_BYTES },
    errorHandler(error, socket, request) {
      if (!(error instanceof ApiError)) {
        request.log.warn({ err: error }, 'Socket failed');
      }
      socket.close(getCloseCode(error));
    },
    // A closing handshake would let one unresponsive phone delay the shutdown.
    async preClose() {
      for (const socket of http.websocketServer.clients) {
        socket.terminate();
      }
      await subscriptions.close();
    },
  });
  // The token comes in the first message, because proxies log URLs.
  http.get(LIVE_PATH, { websocket: true, config: { access: 'open' } }, (socket, request) =>
    handleConnection(socket, getClientAddress(request)),
  );
}

/** Resolves to undefined if the first message is invalid or late. A second one closes `socket`. */
function receiveSubscribeMessage(socket: WebSocket): Promise<SubscribeMessage | undefined> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(undefined), SUBSCRIBE_TIMEOUT_MS).unref();
    socket.once('message', (data: Buffer) => {
      clearTimeout(timer);
      socket.once('message', () => socket.close(CLOSE_CODES.invalidMessage));
      resolve(parseMessage(subscribeMessageSchema, data.toString()));
    });
  });
}

function getCloseCode(error: Error): number {
  if (!(error instanceof ApiError)) {
    return CLOSE_CODES.tryAgainLater;
  }
  return error.code === 'not_found' ? CLOSE_CODES.threadNotFound : CLOSE_CODES.accessDenied;
}
