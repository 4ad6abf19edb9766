import { createResponse } from '../../../../dev/sefaria/createFakeSefaria';
import { generateBook, LARGE_BOOK } from '../../../../dev/sefaria/generateBook';
import { BYTES_PER_MEGABYTE } from '../../../domain/bytes';
import { launchLibrary, signal } from './launchLibrary';

/** As many chapters and verses as Psalms. Its batches start at chapters 1, 31, 61, 91 and 121. */
const BOOK = generateBook('Songs', { chapterCount: 150, segmentsPerChapter: 17, getSegmentBytes: () => 240 });

function failRequest() {
  return Promise.reject(new Error('network error'));
}

function listRequestedRefs(get) {
  return get.mock.calls.flatMap(([{ url }]) => /texts\/(.*)\?/.exec(decodeURIComponent(url))?.[1] ?? []);
}

afterEach(() => jest.useRealTimers());

describe('saveBook', () => {
  it('saves a book of 150 chapters in at most 12 requests', async () => {
    const { session, get } = await launchLibrary([BOOK]);

    await session.savedBooks.saveBook(BOOK.title);

    expect(session.savedBooks.getState()).toMatchObject({
      records: [{ book: { sections: 150, sizeBytes: 150 * 17 * 240 } }],
      downloads: [],
    });
    expect(get.mock.calls.length).toBeLessThanOrEqual(12);
  });

  it('opens a saved book after a restart with no request', async () => {
    const { session, get, restart } = await launchLibrary([BOOK]);
    await session.savedBooks.saveBook(BOOK.title);
    const { loadOutline, loadPassage } = await restart();
    get.mockClear();

    expect((await loadOutline('Songs', signal)).sections).toHaveLength(150);
    expect(await loadPassage('Songs', 'Songs 31', signal)).toMatchObject({
      previousRef: 'Songs 30',
      nextRef: 'Songs 32',
    });
    expect(get).not.toHaveBeenCalled();
  });

  it('runs one download for two presses', async () => {
    const { savedBooks } = (await launchLibrary([BOOK])).session;

    await Promise.all([savedBooks.saveBook(BOOK.title), savedBooks.saveBook(BOOK.title)]);

    expect(savedBooks.getState().records).toHaveLength(1);
  });

  it('does not list a book whose download failed', async () => {
    const { session, interceptOnce } = await launchLibrary([BOOK]);
    interceptOnce('Songs 61?', failRequest);

    await session.savedBooks.saveBook(BOOK.title);

    expect(session.savedBooks.getState()).toMatchObject({
      records: [],
      downloads: [{ status: 'requestFailed', storedCount: 60 }],
    });
  });

  it('resumes after a restart from the batch that failed', async () => {
    const { session, get, interceptOnce, restart } = await launchLibrary([BOOK]);
    interceptOnce('Songs 61?', failRequest);
    await session.savedBooks.saveBook(BOOK.title);
    const { savedBooks } = await restart();
    expect(savedBooks.getState().downloads).toMatchObject([{ status: 'interrupted', storedCount: 60 }]);
    get.mockClear();

    await savedBooks.saveBook(BOOK.title);

    expect(listRequestedRefs(get)).toEqual(['Songs 61', 'Songs 91', 'Songs 121']);
  });

  it('waits for Retry-After and continues', async () => {
    const { session, interceptOnce } = await launchLibrary([BOOK]);
    jest.useFakeTimers();
    interceptOnce('Songs 61?', async () => createResponse(429, '', { 'Retry-After': '20' }));
    void session.savedBooks.saveBook(BOOK.title);

    await jest.advanceTimersByTimeAsync(19_000);
    expect(session.savedBooks.getState().downloads).toMatchObject([{ status: 'running', storedCount: 60 }]);
    await jest.advanceTimersByTimeAsync(1_000);

    expect(session.savedBooks.getState().records).toHaveLength(1);
  });

  it('leaves nothing stored when it is cancelled', async () => {
    const { session, interceptOnce, listLibraryKeys } = await launchLibrary([BOOK]);
    let removal;
    interceptOnce('Songs 61?', (request, server) => {
      removal = session.savedBooks.removeBook('Songs');
      return server.get(request);
    });

    await session.savedBooks.saveBook(BOOK.title);
    await removal;

    expect(session.savedBooks.getState()).toMatchObject({ records: [], downloads: [] });
    expect(await listLibraryKeys()).toEqual([]);
  });

  it('frees its space and leaves the journal intact when the disk is full', async () => {
    const { session, device, stores, interceptOnce, listLibraryKeys } = await launchLibrary([BOOK]);
    interceptOnce('Songs 61?', (request, server) => {
      device.controls.setState({ failsStorageWrites: true });
      return server.get(request);
    });

    await session.savedBooks.saveBook(BOOK.title);

    expect(session.savedBooks.getState().downloads).toMatchObject([{ status: 'storageFailed' }]);
    expect(await listLibraryKeys()).toEqual([]);
    expect((await device.launch()).journal.getState()).toEqual(stores.journal.getState());
  });
});

describe('large books', () => {
  it('asks before downloading a book that is estimated above 20 MB', async () => {
    const { savedBooks } = (await launchLibrary()).session;

    await savedBooks.saveBook(LARGE_BOOK.title);

    expect(savedBooks.getState().downloads).toMatchObject([
      { status: 'needsApproval', storedCount: 0, estimatedBytes: 25 * BYTES_PER_MEGABYTE },
    ]);
  });

  it('stops to ask when the real size passes 20 MB', async () => {
    const getSegmentBytes = (chapter) => (chapter % 20 === 11 ? 40 : 25_000);
    const book = generateBook('Uneven', { chapterCount: 100, segmentsPerChapter: 10, getSegmentBytes });
    const { savedBooks } = (await launchLibrary([book])).session;

    await savedBooks.saveBook(book.title);

    expect(savedBooks.getState().downloads).toMatchObject([{ status: 'needsApproval', storedCount: 88 }]);
  });

  it('refuses a book above 200 MB', async () => {
    const book = generateBook('Huge', { chapterCount: 3000, segmentsPerChapter: 10, getSegmentBytes: () => 10_000 });
    const { savedBooks } = (await launchLibrary([book])).session;

    await savedBooks.saveBook(book.title);

    expect(savedBooks.getState().downloads).toMatchObject([{ status: 'tooLarge' }]);
  });

  it('saves an approved 25 MB book in values of at most 500 KB, and reads a section without loading the rest', async () => {
    const { session, device } = await launchLibrary();
    const setItem = jest.spyOn(device.services.storage, 'setItem');
    await session.savedBooks.saveBook(LARGE_BOOK.title);
    await session.savedBooks.saveBook(LARGE_BOOK.title);
    const getItem = jest.spyOn(device.services.storage, 'getItem');

    const { section } = await session.loadPassage('Large Sample', 'Large Sample 320', signal);

    const readTexts = await Promise.all(getItem.mock.results.map(({ value }) => value));
    expect(section.heText).toHaveLength(64);
    expect(session.savedBooks.getState().records[0].book.sizeBytes).toBe(25 * BYTES_PER_MEGABYTE);
    expect(Math.max(...setItem.mock.calls.map(([, text]) => Buffer.byteLength(text)))).toBeLessThanOrEqual(500_000);
    expect(Buffer.byteLength(readTexts.join(''))).toBeLessThan(BYTES_PER_MEGABYTE / 2);
  });
});
