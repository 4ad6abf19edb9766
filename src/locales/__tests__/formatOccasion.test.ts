import { HOLIDAY_PATTERNS, PARASHAH_KEYS } from '../../domain/calendar/calendarKeys';
import { listDates } from '../../domain/calendar/dates';
import { findHoliday, isYomTov } from '../../domain/calendar/hebrewCalendar';
import { LANGUAGES } from '../../domain/language';
import { getMainOccasion, listOccasions } from '../../domain/calendar/occasions';
import { REGIONS } from '../../domain/calendar/region';
import { formatOccasion } from '../formatOccasion';
import { createFormatters } from '../formatters';
import { getI18n } from '../i18n';

const DATES = listDates('2020-01-01', '2059-12-31');

function formatName(language, occasion) {
  return formatOccasion(getI18n(language).t, createFormatters(language), occasion);
}

function listDistinctOccasions(region) {
  const occasions = DATES.flatMap((date) => [getMainOccasion(date, region), ...listOccasions(date, region)]);
  return [...new Map(occasions.map((occasion) => [JSON.stringify(occasion), occasion])).values()];
}

describe.each(REGIONS)('forty years in region %s', (region) => {
  const occasions = listDistinctOccasions(region);

  it.each(LANGUAGES)('has a distinct name for every occasion in %s', (language) => {
    const names = occasions.map((occasion) => formatName(language, occasion));

    expect(names.filter((name) => /calendar\.|\{\{|undefined|^$| $/.test(name))).toEqual([]);
    expect(new Set(names).size).toBe(occasions.length);
  });

  it('reaches all 54 parashot', () => {
    expect(new Set(occasions.flatMap((occasion) => occasion.keys ?? []))).toEqual(new Set(PARASHAH_KEYS));
  });

  it('reaches every holiday of the region', () => {
    const missingKeys = HOLIDAY_PATTERNS.map(([key]) => key).filter(
      (key) => !occasions.some((occasion) => occasion.key === key),
    );

    expect(missingKeys).toEqual(region === 'israel' ? ['sheminiAtzeret'] : []);
  });

  it('names every Yom Tov', () => {
    expect(DATES.filter((date) => isYomTov(date, region) && !findHoliday(date, region))).toEqual([]);
  });
});

describe('formatOccasion', () => {
  it('joins a doubled reading', () => {
    expect(formatName('en', { kind: 'parashah', keys: ['matot', 'masei'] })).toBe('Parashat Matot–Masei');
  });

  it('writes the Omer count in Hebrew letters in Hebrew', () => {
    expect(formatName('he', { kind: 'omer', day: 15 })).toBe('ט״ו בעומר');
  });
});
