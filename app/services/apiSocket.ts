import type { ApiSocket, SocketListeners } from '../types/api';

export function openSocket(url: string, listeners: SocketListeners): ApiSocket {
  const socket = new WebSocket(url);
  socket.onopen = () => listeners.onOpen();
  socket.onmessage = (event) => listeners.onMessage(String(event.data));
  socket.onclose = (event) => listeners.onClose(event.code);

  return {
    send: (text) => socket.send(text),
    close() {
      socket.onopen = null;
      socket.onmessage = null;
      socket.onclose = null;
      socket.close();
    },
  };
}
