import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

import { deviceSecureStorage } from '../secureStorage';

jest.mock('expo-secure-store', () => ({
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'whenUnlockedThisDeviceOnly',
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));

const EXPECTED_OPTIONS = { keychainAccessible: 'whenUnlockedThisDeviceOnly' };

describe('deviceSecureStorage', () => {
  it('writes an item that is accessible on this device only', async () => {
    await deviceSecureStorage.setItem('pin', 'hash');

    expect(setItemAsync).toHaveBeenLastCalledWith('pin', 'hash', EXPECTED_OPTIONS);
  });

  it('reads an item', async () => {
    jest.mocked(getItemAsync).mockImplementation(async (key) => (key === 'pin' ? 'hash' : null));

    expect(await deviceSecureStorage.getItem('pin')).toBe('hash');
  });

  it('rejects when the keychain cannot be read', async () => {
    jest.mocked(getItemAsync).mockRejectedValue(new Error('keychain is locked'));

    await expect(deviceSecureStorage.getItem('pin')).rejects.toThrow('keychain is locked');
  });

  it('removes an item', async () => {
    await deviceSecureStorage.removeItem('pin');

    expect(deleteItemAsync).toHaveBeenLastCalledWith('pin', EXPECTED_OPTIONS);
  });
});
