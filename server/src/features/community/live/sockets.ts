import type { WebSocket } from '@fastify/websocket';
import { HEARTBEAT_INTERVAL_MS, type ServerMessage } from '@stillpond/contract/routes/live';

const MAX_BUFFERED_BYTES = 512 * 1024;

/** Serialises `message` once for all of `sockets`, and drops any that has stopped reading. */
export function broadcastMessage(sockets: WebSocket[], message: ServerMessage): void {
  const payload = Buffer.from(JSON.stringify(message));
  for (const socket of sockets) {
    if (socket.bufferedAmount > MAX_BUFFERED_BYTES) {
      socket.terminate();
    } else {
      socket.send(payload, { binary: false });
    }
  }
}

export function closeSockets(sockets: WebSocket[], closeCode: number): void {
  for (const socket of sockets) {
    socket.close(closeCode);
  }
}

/** Drops `socket` once it has left a ping unanswered for a whole interval. */
export function startHeartbeat(socket: WebSocket): void {
  let hasAnswered = true;
  const timer = setInterval(() => {
    if (!hasAnswered) {
      socket.terminate();
      return;
    }
    hasAnswered = false;
    socket.ping();
    // The WebSocket API hides pings, so clients watch for this message.
    broadcastMessage([socket], { type: 'heartbeat' });
  }, HEARTBEAT_INTERVAL_MS);
  socket.on('pong', () => (hasAnswered = true));
  socket.on('close', () => clearInterval(timer));
}
