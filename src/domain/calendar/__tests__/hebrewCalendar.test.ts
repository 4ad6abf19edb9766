import { addDays, listDates } from '../dates';
import { getHebrewMonthKey, isRestDay, toHebrewDate } from '../hebrewCalendar';

const INTL_MONTH_KEYS = {
  Tishri: 'tishrei',
  Heshvan: 'cheshvan',
  Tamuz: 'tammuz',
  'Adar I': 'adar1',
  'Adar II': 'adar2',
};
const intlFormat = new Intl.DateTimeFormat('en-u-ca-hebrew', { dateStyle: 'long', timeZone: 'UTC' });

function formatWithIntl(date) {
  const parts = intlFormat.formatToParts(new Date(date));
  const { day, month, year } = Object.fromEntries(parts.map(({ type, value }) => [type, value]));
  return `${day} ${INTL_MONTH_KEYS[month] ?? month.toLowerCase()} ${year}`;
}

function formatWithApp(date) {
  const hebrewDate = toHebrewDate(date);
  return `${hebrewDate.day} ${getHebrewMonthKey(hebrewDate)} ${hebrewDate.hebrewYear}`;
}

describe('toHebrewDate', () => {
  it('agrees with the Hebrew calendar of Intl on every day from 1950 to 2044', () => {
    const dates = listDates('1950-01-01', '2044-12-31');

    expect(dates).toHaveLength(34_699);
    expect(dates.filter((date) => formatWithApp(date) !== formatWithIntl(date))).toEqual([]);
  });
});

describe('isRestDay', () => {
  const FIRST_DAY_OF_PESACH = '2027-04-22';

  it.each([
    ['Shabbat', '2027-01-09', true],
    ['Friday', '2027-01-08', false],
    ['Yom Kippur', '2026-09-21', true],
    ['Purim', '2027-03-23', false],
    ['an intermediate day of Pesach', addDays(FIRST_DAY_OF_PESACH, 3), false],
  ])('classifies %s', (_name, date, expected) => {
    expect(isRestDay(date, 'diaspora')).toBe(expected);
  });

  it('includes the second festival day only in the diaspora', () => {
    const secondDay = addDays(FIRST_DAY_OF_PESACH, 1);

    expect([isRestDay(secondDay, 'diaspora'), isRestDay(secondDay, 'israel')]).toEqual([true, false]);
  });
});
