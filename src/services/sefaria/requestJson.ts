import * as v from 'valibot';
import type { HttpResponse } from '../http';
import type { Services } from '../services';
import { SefariaError } from './SefariaError';

export const SEFARIA_ORIGIN = 'https://www.sefaria.org';
export const REQUEST_TIMEOUT_MS = 10_000;

const DEFAULT_RETRY_AFTER_MS = 60_000;
const errorBodySchema = v.object({ error: v.unknown() });

export type SefariaServices = Pick<Services, 'http' | 'clock' | 'sefariaApiKey'>;

export type RequestJson = <Schema extends v.GenericSchema>(
  path: string,
  schema: Schema,
  signal: AbortSignal,
) => Promise<v.InferOutput<Schema>>;

/** Retry-After is a number of seconds or an HTTP date. */
function parseRetryAfter(header: string | null, nowMs: number): number {
  const durationMs = /^\d+$/.test(header ?? '') ? Number(header) * 1000 : Date.parse(header ?? '') - nowMs;
  return Number.isNaN(durationMs) ? DEFAULT_RETRY_AFTER_MS : Math.max(durationMs, 0);
}

function parseBody<Schema extends v.GenericSchema>(path: string, body: string, schema: Schema): v.InferOutput<Schema> {
  const json = v.safeParse(v.pipe(v.string(), v.parseJson()), body);
  if (!json.success) throw new SefariaError('invalidResponse', `body of ${path} is not JSON`);
  if (v.is(errorBodySchema, json.output))
    throw new SefariaError('rejected', `${path} returned an error: ${json.output.error}`);
  const result = v.safeParse(schema, json.output, { abortEarly: true });
  if (!result.success) throw new SefariaError('invalidResponse', `body of ${path}: ${v.summarize(result.issues)}`);
  return result.output;
}

/** Returns a function that GETs and validates a path. After a 429 it sends nothing until Retry-After has passed. */
export function createRequestJson(services: SefariaServices): RequestJson {
  // Monotonic, so that setting the device clock back does not extend the block.
  let blockedUntilMs = 0;

  async function sendRequest(path: string, signal: AbortSignal): Promise<HttpResponse> {
    const controller = new AbortController();
    const abortRequest = (): void => controller.abort();
    const timer = setTimeout(abortRequest, REQUEST_TIMEOUT_MS);
    signal.addEventListener('abort', abortRequest);
    const headers: Record<string, string> = services.sefariaApiKey ? { 'x-api-key': services.sefariaApiKey } : {};
    try {
      return await services.http.get({ url: SEFARIA_ORIGIN + path, headers, signal: controller.signal });
    } catch (error) {
      const isTimeout = controller.signal.aborted && !signal.aborted;
      throw new SefariaError(isTimeout ? 'timeout' : 'network', `request for ${path} failed: ${error}`);
    } finally {
      clearTimeout(timer);
      signal.removeEventListener('abort', abortRequest);
    }
  }

  return async (path, schema, signal) => {
    if (signal.aborted) throw new SefariaError('network', `request for ${path} is aborted`);
    const blockedMs = blockedUntilMs - services.clock.getMonotonicMs();
    if (blockedMs > 0) throw new SefariaError('rateLimited', `requests are blocked for ${blockedMs} ms`, blockedMs);
    const response = await sendRequest(path, signal);
    if (response.status === 429) {
      const nowMs = services.clock.now().getTime();
      const retryAfterMs = parseRetryAfter(response.getHeader('Retry-After'), nowMs);
      blockedUntilMs = services.clock.getMonotonicMs() + retryAfterMs;
      throw new SefariaError('rateLimited', `${path} returned status 429`, retryAfterMs);
    }
    if (response.status !== 200) throw new SefariaError('rejected', `${path} returned status ${response.status}`);
    return parseBody(path, response.body, schema);
  };
}
