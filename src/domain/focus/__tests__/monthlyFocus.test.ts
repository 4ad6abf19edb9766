import { createContext, createEmptyJournal, withGoal, withTicks } from '../../../../test/journalBuilders';
import { deleteCategory, moveCategoryGoals } from '../../goals/categories';
import { listDates } from '../../calendar/dates';
import { toggleGoal } from '../../days/entries';
import { backdateGoals, deleteGoal } from '../../goals/goals';
import { getHebrewMonth, getHebrewMonthKey, listDatesOfMonth } from '../../calendar/hebrewCalendar';
import { reconcileJournal } from '../../journal/reconcileJournal';
import { findActiveFocusArea, getFocusProgress, listPastFocusAreas, setFocus } from '../monthlyFocus';

// Tevet 5787 is 2026-12-11 to 2027-01-08, and Shevat is 2027-01-09 to 2027-02-07.
const TODAY = '2027-01-11';
const IN_TEVET = '2026-12-20';
const emptyJournal = createEmptyJournal();
const [prayerId, torahId] = emptyJournal.categories.map(({ id }) => id);

const reconcileOn = (journal, date) => reconcileJournal(journal, createContext(date));
const getProgress = (journal, today = TODAY) =>
  getFocusProgress(reconcileOn(journal, today), reconcileOn(journal, today).monthlyFocuses[0], today);

function withFocus(journal, date, fields = {}) {
  return reconcileOn(setFocus(journal, { categoryId: prayerId, note: '', ...fields }, createContext(date)), date);
}

function createFocusJournal(focusDate, doneDates) {
  return withFocus(withTicks(withGoal(emptyJournal), doneDates), focusDate);
}

describe('setFocus', () => {
  it('stores the current Hebrew month with a trimmed note', () => {
    expect(withFocus(withGoal(emptyJournal), TODAY, { note: ' Slowly ' }).monthlyFocuses).toEqual([
      { hebrewYear: 5787, hebrewMonth: 11, categoryId: prayerId, note: 'Slowly', goalIds: ['goal'] },
    ]);
  });

  it('replaces the focus of the same month', () => {
    const journal = withFocus(withFocus(withGoal(emptyJournal), '2027-01-09'), TODAY, { categoryId: torahId });
    expect(journal.monthlyFocuses).toMatchObject([{ categoryId: torahId, goalIds: [] }]);
  });

  it('accepts a note of 200 code points', () => {
    expect(() => withFocus(emptyJournal, TODAY, { note: '🌱'.repeat(200) })).not.toThrow();
  });

  it('rejects a note of 201 code points', () => {
    expect(() => withFocus(emptyJournal, TODAY, { note: 'a'.repeat(201) })).toThrow(/200/);
  });

  it('rejects a deleted category', () => {
    expect(() => withFocus(deleteCategory(emptyJournal, prayerId, createContext(TODAY)), TODAY)).toThrow(/not deleted/);
  });
});

describe('findActiveFocusArea', () => {
  it('finds nothing once the category is deleted', () => {
    const journal = deleteCategory(withFocus(emptyJournal, TODAY), prayerId, createContext(TODAY));
    expect(findActiveFocusArea(journal, getHebrewMonth(TODAY))).toBeUndefined();
  });
});

describe('listPastFocusAreas', () => {
  it('orders months chronologically across Adar II, Nisan and Tishrei, without the current one', () => {
    const dates = ['2027-10-10', '2027-03-10', '2027-11-10', '2027-09-10', '2027-03-09', '2027-04-10'];
    const journal = dates.reduce((current, date) => withFocus(current, date), emptyJournal);
    const areas = listPastFocusAreas(journal, getHebrewMonth('2027-11-10'));
    expect(areas.map(({ focus }) => getHebrewMonthKey(focus))).toEqual(['tishrei', 'elul', 'nisan', 'adar2', 'adar1']);
  });
});

describe('getFocusProgress', () => {
  it('counts done days from the start of the month, out of the days so far', () => {
    const journal = createFocusJournal(TODAY, ['2027-01-08', '2027-01-09', TODAY]);
    expect(getProgress(journal)).toMatchObject({ doneCount: 2, elapsedCount: 3, missingCount: 18 });
  });

  it('counts a day once when two goals are done', () => {
    const journal = withTicks(withGoal(createFocusJournal(TODAY, [TODAY]), { id: 'second' }), [TODAY], 'second');
    expect(getProgress(journal).doneCount).toBe(1);
  });

  it('ignores the goals of other categories', () => {
    const journal = withGoal(createFocusJournal(TODAY, []), { id: 'study', categoryId: torahId });
    expect(getProgress(withTicks(journal, [TODAY], 'study')).doneCount).toBe(0);
  });

  it('ignores an entry that was unticked', () => {
    expect(getProgress(createFocusJournal(TODAY, [TODAY, TODAY])).doneCount).toBe(0);
  });

  it('counts every day of a month that overlaps three Gregorian months', () => {
    const dates = listDatesOfMonth(getHebrewMonth('2033-02-15'));
    expect([dates[0], dates.at(-1)]).toEqual(['2033-01-31', '2033-03-01']);
    expect(getProgress(createFocusJournal('2033-02-15', dates), '2033-04-01').doneCount).toBe(30);
  });

  it('is reachable while 20 days can still be ticked or corrected', () => {
    const journal = createFocusJournal(TODAY, []);
    expect(getProgress(journal, '2027-01-22').isReachable).toBe(true);
    expect(getProgress(journal, '2027-01-23').isReachable).toBe(false);
  });

  it('is complete beyond 20 done days', () => {
    const journal = createFocusJournal(IN_TEVET, listDates('2026-12-11', '2027-01-08'));
    expect(getProgress(journal)).toMatchObject({ doneCount: 29, elapsedCount: 29, missingCount: 0, ratio: 1 });
  });
});

describe('syncFocusGoals', () => {
  it('counts a goal that is added during the month', () => {
    expect(getProgress(withTicks(withGoal(withFocus(emptyJournal, TODAY)), [TODAY])).doneCount).toBe(1);
  });

  it('stops counting a goal that moves away during the month', () => {
    expect(getProgress(moveCategoryGoals(createFocusJournal(TODAY, [TODAY]), prayerId, torahId)).doneCount).toBe(0);
  });

  it('keeps the days of a deleted goal', () => {
    expect(getProgress(deleteGoal(createFocusJournal(TODAY, [TODAY]), 'goal', createContext(TODAY))).doneCount).toBe(1);
  });

  it('keeps a past count when its goals move and its category is deleted', () => {
    const journal = moveCategoryGoals(createFocusJournal(IN_TEVET, [IN_TEVET]), prayerId, torahId);
    expect(getProgress(deleteCategory(journal, prayerId, createContext(TODAY))).doneCount).toBe(1);
  });

  it('keeps a past count when a goal moves into its category', () => {
    const journal = withTicks(withGoal(emptyJournal, { categoryId: torahId }), [IN_TEVET]);
    expect(getProgress(moveCategoryGoals(withFocus(journal, IN_TEVET), torahId, prayerId)).doneCount).toBe(0);
  });

  it('counts a back-edit across the month boundary for the earlier month', () => {
    const journal = toggleGoal(createFocusJournal(IN_TEVET, []), '2027-01-08', 'goal', createContext(TODAY));
    expect(getProgress(journal).doneCount).toBe(1);
  });

  it('counts a goal that is backdated into the earlier month', () => {
    const journal = reconcileOn(withGoal(withFocus(emptyJournal, IN_TEVET), { createdOn: TODAY }), TODAY);
    const backdatedJournal = backdateGoals(journal, '2027-01-08', createContext(TODAY));
    expect(getProgress(withTicks(backdatedJournal, ['2027-01-08'])).doneCount).toBe(1);
  });

  it('fills the goals of an imported past focus', () => {
    const monthlyFocuses = [{ hebrewYear: 5786, hebrewMonth: 7, categoryId: prayerId, note: '' }];
    const journal = reconcileOn({ ...withGoal(emptyJournal), monthlyFocuses }, TODAY);
    expect(journal.monthlyFocuses[0].goalIds).toEqual(['goal']);
  });
});
