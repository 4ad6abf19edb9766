import { render, screen } from '@testing-library/react-native';
import { hide } from 'expo-splash-screen';

import { App } from '../../../App';
import { createDeviceServices } from '../createDeviceServices';

// jest-expo mocks the other native modules.
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo-crypto', () => ({ ...jest.requireActual('expo-crypto'), randomUUID: () => crypto.randomUUID() }));
jest.mock('expo-network', () => ({
  getNetworkStateAsync: async () => ({ isConnected: true }),
  addNetworkStateListener: () => ({ remove: () => {} }),
}));
jest.mock('expo-notifications', () => ({ getAllScheduledNotificationsAsync: async () => [] }));
jest.mock('expo-secure-store', () => ({ getItemAsync: async () => null, deleteItemAsync: async () => {} }));
jest.mock('expo-splash-screen');

afterEach(() => jest.clearAllMocks());

describe('App with createDeviceServices', () => {
  it('opens the first onboarding screen on a new install', async () => {
    await render(<App services={createDeviceServices()} />);

    expect(await screen.findByRole('button', { name: 'Begin' })).toBeOnTheScreen();
  });

  it('hides the splash screen when the first screen is ready', async () => {
    await render(<App services={createDeviceServices()} />);
    await screen.findByRole('button', { name: 'Begin' });

    expect(hide).toHaveBeenCalledTimes(1);
  });
});

describe('createDeviceServices', () => {
  afterEach(() => {
    delete process.env.EXPO_PUBLIC_SEFARIA_API_KEY;
  });

  it.each([
    { variable: 'test-key', expectedKey: 'test-key' },
    { variable: '', expectedKey: null },
  ])(
    'sets sefariaApiKey to $expectedKey when EXPO_PUBLIC_SEFARIA_API_KEY is "$variable"',
    ({ variable, expectedKey }) => {
      process.env.EXPO_PUBLIC_SEFARIA_API_KEY = variable;

      expect(createDeviceServices().sefariaApiKey).toBe(expectedKey);
    },
  );
});
