import { create } from 'zustand';

import { getServices } from '../services/appServices';
import type { Unsubscribe } from '../types/subscription';

export const useNetworkStore = create(() => ({ isOnline: true }));

export function watchNetwork(): Unsubscribe {
  return getServices().network.subscribe((isOnline) => useNetworkStore.setState({ isOnline }));
}

export function subscribeToReconnect(listener: () => void): Unsubscribe {
  return useNetworkStore.subscribe((state, previousState) => {
    if (state.isOnline && !previousState.isOnline) {
      listener();
    }
  });
}
