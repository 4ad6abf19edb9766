import { createContext, createEmptyJournal, withGoal, withTicks } from '../../../../test/journalBuilders';
import { setDayNote } from '../../days/dayNotes';
import {
  findHistoryStartDate,
  listHistoryDays,
  listMonthsInRange,
  listOccasionPeriods,
  summarizeHistoryDays,
} from '../history';

const KISLEV = { hebrewYear: 5787, hebrewMonth: 9 };
const SHEVAT = { hebrewYear: 5787, hebrewMonth: 11 };
const NISAN = { hebrewYear: 5787, hebrewMonth: 1 };

describe('listHistoryDays', () => {
  it('marks Shabbat and Yom Tov as rest days', () => {
    const restDays = listHistoryDays(createEmptyJournal({ region: 'israel' }), NISAN).filter((day) => day.isRestDay);

    expect(restDays.map(({ date }) => date.slice(5))).toEqual(['04-10', '04-17', '04-22', '04-24', '04-28', '05-01']);
  });
});

describe('summarizeHistoryDays', () => {
  it('counts the active days, full days and points of the month', () => {
    const twoGoals = withGoal(withGoal(createEmptyJournal()), { id: 'other', points: 5 });
    const journal = withTicks(withTicks(twoGoals, ['2027-01-08', '2027-01-09', '2027-01-10']), ['2027-01-10'], 'other');

    expect(summarizeHistoryDays(listHistoryDays(journal, SHEVAT))).toEqual({
      activeDayCount: 2,
      fullDayCount: 1,
      points: 25,
    });
  });
});

describe('listOccasionPeriods', () => {
  function listPeriods(month, key) {
    return listOccasionPeriods(listHistoryDays(createEmptyJournal(), month))
      .filter(({ occasion }) => occasion.key === key)
      .map(({ startDate, endDate }) => [startDate, endDate]);
  }

  it('joins the days of a holiday across a Shabbat and Rosh Chodesh', () => {
    expect(listPeriods(KISLEV, 'chanukah')).toEqual([['2026-12-05', '2026-12-10']]);
  });

  it('separates the first and last days of Pesach', () => {
    expect(listPeriods(NISAN, 'pesach')).toEqual([
      ['2027-04-22', '2027-04-23'],
      ['2027-04-28', '2027-04-29'],
    ]);
  });
});

describe('findHistoryStartDate', () => {
  it('is undefined for an empty journal', () => {
    expect(findHistoryStartDate(createEmptyJournal())).toBeUndefined();
  });

  it('finds a note that is older than every goal', () => {
    const journal = setDayNote(createEmptyJournal(), '2027-01-09', 'First', createContext('2027-01-09'));

    expect(findHistoryStartDate(withGoal(journal, { createdOn: '2027-01-11' }))).toBe('2027-01-09');
  });
});

describe('listMonthsInRange', () => {
  it('orders a leap year through both Adars to Nisan', () => {
    const months = listMonthsInRange(5787, { firstMonth: SHEVAT, lastMonth: NISAN });

    expect(months.map(({ hebrewMonth }) => hebrewMonth)).toEqual([11, 12, 13, 1]);
  });
});
