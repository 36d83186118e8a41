// Runs on React Native's own WebSocket class. Only its native module is replaced.
import { createApiClient } from '@stillpond/app/services/apiClient';
import type { ApiSocket } from '@stillpond/app/types/api';
import { DeviceEventEmitter, NativeModules } from 'react-native';

global.WebSocket = jest.requireActual('react-native/Libraries/WebSocket/WebSocket').default;

const { WebSocketModule } = NativeModules;
const listeners = { onOpen: jest.fn(), onMessage: jest.fn(), onClose: jest.fn() };

let socket: ApiSocket;
let socketUrl: string;
let socketId: number;

function emitNativeEvent(eventName: string, fields = {}) {
  DeviceEventEmitter.emit(eventName, { id: socketId, ...fields });
}

beforeEach(() => {
  jest.clearAllMocks();
  socket = createApiClient({ baseUrl: 'https://stillpond.test' }).openSocket('/live', listeners);
  [socketUrl, , , socketId] = WebSocketModule.connect.mock.lastCall;
});

it('connects to an https server over wss', () => {
  expect(socketUrl).toBe('wss://stillpond.test/live');
});

it('reports a connection that fails to open as closed', () => {
  emitNativeEvent('websocketFailed', { message: 'Connection refused' });

  expect(listeners.onClose).toHaveBeenCalledWith(1006);
});

describe('an open socket', () => {
  beforeEach(() => emitNativeEvent('websocketOpen'));

  it('reports that it opened', () => {
    expect(listeners.onOpen).toHaveBeenCalledTimes(1);
  });

  it('sends text', () => {
    socket.send('Hello');

    expect(WebSocketModule.send).toHaveBeenCalledWith('Hello', socketId);
  });

  it('receives text', () => {
    emitNativeEvent('websocketMessage', { type: 'text', data: '你好' });

    expect(listeners.onMessage).toHaveBeenCalledWith('你好');
  });

  it("reports the server's close code", () => {
    emitNativeEvent('websocketClosed', { code: 4403, reason: '' });

    expect(listeners.onClose).toHaveBeenCalledWith(4403);
  });

  it('closes the native connection', () => {
    socket.close();

    expect(WebSocketModule.close).toHaveBeenCalledWith(1000, '', socketId);
  });

  it('reports nothing after `close`', () => {
    socket.close();
    emitNativeEvent('websocketMessage', { type: 'text', data: 'Late' });
    emitNativeEvent('websocketClosed', { code: 1000, reason: '' });

    expect(listeners.onMessage).not.toHaveBeenCalled();
    expect(listeners.onClose).not.toHaveBeenCalled();
  });
});
