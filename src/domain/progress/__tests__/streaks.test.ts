import { createEmptyJournal, withGoal, withTicks } from '../../../../test/journalBuilders';
import { getStreaks } from '../streaks';

function getStreaksOf(doneDates, today, settings = {}) {
  return getStreaks(withTicks(withGoal(createEmptyJournal(settings)), doneDates), today);
}

describe('getStreaks', () => {
  it('is zero without entries', () => {
    expect(getStreaksOf([], '2027-01-12')).toEqual({ current: 0, best: 0 });
  });

  it('counts consecutive days across the end of a year', () => {
    expect(getStreaksOf(['2026-12-31', '2027-01-01'], '2027-01-01').current).toBe(2);
  });

  it('starts from yesterday when today has no done entry', () => {
    expect(getStreaksOf(['2027-01-10', '2027-01-11'], '2027-01-12').current).toBe(2);
  });

  it('keeps only the best streak after a missed day', () => {
    expect(getStreaksOf(['2027-01-10', '2027-01-11'], '2027-01-13')).toEqual({ current: 0, best: 2 });
  });

  it('lowers the best streak when a day is unticked', () => {
    expect(getStreaksOf(['2027-01-10', '2027-01-11', '2027-01-12', '2027-01-11'], '2027-01-12').best).toBe(1);
  });

  it('leaves a day after today out of the current streak', () => {
    expect(getStreaksOf(['2027-01-11', '2027-01-12'], '2027-01-11').current).toBe(1);
  });

  it('is broken by an empty Shabbat by default', () => {
    expect(getStreaksOf(['2027-01-08', '2027-01-10'], '2027-01-10').current).toBe(1);
  });
});

describe('getStreaks with skipRestDaysInStreak', () => {
  const settings = { skipRestDaysInStreak: true };

  it('skips an empty Shabbat without counting it', () => {
    expect(getStreaksOf(['2027-01-08', '2027-01-10'], '2027-01-10', settings)).toEqual({ current: 2, best: 2 });
  });

  it('counts a Shabbat that has a done entry', () => {
    expect(getStreaksOf(['2027-01-08', '2027-01-09', '2027-01-10'], '2027-01-10', settings).current).toBe(3);
  });

  it("keeps Friday's streak on a Sunday that is not done yet", () => {
    expect(getStreaksOf(['2027-01-08'], '2027-01-10', settings).current).toBe(1);
  });

  it('is broken by an empty Friday', () => {
    expect(getStreaksOf(['2027-01-07'], '2027-01-10', settings).current).toBe(0);
  });

  it.each([
    ['diaspora', 2],
    ['israel', 1],
  ])('follows the %s calendar over two days of Pesach and Shabbat', (region, expectedStreak) => {
    const streaks = getStreaksOf(['2027-04-21', '2027-04-25'], '2027-04-25', { ...settings, region });

    expect(streaks.current).toBe(expectedStreak);
  });
});
