import type { Http } from '../../src/services/http';
import type { DevControls } from '../controls/devControls';

/** Answers Sefaria requests as `controls.sefariaMode` selects. Only `live` reaches `liveHttp`. */
export function createSefariaHttp(liveHttp: Http, controls: DevControls): Http {
  return {
    get: (request) =>
      controls.getState().sefariaMode === 'live' ? liveHttp.get(request) : Promise.reject(new Error('no fixture')),
  };
}
