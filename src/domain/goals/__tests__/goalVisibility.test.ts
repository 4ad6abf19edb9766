import { createContext, createEmptyJournal, withGoal, withTicks } from '../../../../test/journalBuilders';
import { listDates } from '../../calendar/dates';
import { backdateGoals, deleteGoal, updateGoal } from '../goals';
import { listVisibleGoals } from '../goalVisibility';

/** Returns the days of the month, from Sunday 2027-01-03 to Tuesday 01-12, on which the goal shows. */
function listVisibleDays(journal) {
  return listDates('2027-01-03', '2027-01-12')
    .filter((date) => listVisibleGoals(journal, date).length > 0)
    .map((date) => Number(date.slice(-2)));
}

function createJournal(fields = {}) {
  return withGoal(createEmptyJournal(), fields);
}

function editGoal(journal, date, changes) {
  return updateGoal(journal, 'goal', { ...journal.goals[0], ...changes }, createContext(date));
}

describe('listVisibleGoals', () => {
  it('shows a goal from the day of its creation', () => {
    expect(listVisibleDays(createJournal({ createdOn: '2027-01-11T23:59:00' }))).toEqual([11, 12]);
  });

  it('shows a goal on its weekdays', () => {
    expect(listVisibleDays(createJournal({ weekdays: [0, 6] }))).toEqual([3, 9, 10]);
  });

  it('hides an inactive goal', () => {
    expect(listVisibleDays(createJournal({ active: false }))).toEqual([]);
  });

  it('shows a deleted goal on the days before its deletion', () => {
    expect(listVisibleDays(deleteGoal(createJournal(), 'goal', createContext('2027-01-05')))).toEqual([3, 4]);
  });

  it('shows a deleted goal on the day of its deletion when it was done', () => {
    const journal = withTicks(createJournal(), ['2027-01-05']);

    expect(listVisibleDays(deleteGoal(journal, 'goal', createContext('2027-01-05')))).toEqual([3, 4, 5]);
  });

  it('keeps the earlier schedule on the days before the change', () => {
    expect(listVisibleDays(editGoal(createJournal(), '2027-01-09', { active: false }))).toEqual([3, 4, 5, 6, 7, 8]);
  });

  it('shows a done goal on a day that its new schedule excludes', () => {
    const journal = withTicks(createJournal({ createdOn: '2027-01-11' }), ['2027-01-11']);

    expect(listVisibleDays(editGoal(journal, '2027-01-11', { weekdays: [6] }))).toEqual([11]);
  });

  it('shows a backdated goal from the chosen day', () => {
    const journal = createJournal({ createdOn: '2027-01-12' });

    expect(listVisibleDays(backdateGoals(journal, '2027-01-10', createContext('2027-01-12')))).toEqual([10, 11, 12]);
  });
});
