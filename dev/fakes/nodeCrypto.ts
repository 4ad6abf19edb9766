import { createHash, randomBytes, randomUUID } from 'node:crypto';
import type { Crypto } from '../../src/services/crypto';

/** For tests and benchmarks. */
export const nodeCrypto: Crypto = {
  createUuid: () => randomUUID(),
  createSalt: () => randomBytes(16).toString('hex'),
  hashSha256: async (text) => createHash('sha256').update(text).digest('hex'),
};
