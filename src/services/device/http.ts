import { fetch } from 'expo/fetch';

import type { Http } from '../http';

export const deviceHttp: Http = {
  async get({ url, headers, signal }) {
    // `signal` cancels the native request, which also rejects a pending `text()`.
    const response = await fetch(url, { headers, signal, credentials: 'omit' });
    const body = await response.text();
    return { status: response.status, getHeader: (name) => response.headers.get(name), body };
  },
};
