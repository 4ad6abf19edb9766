export interface Crypto {
  createUuid(): string;
  /** Returns 16 random bytes as hexadecimal. */
  createSalt(): string;
  /** Returns the SHA-256 digest of the UTF-8 `text` as hexadecimal. */
  hashSha256(text: string): Promise<string>;
}
