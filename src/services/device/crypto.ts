import { CryptoDigestAlgorithm, digestStringAsync, getRandomValues, randomUUID } from 'expo-crypto';

import type { Crypto } from '../crypto';

const SALT_BYTE_COUNT = 16;

export const deviceCrypto: Crypto = {
  createUuid: () => randomUUID(),

  createSalt() {
    const bytes = getRandomValues(new Uint8Array(SALT_BYTE_COUNT));
    return Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
  },

  hashSha256: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
};
