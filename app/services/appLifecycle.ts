import { AppState, type AppStateStatus } from 'react-native';

import type { Unsubscribe } from '../types/subscription';

function subscribeToAppState(expectedState: AppStateStatus, listener: () => void): Unsubscribe {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === expectedState) {
      listener();
    }
  });
  return () => subscription.remove();
}

export function subscribeToForeground(listener: () => void): Unsubscribe {
  return subscribeToAppState('active', listener);
}

/** Not called for iOS's `inactive` state, which a system prompt such as Face ID also causes. */
export function subscribeToBackground(listener: () => void): Unsubscribe {
  return subscribeToAppState('background', listener);
}
