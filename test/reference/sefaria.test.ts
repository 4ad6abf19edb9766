import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import * as v from 'valibot';
import quotes from '../../src/content/quotes.json';
import sosQuotes from '../../src/content/sosQuotes.json';
import { getPlainText, parseMarkup } from '../../src/domain/library/markup';
import { locateQuotedSegment } from '../../src/domain/library/sectionNames';
import { SHELF } from '../../src/domain/library/shelf';
import { getSearchIndex, searchTitles } from '../../src/domain/library/titleSearch';
import { indexResponseSchema } from '../../src/services/sefaria/indexResponse';
import { createSefariaClient } from '../../src/services/sefaria/sefariaClient';
import { createTestDevice } from '../createTestDevice';
import { REFERENCE_DIRECTORY } from './referenceDirectory';
import { answerRequest, manifest, readSefariaFile, startSefariaServer } from './sefariaServer';

const { signal } = new AbortController();
const books = Object.entries(manifest.books);
let server;
let client;

beforeAll(async () => {
  server = await startSefariaServer();
  client = createSefariaClient({ ...createTestDevice().services, http: server.http });
});

afterAll(() => server.stop());

async function launchLibrary() {
  const device = createTestDevice();
  device.fakes.http.get = jest.fn(server.http.get);
  device.controls.setState({ sefariaMode: 'live' });
  await device.seed('no-goals');
  const restart = async () => (await device.launch()).library.getState().session;
  return { device, restart, session: await restart() };
}

describe('catalog', () => {
  let categories;
  beforeAll(async () => {
    categories = await client.fetchCatalog(signal);
  });

  it('has 14 categories and every book that is not hidden', () => {
    expect(categories).toHaveLength(14);
    expect(getSearchIndex(categories)).toHaveLength(6606 - 24);
  });

  it('has every shelf book, first in a search for each of its names', () => {
    for (const { bookTitle, name } of SHELF) {
      expect([name.en, name.he].map((query) => searchTitles(categories, query)[0].title.en)).toEqual([
        bookTitle,
        bookTitle,
      ]);
    }
  });

  it('is read back from the cache', async () => {
    const { device, session, restart } = await launchLibrary();
    await session.catalog.load();
    const { catalog } = await restart();

    await catalog.load();

    expect(catalog.getState().catalog.categories).toEqual(categories);
    expect(device.fakes.http.get).toHaveBeenCalledTimes(1);
  });
});

describe('section lists', () => {
  it.each(books.filter(([, book]) => book.section_refs))('lists %s', async (title, book) => {
    const { sections } = await client.fetchOutline(title, signal);

    expect(sections.map(({ entry }) => entry.ref)).toEqual(book.section_refs);
  });

  it('lists no section of a dictionary', () => {
    const index = JSON.parse(answerRequest('/api/v2/index/Jastrow').body);

    expect(v.parse(indexResponseSchema, index).sections).toEqual([]);
  });
});

describe('downloads', () => {
  it.each(books.filter(([, book]) => book.complete))('saves %s and reads it back offline', async (title, book) => {
    const { device, session, restart } = await launchLibrary();
    await session.savedBooks.saveBook({ en: title, he: title });
    device.controls.setState({ isOffline: true });
    const { savedBooks, loadPassage } = await restart();

    for (const ref of book.section_refs) {
      const { he, text, prev, next } = JSON.parse(
        answerRequest(`/api/texts/${encodeURIComponent(ref)}?context=0`).body,
      );
      expect(await loadPassage(title, ref, signal)).toMatchObject({
        section: { heText: he, enText: text },
        previousRef: prev,
        nextRef: next,
      });
    }
    expect(savedBooks.getState().records[0].book.sizeBytes).toBe(book.text_bytes);
  });

  it('saves Psalms in at most 12 requests, the catalog included', async () => {
    const { device, session } = await launchLibrary();

    await session.catalog.load();
    await session.savedBooks.saveBook({ en: 'Psalms', he: 'תהילים' });

    expect(device.fakes.http.get.mock.calls.length).toBeLessThanOrEqual(12);
  });
});

describe('recorded sections', () => {
  const files = Object.values(manifest.responses)
    .map(({ file }) => file)
    .filter((file) => file.startsWith('recorded/texts/'));

  it.each(files)('parses %s into text without markup, keeping every footnote', (file) => {
    const { he, text } = JSON.parse(readSefariaFile(file));
    for (const html of [he, text].flat(Infinity)) {
      const { runs, footnotes } = parseMarkup(html);

      expect(getPlainText([...runs, ...footnotes.flatMap((footnote) => footnote.runs)])).not.toMatch(
        /<\/?[a-z]|&#?\w+;|\{[פס]\}/,
      );
      expect(footnotes).toHaveLength(html.split('class="footnote"').length - 1);
    }
  });

  it.each(['Berakhot 2a', 'Exodus 20', 'Bava Kamma 55a', 'Shulchan Arukh, Orach Chayim 10', 'Pirkei Avot 1'])(
    'credits both languages of %s',
    async (ref) => {
      const { section } = await client.fetchPassage(ref, signal);

      expect(new Set(section.credits.map(({ language }) => language))).toEqual(new Set(['he', 'en']));
    },
  );
});

describe('errors', () => {
  it.each([
    'Nonexistent Book 1',
    'Psalms 151',
    'Horayot 14b',
    'Pesach Haggadah',
    'Pesach Haggadah, Magid',
    "Not in God's Name; Confronting Religious Violence, Acknowledgements",
  ])('rejects the ref %s', async (ref) => {
    await expect(client.fetchPassage(ref, signal)).rejects.toThrow(/returned (an error|status 400)/);
  });

  it('rejects an unknown title', async () => {
    await expect(client.fetchOutline('Nonexistent Book', signal)).rejects.toThrow('returned an error');
  });
});

describe('quotes', () => {
  it('locates every quote in the book whose source holds its ref', () => {
    const sourceDirectory = path.join(REFERENCE_DIRECTORY, 'sources');
    const sources = readdirSync(sourceDirectory)
      .filter((file) => file.endsWith('.json'))
      .map((file) => JSON.parse(readFileSync(path.join(sourceDirectory, file), 'utf8')));

    for (const { ref } of [...quotes, ...sosQuotes]) {
      expect(locateQuotedSegment(ref).bookTitle).toBe(sources.find(({ segments }) => ref in segments).title);
    }
  });
});
