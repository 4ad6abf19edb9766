import { createMemoryStorage } from '../../../../dev/fakes/fakeStorage';
import { createDatabase } from '../../database';
import { getValueName, removeBook } from '../bookValues';
import { readSavedBooks, readSavedLibrary, serializeSavedLibrary } from '../savedLibrary';

function createLibrary(textsByTitle) {
  const entries = Object.entries(textsByTitle);
  return {
    savedBooks: entries.map(([title, texts]) => ({
      title,
      heTitle: 'ספר',
      sections: texts.length,
      downloadedAt: '2027-01-11T10:00:00Z',
      sizeBytes: 1,
    })),
    savedSections: entries.flatMap(([bookTitle, texts]) =>
      texts.map((text, index) => ({ bookTitle, ref: `${bookTitle} ${index + 1}`, heText: [text], enText: [] })),
    ),
  };
}

async function restoreLibrary(library) {
  const database = createDatabase(createMemoryStorage(), () => 'next');
  // UTF-8 storage destroys half of a surrogate pair.
  await database.replaceAll(serializeSavedLibrary(library).map(([name, text]) => [name, Buffer.from(text).toString()]));
  return database;
}

describe('serializeSavedLibrary', () => {
  const largeLibrary = createLibrary({ Ruth: ['א', '📖—'.repeat(400_000), ...Array(12).fill('ב'.repeat(70_000))] });

  it('keeps every value within 500 KB when one section is larger', () => {
    const sizes = serializeSavedLibrary(largeLibrary).map(([, text]) => Buffer.byteLength(text));

    expect(Math.max(...sizes)).toBeLessThanOrEqual(500_000);
  });

  it('is read back with its sections in order', async () => {
    const database = await restoreLibrary(largeLibrary);

    expect(await readSavedLibrary(database)).toEqual({ ...largeLibrary, unreadableTitles: [] });
  });

  it('leaves out a book without sections', async () => {
    expect(await readSavedBooks(await restoreLibrary(createLibrary({ Ruth: [] })))).toEqual([]);
  });
});

describe('readSavedLibrary', () => {
  it.each(['page:0', 'saved'])('names and leaves out a book whose %s value is damaged', async (suffix) => {
    const database = await restoreLibrary(createLibrary({ Ruth: ['א'], Job: ['ב'] }));
    await database.write(getValueName('Ruth', suffix), '{');

    expect(await readSavedLibrary(database)).toEqual({ ...createLibrary({ Job: ['ב'] }), unreadableTitles: ['Ruth'] });
  });
});

describe('removeBook', () => {
  it('keeps a book whose title starts with the removed title', async () => {
    const database = await restoreLibrary(createLibrary({ Ruth: ['א'], 'Ruth: Notes': ['ב'] }));

    await removeBook(database, 'Ruth');

    expect((await readSavedLibrary(database)).savedSections).toHaveLength(1);
  });
});
