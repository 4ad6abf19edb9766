import { createContext, createEmptyJournal, withGoal, withTicks } from '../../../../test/journalBuilders';
import { listDates } from '../../calendar/dates';
import { deleteGoal } from '../../goals/goals';
import { getHebrewMonth } from '../../calendar/hebrewCalendar';
import { reviewMonth } from '../monthReview';

const FIRST_DATE = '2027-01-09';
const TODAY = '2027-01-19';
const SHEVAT = getHebrewMonth(TODAY);

/** Each goal is done on as many of the first days of Shevat as its value says. Ten days have ended. */
function createJournal(doneCounts: Record<string, number>) {
  return Object.entries(doneCounts).reduce(
    (journal, [id, count]) => withTicks(withGoal(journal, { id }), listDates(FIRST_DATE, TODAY).slice(0, count), id),
    createEmptyJournal(),
  );
}

function listReviewedIds(journal, today = TODAY) {
  const { steadiest, needsCare } = reviewMonth(journal, SHEVAT, today);
  return [steadiest.goal.id, needsCare?.goal.id];
}

describe('reviewMonth', () => {
  it('names the goals with the highest and the lowest completion', () => {
    expect(listReviewedIds(createJournal({ middle: 5, low: 2, high: 9 }))).toEqual(['high', 'low']);
  });

  it('compares completion over the scheduled days, not done counts', () => {
    const journal = withGoal(createJournal({ daily: 9 }), { id: 'weekly', weekdays: [0] });
    expect(listReviewedIds(withTicks(journal, ['2027-01-10', '2027-01-17'], 'weekly'))).toEqual(['weekly', 'daily']);
  });

  it('does not count today against a goal that is not done yet', () => {
    expect(listReviewedIds(createJournal({ pending: 10, done: 11 }))).toEqual(['done', undefined]);
  });

  it('ignores a goal with a single scheduled day', () => {
    const journal = withGoal(createJournal({ old: 5 }), { id: 'new', createdOn: '2027-01-18' });
    expect(listReviewedIds(journal)).toEqual(['old', undefined]);
  });

  it('ignores a goal that was deleted during the month', () => {
    const journal = deleteGoal(createJournal({ high: 9, low: 1 }), 'low', createContext(TODAY));
    expect(listReviewedIds(journal)).toEqual(['high', undefined]);
  });

  it('keeps a goal that was deleted after the month', () => {
    const journal = deleteGoal(createJournal({ high: 9, low: 1 }), 'low', createContext('2027-03-01'));
    expect(listReviewedIds(journal, '2027-03-01')).toEqual(['high', 'low']);
  });

  it('returns null when nothing was done', () => {
    expect(reviewMonth(createJournal({ goal: 0 }), SHEVAT, TODAY)).toBeNull();
  });
});
