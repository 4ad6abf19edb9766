import { createContext, createEmptyJournal, withGoal, withTicks } from '../../../../test/journalBuilders';
import { addDays } from '../../calendar/dates';
import { deleteGoal } from '../../goals/goals';
import { getPointsTrend, listCategoryPoints } from '../recentPoints';

const TODAY = '2027-01-11';

function createJournal(daysAgo: number[]) {
  const dates = daysAgo.map((dayCount) => addDays(TODAY, -dayCount));
  return withTicks(withGoal(createEmptyJournal()), dates);
}

describe('getPointsTrend', () => {
  it('lists 30 days that end today', () => {
    const { days } = getPointsTrend(createJournal([0]), TODAY);
    expect([days.length, days[0], days.at(-1)]).toEqual([
      30,
      { date: '2026-12-13', points: 0 },
      { date: TODAY, points: 10 },
    ]);
  });

  it('sums the recent and the previous 30 days without overlap', () => {
    const trend = getPointsTrend(createJournal([0, 1, 29, 30, 59, 60]), TODAY);
    expect(trend).toMatchObject({ points: 30, previousPoints: 20 });
  });
});

describe('listCategoryPoints', () => {
  it('orders the categories that have goals by their recent points', () => {
    const baseJournal = createJournal([0, 30, 31, 32]);
    const journal = withGoal(baseJournal, { id: 'study', categoryId: baseJournal.categories[1].id, points: 25 });
    const rows = listCategoryPoints(withTicks(journal, [TODAY], 'study'), TODAY);
    expect(rows.map(({ category, points }) => [category.name, points])).toEqual([
      ['Torah study', 25],
      ['Prayer', 10],
    ]);
  });

  it('lists a goal that has no points', () => {
    expect(listCategoryPoints(createJournal([]), TODAY)[0].goals).toMatchObject([{ goal: { id: 'goal' }, points: 0 }]);
  });

  it('keeps the recent points of a deleted goal', () => {
    const journal = deleteGoal(createJournal([1]), 'goal', createContext(TODAY));
    expect(listCategoryPoints(journal, TODAY)[0].points).toBe(10);
  });

  it('omits a deleted goal without recent points', () => {
    expect(listCategoryPoints(deleteGoal(createJournal([30]), 'goal', createContext(TODAY)), TODAY)).toEqual([]);
  });
});
