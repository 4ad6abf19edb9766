import { launchStores, saveGoal, TODAY } from '../../../test/createTestDevice';
import { getDayEntries } from '../../domain/days/entries';
import { MAX_GOAL_COUNT } from '../../domain/journal/limits';
import { getTotalPoints } from '../../domain/progress/points';

function saveGoals(stores, goalCount) {
  return Array.from({ length: goalCount }, () => saveGoal(stores));
}

describe('toggleGoal', () => {
  it('awards the points that the goal has at the time of the tick', async () => {
    const { stores, getJournal } = await launchStores();
    const goal = saveGoal(stores, { points: 15 });
    const toggleGoal = () => stores.goals.toggleGoal(TODAY, goal.id);
    const editPoints = () => stores.goals.saveGoal({ ...goal, category: { id: goal.categoryId }, points: 40 }, goal.id);

    const totals = [toggleGoal, editPoints, toggleGoal, toggleGoal].map((runAction) => {
      runAction();
      return getTotalPoints(getJournal());
    });

    expect(totals).toEqual([15, 15, 0, 40]);
  });

  it('stores 20 rapid ticks without an explicit save', async () => {
    const { device, stores } = await launchStores();

    for (const goal of saveGoals(stores, 20)) stores.goals.toggleGoal(TODAY, goal.id);
    await new Promise(setImmediate);

    const { journal } = (await device.launch()).journal.getState();
    expect(getDayEntries(journal, TODAY).filter((entry) => entry.done)).toHaveLength(20);
  });

  it('rejects a deleted goal', async () => {
    const { stores } = await launchStores();
    const goal = saveGoal(stores);
    stores.goals.deleteGoal(goal.id);

    expect(() => stores.goals.toggleGoal(TODAY, goal.id)).toThrow(expect.objectContaining({ code: 'notFound' }));
  });
});

describe('saveGoal', () => {
  it('trims the title', async () => {
    const { stores } = await launchStores();

    expect(saveGoal(stores, { title: '  Call home ' }).title).toBe('Call home');
  });

  it('stores all seven weekdays as an empty list', async () => {
    const { stores } = await launchStores();

    expect(saveGoal(stores, { weekdays: [6, 5, 4, 3, 2, 1, 0] }).weekdays).toEqual([]);
  });

  it('reuses the category that has the name of the new one', async () => {
    const { stores, getJournal } = await launchStores();

    const goal = saveGoal(stores, { category: { newName: ' speech ' } });

    expect(goal.categoryId).toBe(getJournal().categories[2].id);
  });

  it.each([{ points: 0 }, { points: 101 }, { points: 1.5 }, { title: ' ' }, { title: 'a'.repeat(81) }])(
    'rejects %j without creating its new category',
    async (fields) => {
      const { stores, getJournal } = await launchStores();
      const journalBefore = getJournal();

      expect(() => saveGoal(stores, { ...fields, category: { newName: 'Home' } })).toThrow(
        expect.objectContaining({ code: 'invalidValue' }),
      );
      expect(getJournal()).toBe(journalBefore);
    },
  );

  it('rejects a goal beyond the limit', async () => {
    const { stores } = await launchStores();
    saveGoals(stores, MAX_GOAL_COUNT);

    expect(() => saveGoal(stores)).toThrow(expect.objectContaining({ code: 'goalLimit' }));
  });

  it('does not count a deleted goal toward the limit', async () => {
    const { stores } = await launchStores();
    stores.goals.deleteGoal(saveGoals(stores, MAX_GOAL_COUNT)[0].id);

    expect(saveGoal(stores, { title: 'Last goal' }).title).toBe('Last goal');
  });
});
