import { CryptoDigestAlgorithm, digestStringAsync, getRandomValues, randomUUID } from 'expo-crypto';

import { deviceCrypto } from '../crypto';

jest.mock('expo-crypto');

describe('deviceCrypto', () => {
  it('creates a UUID with the native generator', () => {
    jest.mocked(randomUUID).mockReturnValue('0b9f6c1e-5d3a-4f7b-9c2e-8a1d4e6f7b30');

    expect(deviceCrypto.createUuid()).toBe('0b9f6c1e-5d3a-4f7b-9c2e-8a1d4e6f7b30');
  });

  it('encodes 16 random bytes as two hexadecimal digits each', () => {
    jest.mocked(getRandomValues).mockImplementation((bytes) => {
      bytes.set([0x00, 0x0a, 0xff]);
      return bytes;
    });

    expect(deviceCrypto.createSalt()).toBe('000aff'.padEnd(32, '0'));
  });

  it('hashes text with SHA-256', async () => {
    jest.mocked(digestStringAsync).mockImplementation(async (algorithm, text) => `${algorithm}(${text})`);

    expect(await deviceCrypto.hashSha256('abc')).toBe(`${CryptoDigestAlgorithm.SHA256}(abc)`);
  });
});
