import { createContext, createEmptyJournal, withGoal, withTicks } from '../../../../test/journalBuilders';
import { listAchievementStatuses, listUncelebrated, markCelebrated } from '../achievements';
import { addDays, listDates } from '../../calendar/dates';
import { toggleGoal } from '../../days/entries';
import { setFocus } from '../../focus/monthlyFocus';
import { reconcileJournal } from '../../journal/reconcileJournal';

const TODAY = '2027-01-11';
const context = createContext(TODAY);

const reconcileToday = (journal) => reconcileJournal(journal, context);
const listKeys = (journal) => journal.achievements.map(({ key }) => key);
const findRow = (journal, key) => journal.achievements.find((row) => row.key === key);
const findStatus = (journal, key) =>
  listAchievementStatuses(journal, TODAY).find(({ definition }) => definition.key === key);

function createStreakJournal(dayCount, { points = 1, endDate = TODAY } = {}) {
  return withTicks(withGoal(createEmptyJournal(), { points }), listDates(addDays(endDate, 1 - dayCount), endDate));
}

function createFocusJournal(doneCount) {
  const journal = createStreakJournal(doneCount, { endDate: '2027-01-05' });
  return setFocus(journal, { categoryId: journal.categories[0].id, note: '' }, createContext('2027-01-05'));
}

describe('unlockAchievements', () => {
  it('unlocks nothing in an empty journal', () => {
    expect(listKeys(reconcileToday(createEmptyJournal()))).toEqual([]);
  });

  it('unlocks the first goal when it is added', () => {
    expect(reconcileToday(withGoal(createEmptyJournal())).achievements).toEqual([
      { key: 'first-goal', unlockedAt: expect.stringMatching(/^2027-01-11T12:00:00/), celebrated: false },
    ]);
  });

  it.each([3, 7, 30, 100])('unlocks a streak of %i days on its last day', (dayCount) => {
    expect(listKeys(reconcileToday(createStreakJournal(dayCount - 1)))).not.toContain(`streak-${dayCount}`);
    expect(listKeys(reconcileToday(createStreakJournal(dayCount)))).toContain(`streak-${dayCount}`);
  });

  it.each([1000, 10_000])('unlocks %i points at exactly that total', (total) => {
    expect(listKeys(reconcileToday(createStreakJournal(total / 100 - 1, { points: 100 })))).not.toContain(
      `points-${total}`,
    );
    expect(listKeys(reconcileToday(createStreakJournal(total / 100, { points: 100 })))).toContain(`points-${total}`);
  });

  it('unlocks the focus at 20 done days of one month', () => {
    expect(listKeys(reconcileToday(createFocusJournal(19)))).not.toContain('first-focus');
    expect(listKeys(reconcileToday(createFocusJournal(20)))).toContain('first-focus');
  });

  it('unlocks a streak when a back-edit closes its gap', () => {
    const journal = reconcileToday(withTicks(withGoal(createEmptyJournal()), ['2027-01-09', TODAY]));
    expect(listKeys(reconcileToday(toggleGoal(journal, '2027-01-10', 'goal', context)))).toContain('streak-3');
  });

  it('skips an empty Shabbat when the setting is on', () => {
    const journal = withGoal(createEmptyJournal({ skipRestDaysInStreak: true }));
    expect(listKeys(reconcileToday(withTicks(journal, ['2027-01-08', '2027-01-10', TODAY])))).toContain('streak-3');
  });

  it('keeps an achievement when the tick that earned it is undone', () => {
    const journal = reconcileToday(createStreakJournal(3));
    expect(reconcileToday(toggleGoal(journal, TODAY, 'goal', context)).achievements).toBe(journal.achievements);
  });

  it('replaces an imported row that is locked', () => {
    const achievements = [{ key: 'first-goal', unlockedAt: null, celebrated: true }];
    expect(reconcileToday({ ...withGoal(createEmptyJournal()), achievements }).achievements).toEqual([
      { key: 'first-goal', unlockedAt: expect.any(String), celebrated: false },
    ]);
  });

  it('keeps a row with an unknown key', () => {
    const unknownRow = { key: 'streak-365', unlockedAt: '2026-01-01T12:00:00Z', celebrated: false };
    const journal = reconcileToday({ ...withGoal(createEmptyJournal()), achievements: [unknownRow] });
    expect(findRow(journal, 'streak-365')).toBe(unknownRow);
  });
});

describe('reconcileJournal', () => {
  it('returns the same journal when a change has no consequences', () => {
    const journal = reconcileToday(createFocusJournal(5));
    expect(reconcileToday(journal)).toBe(journal);
  });
});

describe('listUncelebrated', () => {
  it('omits the achievements that are marked as celebrated', () => {
    const journal = reconcileToday(createStreakJournal(3));
    const [firstGoal, streak] = listUncelebrated(journal.achievements);
    expect(listUncelebrated(markCelebrated(journal, [firstGoal]).achievements)).toEqual([streak]);
  });

  it('omits a row with an unknown key', () => {
    expect(listUncelebrated([{ key: 'streak-365', unlockedAt: '2026-01-01T12:00:00Z', celebrated: false }])).toEqual(
      [],
    );
  });
});

describe('listAchievementStatuses', () => {
  it('gives an unlocked achievement its date', () => {
    expect(findStatus(reconcileToday(createStreakJournal(3)), 'streak-3').unlockedDate).toBe(TODAY);
  });

  it('measures a locked streak from the current streak, not the best', () => {
    const journal = withTicks(createStreakJournal(5, { endDate: '2027-01-01' }), [TODAY]);
    expect(findStatus(reconcileToday(journal), 'streak-7')).toMatchObject({ unlockedDate: null, value: 1 });
  });

  it('measures a locked focus from the current month only', () => {
    expect(findStatus(reconcileToday(createFocusJournal(19)), 'first-focus').value).toBe(0);
  });
});
