import { createResponse } from '../../../../dev/sefaria/createFakeSefaria';
import { createTestDevice } from '../../../../test/createTestDevice';
import { REQUEST_TIMEOUT_MS } from '../requestJson';
import { createSefariaClient } from '../sefariaClient';

const { signal } = new AbortController();
const SECTION = { ref: 'Psalms 1', indexTitle: 'Psalms', he: ['א'], text: ['a'] };

function createClient(serviceOverrides = {}) {
  const device = createTestDevice();
  const get = jest.spyOn(device.services.http, 'get');
  const respondWith = (body) => get.mockResolvedValueOnce(createResponse(200, JSON.stringify(body)));
  return { device, get, respondWith, client: createSefariaClient({ ...device.services, ...serviceOverrides }) };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('requests', () => {
  it('encodes the whole ref', async () => {
    const { client, get, respondWith } = createClient();
    respondWith({ ...SECTION, ref: 'Why?, Part 1:2' });

    await client.fetchPassage('Why?, Part 1:2', signal);

    expect(get.mock.calls[0][0].url).toBe('https://www.sefaria.org/api/texts/Why%3F%2C%20Part%201%3A2?context=0');
  });

  it.each([
    [null, {}],
    ['key', { 'x-api-key': 'key' }],
  ])('sends the headers for the API key %s', async (sefariaApiKey, expectedHeaders) => {
    const { client, get } = createClient({ sefariaApiKey });

    await client.fetchCatalog(signal);

    expect(get.mock.calls[0][0].headers).toEqual(expectedHeaders);
  });

  it.each([
    ['status 500', 500, '{}', 'rejected'],
    ['status 200 with an error', 200, '{"error":"Unknown"}', 'rejected'],
    ['HTML in place of JSON', 200, '<html></html>', 'invalidResponse'],
    ['a wrong shape', 200, JSON.stringify({ ...SECTION, he: 'א' }), 'invalidResponse'],
    ['another section', 200, JSON.stringify({ ...SECTION, ref: 'Psalms 2' }), 'invalidResponse'],
  ])('rejects %s', async (_, status, body, kind) => {
    const { client, get } = createClient();
    get.mockResolvedValueOnce(createResponse(status, body));

    await expect(client.fetchPassage('Psalms 1', signal)).rejects.toMatchObject({ kind });
  });

  it('times out after 10 s when the body stalls', async () => {
    const { client, device, get } = createClient();
    device.controls.setState({ sefariaMode: 'hang' });
    const result = client.fetchCatalog(signal).catch((error) => error.kind);

    await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS - 1);
    expect(get.mock.calls[0][0].signal.aborted).toBe(false);
    await jest.advanceTimersByTimeAsync(1);

    expect(await result).toBe('timeout');
  });

  it('cancels the request when the caller aborts', async () => {
    const { client, device } = createClient();
    device.controls.setState({ sefariaMode: 'hang' });
    const controller = new AbortController();
    const result = client.fetchCatalog(controller.signal);

    controller.abort();

    await expect(result).rejects.toMatchObject({ kind: 'network' });
  });

  it.each([
    ['seconds', () => '30'],
    ['a date', (now) => new Date(now.getTime() + 30_000).toUTCString()],
  ])('sends nothing until a Retry-After in %s has passed', async (_, formatHeader) => {
    const { client, device, get } = createClient();
    get.mockResolvedValueOnce(createResponse(429, '', { 'Retry-After': formatHeader(device.services.clock.now()) }));
    await expect(client.fetchCatalog(signal)).rejects.toMatchObject({ kind: 'rateLimited' });

    await jest.advanceTimersByTimeAsync(29_000);
    await expect(client.fetchCatalog(signal)).rejects.toMatchObject({ kind: 'rateLimited' });
    await jest.advanceTimersByTimeAsync(1_000);
    await client.fetchCatalog(signal);

    expect(get).toHaveBeenCalledTimes(2);
  });

  it('ends a Retry-After on time when the device clock is set back', async () => {
    const { client, device, get } = createClient();
    get.mockResolvedValueOnce(createResponse(429, '', { 'Retry-After': '30' }));
    await expect(client.fetchCatalog(signal)).rejects.toMatchObject({ kind: 'rateLimited' });
    device.setTime('2026-01-01T12:00:00');

    await jest.advanceTimersByTimeAsync(30_000);

    expect(await client.fetchCatalog(signal)).not.toHaveLength(0);
  });
});

describe('responses', () => {
  it('drops collections, hidden books and empty categories from the catalog', async () => {
    const { client, respondWith } = createClient();
    const contents = [
      { title: 'Sheets', isCollection: true },
      { title: 'Draft', hidden: true },
      { category: 'Empty' },
      { title: 'Ruth', heTitle: 'רות', order: 3 },
    ];
    respondWith([{ category: 'Tanakh', heCategory: 'תנך', contents }]);

    const [category] = await client.fetchCatalog(signal);

    expect(category.contents).toEqual([{ title: { en: 'Ruth', he: 'רות' } }]);
  });

  it('rejects a catalog without books', async () => {
    const { client, respondWith } = createClient();
    respondWith([{ unexpected: true }]);

    await expect(client.fetchCatalog(signal)).rejects.toMatchObject({ kind: 'invalidResponse' });
  });

  it('credits each version of a merged text once', async () => {
    const { client, respondWith } = createClient();
    respondWith({
      ...SECTION,
      sources: ['A', 'B', 'A'],
      versions: [{ versionTitle: 'A', language: 'en', license: 'CC0' }],
    });

    const { section } = await client.fetchPassage('Psalms 1', signal);

    expect(section.credits).toEqual([
      { language: 'en', versionTitle: 'A', license: 'CC0' },
      { language: 'en', versionTitle: 'B', license: null },
    ]);
  });

  it('numbers segments from the offset of the last level', async () => {
    const { client, respondWith } = createClient();
    respondWith({ ...SECTION, textDepth: 2, index_offsets_by_depth: { 2: [7] } });

    expect((await client.fetchPassage('Psalms 1', signal)).section.firstSegmentNumber).toBe(8);
  });

  it('ends a batch where the server leaves the expected order', async () => {
    const { client, respondWith } = createClient();
    respondWith([SECTION, { ...SECTION, ref: 'Psalms 3' }]);

    const sections = await client.fetchSections(['Psalms 1', 'Psalms 2'], signal);

    expect(sections.map(({ ref }) => ref)).toEqual(['Psalms 1']);
  });
});
