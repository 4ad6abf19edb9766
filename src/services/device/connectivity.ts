import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import type { Connectivity } from '../connectivity';

// `isInternetReachable` is not used: it depends on Android's own probe, which a filtered network can block.
function isConnected(state: NetworkState): boolean {
  return state.isConnected === true;
}

export const deviceConnectivity: Connectivity = {
  isOnline: async () => isConnected(await getNetworkStateAsync()),

  subscribe(listener) {
    const subscription = addNetworkStateListener((state) => listener(isConnected(state)));
    return () => subscription.remove();
  },
};
