import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import { deviceConnectivity } from '../connectivity';

jest.mock('expo-network');

const nativeListeners = new Set<(state: NetworkState) => void>();

function emitState(state: NetworkState): void {
  nativeListeners.forEach((listener) => listener(state));
}

beforeEach(() => {
  nativeListeners.clear();
  jest.mocked(addNetworkStateListener).mockImplementation((listener) => {
    nativeListeners.add(listener);
    return { remove: () => nativeListeners.delete(listener) };
  });
});

describe('deviceConnectivity', () => {
  it('is offline without a connection', async () => {
    jest.mocked(getNetworkStateAsync).mockResolvedValue({ isConnected: false, isInternetReachable: false });

    expect(await deviceConnectivity.isOnline()).toBe(false);
  });

  it('is online on a network that blocks the system reachability probe', async () => {
    jest.mocked(getNetworkStateAsync).mockResolvedValue({ isConnected: true, isInternetReachable: false });

    expect(await deviceConnectivity.isOnline()).toBe(true);
  });

  it('reports each change', () => {
    const listener = jest.fn();
    deviceConnectivity.subscribe(listener);

    emitState({ isConnected: false });
    emitState({ isConnected: true });

    expect(listener.mock.calls).toEqual([[false], [true]]);
  });

  it('stops reporting after unsubscribe', () => {
    const listener = jest.fn();
    const unsubscribe = deviceConnectivity.subscribe(listener);

    unsubscribe();
    emitState({ isConnected: false });

    expect(listener).not.toHaveBeenCalled();
  });
});
