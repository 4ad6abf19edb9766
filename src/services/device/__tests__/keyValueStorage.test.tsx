import AsyncStorage from '@react-native-async-storage/async-storage';

import { deviceKeyValueStorage } from '../keyValueStorage';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

afterEach(() => AsyncStorage.clear());

describe('deviceKeyValueStorage', () => {
  it('reads a stored value', async () => {
    await deviceKeyValueStorage.setItem('goals', '[]');

    expect(await deviceKeyValueStorage.getItem('goals')).toBe('[]');
  });

  it('resolves to null for a missing key', async () => {
    expect(await deviceKeyValueStorage.getItem('goals')).toBeNull();
  });

  it('removes only the given keys', async () => {
    for (const key of ['goals', 'categories', 'settings']) await deviceKeyValueStorage.setItem(key, '[]');

    await deviceKeyValueStorage.removeItems(['goals', 'settings']);

    expect(await deviceKeyValueStorage.getAllKeys()).toEqual(['categories']);
  });
});
