export type SefariaErrorKind = 'network' | 'timeout' | 'rateLimited' | 'rejected' | 'invalidResponse';

export class SefariaError extends Error {
  constructor(
    readonly kind: SefariaErrorKind,
    message: string,
    /** For `rateLimited`, the time until requests are allowed again. */
    readonly retryAfterMs = 0,
  ) {
    super(message);
    this.name = 'SefariaError';
  }
}
