import { setTimeZone } from '../../../test/setTimeZone';
import { createFormatters } from '../formatters';

describe('formatHebrewDate', () => {
  it.each([
    ['en', '2026-09-05', '23 Elul 5786'],
    ['he', '2026-09-05', 'כ״ג באלול תשפ״ו'],
    ['he', '2027-01-23', 'ט״ו בשבט תשפ״ז'],
    ['en', '2027-03-09', '30 Adar I 5787'],
    ['en', '2027-03-10', '1 Adar II 5787'],
    ['en', '2028-02-29', '2 Adar 5788'],
  ])('in %s, writes %s as %s', (language, date, expectedText) => {
    expect(createFormatters(language).formatHebrewDate(date)).toBe(expectedText);
  });
});

describe.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago'])('in the time zone %s', (timeZone) => {
  beforeEach(() => setTimeZone(timeZone));

  it('does not shift the weekday or the Hebrew date', () => {
    expect(createFormatters('en').formatWeekdayAndDate('2026-09-05')).toBe('Shabbat, 23 Elul');
  });

  it('does not shift the civil date', () => {
    expect(createFormatters('en').formatCivilDate('2026-09-05')).toBe('September 5, 2026');
  });
});
