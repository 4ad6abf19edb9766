import type { Http } from '../../src/services/http';
import type { DevControls, DevControlState } from '../controls/devControls';
import { createFakeSefaria, createResponse } from './createFakeSefaria';
import { FIXTURE_BOOKS } from './fixtures/fixtureBooks';

const hangingHttp: Http = {
  get: ({ signal }) =>
    new Promise((_, reject) => signal.addEventListener('abort', () => reject(new Error('request is aborted')))),
};

const failingHttp: Http = { get: async () => createResponse(500, '<html><body>Server Error</body></html>') };

/** Answers Sefaria requests as `controls.sefariaMode` selects. Only `live` reaches `liveHttp`. */
export function createSefariaHttp(liveHttp: Http, controls: DevControls): Http {
  const httpByMode: Record<DevControlState['sefariaMode'], Http> = {
    fake: createFakeSefaria(FIXTURE_BOOKS),
    hang: hangingHttp,
    error: failingHttp,
    live: liveHttp,
  };
  return {
    get: async (request) => {
      const { isOffline, sefariaMode } = controls.getState();
      if (isOffline) throw new Error('simulated network error: isOffline is true');
      return httpByMode[sefariaMode].get(request);
    },
  };
}
