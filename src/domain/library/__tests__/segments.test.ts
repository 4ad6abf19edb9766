import { chooseLayout, findMissingLanguage, listSegments, listVisibleLanguages } from '../segments';

describe('listSegments', () => {
  it('returns 20 rows for 20 Hebrew and 19 English segments', () => {
    expect(listSegments({ heText: Array(20).fill('א'), enText: Array(19).fill('a') })).toHaveLength(20);
  });

  it('skips an empty segment without renumbering', () => {
    const segments = listSegments({ heText: ['א', '', 'ג'], enText: [], firstSegmentNumber: 5 });

    expect(segments.map(({ number }) => number)).toEqual([5, 7]);
  });
});

describe('chooseLayout', () => {
  it('shows Hebrew when English is chosen and the section has none', () => {
    const segments = listSegments({ heText: ['א'], enText: [''] });

    expect(chooseLayout(findMissingLanguage(segments), 'english')).toBe('hebrew');
  });
});

describe('listVisibleLanguages', () => {
  it('shows the Hebrew of an untranslated segment in the English layout', () => {
    expect(listVisibleLanguages({ he: 'א', en: '' }, 'english')).toEqual(['he']);
  });
});
