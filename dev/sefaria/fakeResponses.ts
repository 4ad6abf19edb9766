// Builds response bodies in the shapes of Sefaria's API.
import { toHebrewNumeral } from '../../src/domain/calendar/hebrewCalendar';
import type { Bilingual } from '../../src/domain/library/savedBookSchema';
import type { FakeBook, FakePart, FakeSegment } from './fakeBook';

interface FakeSection {
  name: Bilingual;
  segments: FakeSegment[];
}

export function createCatalogBody(books: readonly FakeBook[], level = 0): object[] {
  const categories = new Map(
    books.flatMap((book) => book.categories.slice(level, level + 1)).map(({ en, he }) => [en, he]),
  );
  const categoryNodes = [...categories].map(([category, heCategory]) => ({
    category,
    heCategory,
    contents: createCatalogBody(
      books.filter((book) => book.categories[level]?.en === category),
      level + 1,
    ),
  }));
  const bookNodes = books
    .filter((book) => book.categories.length === level)
    .map(({ title, description }) => ({
      title: title.en,
      heTitle: title.he,
      enShortDesc: description.en,
      heShortDesc: description.he,
    }));
  return [...categoryNodes, ...bookNodes];
}

function createLeaf({ title, content, isTalmud }: FakePart): object {
  const leaf = { nodeType: 'JaggedArrayNode', title: title?.en ?? '', heTitle: title?.he ?? '', default: !title };
  if (Array.isArray(content)) return { ...leaf, depth: 1, addressTypes: ['Integer'], content_counts: content.length };
  const chapterCount = Math.max(...Object.keys(content).map(Number));
  return {
    ...leaf,
    depth: 2,
    addressTypes: [isTalmud ? 'Talmud' : 'Perek', 'Integer'],
    content_counts: Array.from({ length: chapterCount }, (_, index) => content[index + 1]?.length ?? 0),
  };
}

export function createIndexBody({ title, description, parts }: FakeBook): object {
  const nodes = parts.length > 0 ? parts.map(createLeaf) : [{ nodeType: 'DictionaryNode', default: true }];
  const schema = parts.length === 1 && !parts[0]?.title ? nodes[0] : { nodes };
  return { title: title.en, heTitle: title.he, enDesc: description.en, heDesc: description.he, schema };
}

function formatChapter(chapter: number, isTalmud = false): Bilingual {
  if (!isTalmud) return { en: String(chapter), he: toHebrewNumeral(chapter) };
  const daf = Math.ceil(chapter / 2);
  return { en: `${daf}${'ba'[chapter % 2]}`, he: `${toHebrewNumeral(daf)} ${'בא'[chapter % 2]}` };
}

function listFakeSections(book: FakeBook): FakeSection[] {
  return book.parts.flatMap(({ title, content, isTalmud }) => {
    const name = title ? { en: `${book.title.en}, ${title.en}`, he: `${book.title.he}, ${title.he}` } : book.title;
    if (Array.isArray(content)) return { name, segments: content };
    return Object.entries(content).map(([chapter, segments]) => {
      const address = formatChapter(Number(chapter), isTalmud);
      return { name: { en: `${name.en} ${address.en}`, he: `${name.he} ${address.he}` }, segments };
    });
  });
}

/** Returns the bodies of up to `count` sections from `ref` on, or none when `book` lacks it. */
export function createTextBodies(book: FakeBook, ref: string, count: number): object[] {
  const sections = listFakeSections(book);
  const firstIndex = sections.findIndex(({ name }) => name.en === ref);
  if (firstIndex === -1) return [];
  return sections.slice(firstIndex, firstIndex + count).map(({ name, segments }, offset) => {
    const hasEnglish = segments.some(([, en]) => en);
    return {
      ref: name.en,
      heRef: name.he,
      indexTitle: book.title.en,
      heIndexTitle: book.title.he,
      he: segments.map(([he]) => he),
      text: hasEnglish ? segments.map(([, en]) => en ?? '') : [],
      prev: sections[firstIndex + offset - 1]?.name.en ?? null,
      next: sections[firstIndex + offset + 1]?.name.en ?? null,
      heVersionTitle: 'Traditional text, excerpts',
      heLicense: 'Public Domain',
      ...(hasEnglish && { versionTitle: 'Pinkas sample translation', license: 'CC0' }),
    };
  });
}
