export const BYTES_PER_MEGABYTE = 1024 * 1024;

export function countUtf8Bytes(text: string): number {
  return new TextEncoder().encode(text).length;
}
