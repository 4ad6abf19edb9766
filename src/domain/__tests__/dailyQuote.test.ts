import { setTimeZone } from '../../../test/setTimeZone';
import { DAILY_QUOTES } from '../../content/quoteLibrary';
import { getDailyQuote } from '../dailyQuote';
import { listDates } from '../calendar/dates';

describe('getDailyQuote', () => {
  it.each([
    ['2027-01-01', 0],
    ['2027-03-01', 59],
    ['2027-12-31', 364],
    ['2028-02-29', 59],
    ['2028-12-31', 365],
  ])('picks for %s the quote at index %i', (date, expectedIndex) => {
    expect(getDailyQuote(date)).toBe(DAILY_QUOTES[expectedIndex]);
  });

  it.each(['Asia/Jerusalem', 'America/Los_Angeles', 'Pacific/Auckland'])(
    'picks every quote once in a leap year in %s',
    (timeZone) => {
      setTimeZone(timeZone);

      expect(listDates('2028-01-01', '2028-12-31').map(getDailyQuote)).toEqual(DAILY_QUOTES);
    },
  );
});
