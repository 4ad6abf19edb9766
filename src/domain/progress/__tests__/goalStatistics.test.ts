import { createContext, createEmptyJournal, withGoal, withTicks } from '../../../../test/journalBuilders';
import { listDates } from '../../calendar/dates';
import { deleteGoal } from '../../goals/goals';
import { findSteadiestWeekday, getGoalCompletion, getGoalStatistics } from '../goalStatistics';

/** A Monday, a week after the goal was created. */
const TODAY = '2027-01-11';
const MONDAY_TO_FRIDAY = listDates('2027-01-04', '2027-01-08');

function createJournal(doneDates, goalFields = {}, settings = {}) {
  return withTicks(withGoal(createEmptyJournal(settings), { createdOn: '2027-01-04', ...goalFields }), doneDates);
}

function getStatistics(journal, today = TODAY) {
  return getGoalStatistics(journal, journal.goals[0], today);
}

describe('getGoalCompletion', () => {
  function getCompletion(journal) {
    return getGoalCompletion(journal, journal.goals[0], '2027-01-01', TODAY);
  }

  it('counts the scheduled days up to and including the end date', () => {
    expect(getCompletion(createJournal(['2027-01-04'], { weekdays: [1] }))).toEqual({
      doneCount: 1,
      scheduledCount: 2,
    });
  });

  it('counts a done day outside the schedule as scheduled', () => {
    expect(getCompletion(createJournal(['2027-01-05'], { weekdays: [1] })).scheduledCount).toBe(3);
  });

  it('treats an unticked day as not done', () => {
    expect(getCompletion(createJournal(['2027-01-05', '2027-01-05'])).doneCount).toBe(0);
  });
});

describe('getGoalStatistics', () => {
  it('does not count an unfinished today', () => {
    expect(getStatistics(createJournal(MONDAY_TO_FRIDAY))).toMatchObject({ doneCount: 5, scheduledCount: 7 });
  });

  it('counts a finished today', () => {
    expect(getStatistics(createJournal([TODAY]))).toMatchObject({ doneCount: 1, scheduledCount: 8 });
  });

  it('continues the streak over unscheduled days', () => {
    const journal = createJournal(['2027-01-04', '2027-01-07'], { weekdays: [1, 4] });

    expect(getStatistics(journal).streaks).toEqual({ current: 2, best: 2 });
  });

  it.each([
    [false, 1],
    [true, 6],
  ])('with skipRestDaysInStreak %s, has a streak of %i after an empty Shabbat', (skipRestDaysInStreak, current) => {
    const journal = createJournal([...MONDAY_TO_FRIDAY, '2027-01-10'], {}, { skipRestDaysInStreak });

    expect(getStatistics(journal).streaks.current).toBe(current);
  });

  it('stops counting when the goal is removed', () => {
    const journal = deleteGoal(createJournal(MONDAY_TO_FRIDAY), 'goal', createContext('2027-01-10'));

    expect(getStatistics(journal, '2028-01-01')).toMatchObject({ doneCount: 5, scheduledCount: 6 });
  });

  it('counts each weekday apart', () => {
    const { weekdays } = getStatistics(createJournal(['2027-01-04', '2027-01-09', TODAY]));

    expect(weekdays.map(({ doneCount }) => doneCount)).toEqual([0, 2, 0, 0, 0, 0, 1]);
  });

  it('lists the weeks from Sunday, ending with an open today', () => {
    const { recentWeeks } = getStatistics(createJournal(MONDAY_TO_FRIDAY));

    expect(recentWeeks).toEqual([
      { startDate: '2027-01-03', statuses: ['unscheduled', 'done', 'done', 'done', 'done', 'done', 'missed'] },
      { startDate: '2027-01-10', statuses: ['missed', 'open'] },
    ]);
  });

  it('lists at most six weeks', () => {
    expect(getStatistics(createJournal([]), '2028-01-01').recentWeeks).toHaveLength(6);
  });

  it('counts nothing when the clock is set before the creation', () => {
    expect(getStatistics(createJournal([]), '2026-01-01')).toMatchObject({ scheduledCount: 0, recentWeeks: [] });
  });
});

describe('findSteadiestWeekday', () => {
  it('finds the weekday with the highest rate', () => {
    expect(findSteadiestWeekday(getStatistics(createJournal(['2027-01-06'])).weekdays)).toBe(3);
  });

  it('finds none when several lead', () => {
    expect(findSteadiestWeekday(getStatistics(createJournal(MONDAY_TO_FRIDAY)).weekdays)).toBeUndefined();
  });
});
