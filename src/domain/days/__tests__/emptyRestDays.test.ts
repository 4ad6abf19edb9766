import { createEmptyJournal, withGoal, withTicks } from '../../../../test/journalBuilders';
import { findClosedRestDate, findStreakEndingRestDate, getEditDeadline, listEmptyRestDates } from '../emptyRestDays';

// Pesach begins on Thursday. Friday is Yom Tov only in the Diaspora.
const [THURSDAY, FRIDAY, SHABBAT, SUNDAY, MONDAY] = [22, 23, 24, 25, 26].map((day) => `2027-04-${day}`);

function createJournal(settings = {}, goalFields = {}) {
  return withGoal(createEmptyJournal(settings), goalFields);
}

describe('listEmptyRestDates', () => {
  it.each([
    ['diaspora', SHABBAT, [THURSDAY, FRIDAY]],
    ['diaspora', SUNDAY, [THURSDAY, FRIDAY, SHABBAT]],
    ['diaspora', MONDAY, [FRIDAY, SHABBAT]],
    ['israel', SHABBAT, [THURSDAY]],
    ['israel', SUNDAY, [THURSDAY, SHABBAT]],
    ['israel', MONDAY, [SHABBAT]],
  ])('lists the past rest days in the window in region %s on %s', (region, today, expectedDates) => {
    expect(listEmptyRestDates(createJournal({ region }), today)).toEqual(expectedDates);
  });

  it('omits a day with a done goal', () => {
    expect(listEmptyRestDates(withTicks(createJournal(), [FRIDAY]), SUNDAY)).toEqual([THURSDAY, SHABBAT]);
  });

  it('omits a day on which no goal was scheduled', () => {
    expect(listEmptyRestDates(createJournal({}, { weekdays: [5] }), SUNDAY)).toEqual([FRIDAY]);
  });

  it('omits the days up to the dismissed one', () => {
    expect(listEmptyRestDates(createJournal({ dismissedRestDate: FRIDAY }), SUNDAY)).toEqual([SHABBAT]);
  });
});

describe('findStreakEndingRestDate', () => {
  const createFridayJournal = (settings?) => createJournal(settings, { weekdays: [5] });

  it('finds a rest day without goals that follows a done day', () => {
    expect(findStreakEndingRestDate(withTicks(createFridayJournal(), [FRIDAY]), SUNDAY)).toBe(SHABBAT);
  });

  it('finds nothing when there was no streak', () => {
    expect(findStreakEndingRestDate(createFridayJournal(), SUNDAY)).toBeUndefined();
  });

  it.each([{ skipRestDaysInStreak: true }, { dismissedRestDate: SHABBAT }])('finds nothing with %j', (settings) => {
    expect(findStreakEndingRestDate(withTicks(createFridayJournal(settings), [FRIDAY]), SUNDAY)).toBeUndefined();
  });
});

describe('findClosedRestDate', () => {
  it('finds nothing while the first day is still editable', () => {
    expect(findClosedRestDate(createJournal(), SUNDAY)).toBeUndefined();
  });

  it('finds the empty rest day that closed last midnight', () => {
    expect(findClosedRestDate(createJournal(), MONDAY)).toBe(THURSDAY);
  });

  it('ignores a closed day that was filled in', () => {
    expect(findClosedRestDate(withTicks(createJournal(), [THURSDAY]), MONDAY)).toBeUndefined();
  });
});

describe('getEditDeadline', () => {
  it.each([
    [FRIDAY, 'afterTomorrow'],
    [SHABBAT, 'tomorrow'],
    [SUNDAY, 'today'],
  ])('tells on %s that Thursday closes %s', (today, expectedDeadline) => {
    expect(getEditDeadline(THURSDAY, today)).toBe(expectedDeadline);
  });
});
