import { createDayTable } from '../../journal/dayTable';
import { parseSearchTerms, searchNotes } from '../noteSearch';

const NOTES = createDayTable(
  [
    ['2027-01-02', 'La prière était sereine'],
    ['2026-12-30', 'A long call with Grandma'],
    ['2027-01-05', 'שַׁבָּת שָׁלוֹם'],
    ['2027-01-03', 'Ёлка (a short call)'],
  ].map(([date, text]) => [date, { text, updatedAt: `${date}T20:00:00Z` }]),
);

function findDates(query) {
  return searchNotes(NOTES, parseSearchTerms(query)).map(({ date }) => date);
}

describe('searchNotes', () => {
  it('returns every note, newest first, for a blank query', () => {
    expect(findDates(' ')).toEqual(['2027-01-05', '2027-01-03', '2027-01-02', '2026-12-30']);
  });

  it.each([
    ['case', 'GRANDMA', '2026-12-30'],
    ['accents', 'priere', '2027-01-02'],
    ['niqqud', 'שלום', '2027-01-05'],
    ['the Russian diaeresis', 'елка', '2027-01-03'],
  ])('ignores %s', (_difference, query, expectedDate) => {
    expect(findDates(query)).toEqual([expectedDate]);
  });

  it('requires every word, in any order', () => {
    expect(findDates('call long')).toEqual(['2026-12-30']);
  });

  it('treats pattern characters as text', () => {
    expect(findDates('(a')).toEqual(['2027-01-03']);
  });
});
