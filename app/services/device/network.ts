import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import type { NetworkStatus } from '../../types/device';
import { subscribeToForeground } from '../appLifecycle';
import { runInBackground } from '../crashService';

export const network: NetworkStatus = {
  subscribe(listener) {
    // `isInternetReachable` is ignored: a provider's server may be on a network with no internet.
    const handleState = ({ isConnected = true }: NetworkState): void => listener(isConnected);
    const readState = (): void =>
      runInBackground(getNetworkStateAsync().then(handleState), 'readNetworkState');

    readState();
    const subscription = addNetworkStateListener(handleState);
    // A suspended app misses the events.
    const unsubscribeFromForeground = subscribeToForeground(readState);
    return () => {
      subscription.remove();
      unsubscribeFromForeground();
    };
  },
};
