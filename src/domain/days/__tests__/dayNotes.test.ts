import { createContext, createEmptyJournal } from '../../../../test/journalBuilders';
import { getNoteText, measureNote, setDayNote } from '../dayNotes';
import { listDayValues } from '../../journal/dayTable';

const TODAY = '2027-01-11';

function writeNote(text, date = TODAY, journal = createEmptyJournal()) {
  return setDayNote(journal, date, text, createContext(TODAY));
}

describe('setDayNote', () => {
  it('stores the trimmed text', () => {
    expect(getNoteText(writeNote(' A calm day.\n'), TODAY)).toBe('A calm day.');
  });

  it('removes an emptied note', () => {
    expect(listDayValues(writeNote(' \n', TODAY, writeNote('A calm day.')).dayNotes)).toEqual([]);
  });

  it('returns the same journal when the text is unchanged', () => {
    const journal = writeNote('A calm');

    expect(writeNote('A calm ', TODAY, journal)).toBe(journal);
  });

  it('accepts the oldest day of the edit window', () => {
    expect(getNoteText(writeNote('Late', '2027-01-08'), '2027-01-08')).toBe('Late');
  });

  it.each(['2027-01-07', '2027-01-12'])('rejects %s, which is outside the edit window', (date) => {
    expect(() => writeNote('Late', date)).toThrow('Only the last 3 days can be corrected');
  });

  it('accepts 2,000 code points that take 4,000 code units', () => {
    expect(getNoteText(writeNote('🕯'.repeat(2000)), TODAY)).toHaveLength(4000);
  });

  it('rejects 2,001 code points', () => {
    expect(() => writeNote('a'.repeat(2001))).toThrow(expect.objectContaining({ code: 'invalidValue' }));
  });
});

describe('measureNote', () => {
  it('counts the code points over the limit', () => {
    expect(measureNote(`${'🕯'.repeat(2003)} `)).toEqual({ length: 2003, excessLength: 3 });
  });
});
