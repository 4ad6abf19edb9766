import { listSections } from '../outline';
import { listOutlineRows } from '../outlineRows';

const TITLE = { en: 'Book', he: 'ספר' };
const COMPLEX_SCHEMA = {
  nodes: [
    { title: 'Preface', heTitle: 'הקדמה', content_counts: 2 },
    {
      title: 'Part 1',
      heTitle: 'חלק א',
      nodes: [{ title: '', heTitle: '', default: true, content_counts: [1, 1, 1] }],
    },
  ],
};

function listEntries(schema) {
  return listSections(TITLE, schema).map(({ entry }) => entry);
}

describe('listSections', () => {
  it.each([
    ['a simple book', { content_counts: [3, 0, 2] }, ['Book 1', 'Book 3']],
    ['a book of depth 1', { content_counts: 9 }, ['Book']],
    ['a book of depth 3', { content_counts: [0, [2, 0, 1]] }, ['Book 2:1', 'Book 2:3']],
    ['a tractate', { addressTypes: ['Talmud'], content_counts: [0, 0, 4, 4, 4] }, ['Book 2a', 'Book 2b', 'Book 3a']],
    ['a book with an offset', { index_offsets_by_depth: { 1: 10 }, content_counts: [[1]] }, ['Book 11:1']],
    ['a complex book', COMPLEX_SCHEMA, ['Book, Preface', 'Book, Part 1 1', 'Book, Part 1 2', 'Book, Part 1 3']],
    ['a dictionary', { nodes: [{ nodeType: 'DictionaryNode' }, { title: 'Preface', content_counts: 2 }] }, []],
  ])('lists the refs of %s', (_, schema, expectedRefs) => {
    expect(listEntries(schema).map(({ ref }) => ref)).toEqual(expectedRefs);
  });

  it('groups a section of depth 3 under its chapter, with Hebrew numerals in Hebrew', () => {
    const schema = { sectionNames: ['Chapter'], heSectionNames: ['פרק'], content_counts: [0, [0, 0, 1]] };

    expect(listEntries(schema)[0]).toMatchObject({
      part: { en: 'Chapter 2', he: 'פרק ב׳' },
      label: { en: '3', he: 'ג׳' },
    });
  });
});

describe('listOutlineRows', () => {
  it('puts numbered sections in rows of columnCount under their part', () => {
    const rows = listOutlineRows({ title: TITLE, sections: listEntries(COMPLEX_SCHEMA) }, 2);

    expect(rows.map((row) => row.links?.length ?? row.type)).toEqual(['titled', 'heading', 2, 1]);
  });

  it('derives the labels of a section that has only a ref', () => {
    const [row] = listOutlineRows({ title: TITLE, sections: [{ ref: 'Book 23' }] }, 2);

    expect(row.links[0].label).toEqual({ en: '23', he: 'כ״ג' });
  });
});
