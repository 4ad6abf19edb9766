import { PIRKEI_AVOT } from '../../../../dev/sefaria/fixtures/mishnahAndTalmud';
import { serializeSavedLibrary } from '../../../storage/library/savedLibrary';
import { getSession, launchLibrary, signal } from './launchLibrary';

describe('suspendDuring', () => {
  it('keeps a response that arrives after delete-all out of the new data', async () => {
    const { session, stores, interceptOnce, listLibraryKeys } = await launchLibrary();
    interceptOnce('/texts/', async (request, server) => {
      await stores.eraseAllData();
      return server.get(request);
    });

    await session.savedBooks.saveBook(PIRKEI_AVOT.title);

    expect(await listLibraryKeys()).toEqual([]);
  });

  it('reads a restored book that has only the fields of the version 1 format', async () => {
    const { stores } = await launchLibrary([]);
    const values = serializeSavedLibrary({
      savedBooks: [{ title: 'Ruth', heTitle: 'רות', sections: 1, downloadedAt: '2027-01-11T10:00:00Z', sizeBytes: 3 }],
      savedSections: [{ bookTitle: 'Ruth', ref: 'Ruth 1', heText: ['א'], enText: ['a'] }],
    });

    await stores.library.suspendDuring(() => stores.journal.replace(stores.journal.getState().journal, values));

    const { loadPassage } = await getSession(stores);
    expect((await loadPassage('Ruth', 'Ruth 1', signal)).section.enText).toEqual(['a']);
  });

  it('reloads the saved books when the replacement fails', async () => {
    const { session, stores } = await launchLibrary();
    await session.savedBooks.saveBook(PIRKEI_AVOT.title);

    await expect(stores.library.suspendDuring(() => Promise.reject(new Error('disk full')))).rejects.toThrow(
      'disk full',
    );

    expect((await getSession(stores)).savedBooks.getState().records).toHaveLength(1);
  });
});

describe('reading store', () => {
  it('keeps the options and the latest position of each book across a restart', async () => {
    const { session, stores, restart } = await launchLibrary();
    const position = { bookTitle: 'Ruth', sectionName: { en: 'Ruth 1', he: 'רות א׳' }, segmentIndex: 4 };
    session.reading.updateOptions({ layout: 'stacked' });
    session.reading.rememberPosition({ ...position, segmentIndex: 0 });
    session.reading.rememberPosition(position);
    stores.settings.updateSettings({ appearance: 'dark' });
    await stores.journal.save();

    expect((await restart()).reading.getState()).toMatchObject({
      options: { layout: 'stacked' },
      positions: [position],
    });
  });
});
