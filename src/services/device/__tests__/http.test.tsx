import { fetch } from 'expo/fetch';

import type { HttpRequest } from '../../http';
import { deviceHttp } from '../http';

jest.mock('expo/fetch', () => ({ fetch: jest.fn() }));

const fetchMock = fetch as jest.Mock;

function createRequest(signal: AbortSignal = new AbortController().signal): HttpRequest {
  return { url: 'https://library.test/api/index', headers: { 'x-api-key': 'key' }, signal };
}

describe('deviceHttp', () => {
  beforeEach(() => {
    fetchMock.mockResolvedValue({ status: 429, headers: new Headers({ 'Retry-After': '5' }), text: async () => '{}' });
  });

  it('sends the headers and no cookies', async () => {
    await deviceHttp.get(createRequest());

    expect(fetchMock).toHaveBeenLastCalledWith(
      'https://library.test/api/index',
      expect.objectContaining({ headers: { 'x-api-key': 'key' }, credentials: 'omit' }),
    );
  });

  it('resolves with the status and body of an error response', async () => {
    expect(await deviceHttp.get(createRequest())).toMatchObject({ status: 429, body: '{}' });
  });

  it('reads response headers in any letter case', async () => {
    const response = await deviceHttp.get(createRequest());

    expect(response.getHeader('retry-after')).toBe('5');
  });

  it('rejects when the signal aborts while the body is arriving', async () => {
    const controller = new AbortController();
    fetchMock.mockImplementation(async (_url: string, { signal }: { signal: AbortSignal }) => ({
      status: 200,
      text: () =>
        new Promise((_resolve, reject) => {
          signal.addEventListener('abort', () => reject(new Error('request was canceled')));
          controller.abort();
        }),
    }));

    await expect(deviceHttp.get(createRequest(controller.signal))).rejects.toThrow('request was canceled');
  });
});
