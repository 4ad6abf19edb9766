import { searchTitles } from '../titleSearch';

const CATALOG = [
  {
    title: { en: 'Tanakh', he: 'תנ"ך' },
    contents: [
      { title: { en: 'Rashi on Ruth', he: 'רש"י על רות' }, isCommentary: true },
      { title: { en: 'Midrash of Ruth', he: 'מדרש רות' } },
      { title: { en: 'Ruth Rabbah', he: 'רות רבה' } },
      { title: { en: 'Ruth', he: 'רות' } },
      { title: { en: 'Pirkei Avot', he: 'משנה אבות' } },
    ],
  },
];

function listTitles(query) {
  return searchTitles(CATALOG, query).map(({ title }) => title.en);
}

describe('searchTitles', () => {
  it('ranks an exact title, a prefix, other works and then commentaries', () => {
    expect(listTitles('ruth')).toEqual(['Ruth', 'Ruth Rabbah', 'Midrash of Ruth', 'Rashi on Ruth']);
  });

  it('ranks an exact title first when it ends in punctuation', () => {
    const catalog = ['Siddur (Ari) Notes', 'Siddur (Ari)'].map((en) => ({ title: { en, he: 'סידור' } }));

    expect(searchTitles(catalog, 'Siddur (Ari)')[0].title.en).toBe('Siddur (Ari)');
  });

  it('matches words in any order', () => {
    expect(listTitles('ruth,  RASHI')).toEqual(['Rashi on Ruth']);
  });

  it('ignores vowels and quotation marks in Hebrew', () => {
    expect(listTitles('רַשִׁ״י')).toEqual(['Rashi on Ruth']);
  });

  it('finds a shelf book by its common name', () => {
    expect(listTitles('פרקי אבות')).toEqual(['Pirkei Avot']);
  });

  it('returns nothing for a query without letters', () => {
    expect(listTitles(' ( ')).toEqual([]);
  });
});
