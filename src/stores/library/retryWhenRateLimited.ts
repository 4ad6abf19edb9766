import { SefariaError } from '../../services/sefaria/SefariaError';

const MAX_RETRY_COUNT = 5;
const MAX_RETRY_DELAY_MS = 120_000;

/** Resolves after `durationMs`, or as soon as `signal` aborts. */
function waitForDuration(durationMs: number, signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(finishWaiting, durationMs);
    signal.addEventListener('abort', finishWaiting);

    function finishWaiting(): void {
      clearTimeout(timer);
      signal.removeEventListener('abort', finishWaiting);
      resolve();
    }
  });
}

/** Repeats `request` after each Retry-After delay, unless the delay is long or the limit persists. */
export async function retryWhenRateLimited<Result>(
  request: () => Promise<Result>,
  signal: AbortSignal,
): Promise<Result> {
  for (let retryCount = 0; ; retryCount++) {
    try {
      return await request();
    } catch (error) {
      const canRetry =
        error instanceof SefariaError && error.kind === 'rateLimited' && error.retryAfterMs <= MAX_RETRY_DELAY_MS;
      if (!canRetry || retryCount === MAX_RETRY_COUNT || signal.aborted) throw error;
      await waitForDuration(error.retryAfterMs, signal);
    }
  }
}
