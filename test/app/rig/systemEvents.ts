import { EventEmitter } from 'node:events';

import { AppState, type AppStateStatus, Linking } from 'react-native';

const emitter = new EventEmitter().setMaxListeners(0);

function addEventListener(eventName: string, listener: (event: never) => void) {
  emitter.on(eventName, listener as never);
  return { remove: () => void emitter.off(eventName, listener as never) };
}

/** Connects React Native's mocks, which never emit, to the functions below. */
export function connectSystemEvents() {
  Object.assign(AppState, { currentState: 'active', addEventListener });
  Object.assign(Linking, { addEventListener });
  jest.mocked(Linking.getInitialURL).mockResolvedValue(null);
}

export function emitAppState(state: AppStateStatus) {
  AppState.currentState = state;
  emitter.emit('change', state);
}

export function emitLink(url: string) {
  emitter.emit('url', { url });
}
