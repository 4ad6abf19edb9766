import { AppState, type AppStateStatus } from 'react-native';

import { deviceAppState } from '../appState';

const nativeListeners = new Set<(status: AppStateStatus) => void>();

function emitStatus(status: AppStateStatus): void {
  nativeListeners.forEach((listener) => listener(status));
}

beforeEach(() => {
  nativeListeners.clear();
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_event, listener) => {
    nativeListeners.add(listener);
    return { remove: () => nativeListeners.delete(listener) };
  });
});

describe('deviceAppState', () => {
  it.each(['active', 'inactive', 'background'] as const)('reports %s', (status) => {
    const listener = jest.fn();
    deviceAppState.subscribe(listener);

    emitStatus(status);

    expect(listener.mock.calls).toEqual([[status]]);
  });

  it('ignores the unknown status', () => {
    const listener = jest.fn();
    deviceAppState.subscribe(listener);

    emitStatus('unknown');

    expect(listener).not.toHaveBeenCalled();
  });

  it('stops reporting after unsubscribe', () => {
    const listener = jest.fn();
    const unsubscribe = deviceAppState.subscribe(listener);

    unsubscribe();
    emitStatus('background');

    expect(listener).not.toHaveBeenCalled();
  });
});
