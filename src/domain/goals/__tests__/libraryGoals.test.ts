import { createContext, createEmptyJournal, withGoal } from '../../../../test/journalBuilders';
import { GOAL_PACKAGES, LIBRARY_GOALS } from '../../../content/goalLibrary';
import { addCategory, deleteCategory, updateCategory } from '../categories';
import { deleteGoal, updateGoal } from '../goals';
import { addLibraryGoals, calculatePointRate } from '../libraryGoals';
import { MAX_CATEGORY_COUNT, MAX_GOAL_COUNT } from '../../journal/limits';
import { localizeJournal } from '../../journal/localizeJournal';
import { listLiveRows } from '../../journal/rows';

const context = createContext('2027-01-11');
const getPackageGoals = (key: string) => GOAL_PACKAGES.find((goalPackage) => goalPackage.key === key).goals;
const PRAYER_GOALS = getPackageGoals('mindful-morning');
const KINDNESS_GOALS = getPackageGoals('everyday-kindness');

function addPrayerGoals(journal = createEmptyJournal()) {
  return addLibraryGoals(journal, PRAYER_GOALS, context);
}

function withCategory(journal, name: string) {
  return addCategory(journal, { name, icon: 'star', color: 'blue' }, context).journal;
}

function withGoalCount(goalCount: number) {
  const ids = Array.from({ length: goalCount }, (_, index) => `goal-${index}`);
  return ids.reduce((journal, id) => withGoal(journal, { id }), createEmptyJournal());
}

describe('addLibraryGoals', () => {
  it('copies the title in the interface language, the points and the weekdays', () => {
    const libraryGoal = PRAYER_GOALS.find((goal) => goal.weekdays);

    const { goals } = addLibraryGoals(createEmptyJournal({ language: 'fr' }), [libraryGoal], context);

    const { libraryKey, title, points, weekdays } = libraryGoal;
    expect(goals).toMatchObject([{ libraryKey, title: title.fr, points, weekdays, active: true }]);
  });

  it('fits the whole library in a new journal', () => {
    expect(addLibraryGoals(createEmptyJournal(), LIBRARY_GOALS, context).goals).toHaveLength(LIBRARY_GOALS.length);
  });

  it('changes nothing on a second call', () => {
    const journal = addPrayerGoals();

    expect(addPrayerGoals(journal)).toBe(journal);
  });

  it('adds only the missing goals of a package', () => {
    const journal = addLibraryGoals(createEmptyJournal(), PRAYER_GOALS.slice(0, 1), context);

    expect(addPrayerGoals(journal).goals).toHaveLength(PRAYER_GOALS.length);
  });

  it.each([
    ['renamed', { title: 'My own wording' }],
    ['inactive', { active: false }],
  ])('skips a goal that is %s', (_state, fields) => {
    const journal = addPrayerGoals();
    const [goal] = journal.goals;
    const editedJournal = updateGoal(journal, goal.id, { ...goal, ...fields }, context);

    expect(addPrayerGoals(editedJournal)).toBe(editedJournal);
  });

  it('restores a goal that was deleted today', () => {
    const journal = addPrayerGoals();

    const { goals } = addPrayerGoals(deleteGoal(journal, journal.goals[0].id, context));

    expect(goals).toEqual(journal.goals);
  });

  it('adds a goal that was deleted on an earlier day again', () => {
    const journal = addLibraryGoals(createEmptyJournal(), PRAYER_GOALS, createContext('2027-01-01'));

    const { goals } = addPrayerGoals(deleteGoal(journal, journal.goals[0].id, createContext('2027-01-10')));

    expect(listLiveRows(goals)).toHaveLength(PRAYER_GOALS.length);
  });

  it('changes nothing after a language change', () => {
    const journal = localizeJournal(addPrayerGoals(), 'he');

    expect(addPrayerGoals(journal)).toBe(journal);
  });

  it('creates a missing category once', () => {
    const { categories } = addLibraryGoals(createEmptyJournal(), KINDNESS_GOALS, context);

    expect(categories.map(({ name }) => name)).toEqual(['Prayer', 'Torah study', 'Speech', 'Kindness']);
  });

  it('uses a renamed built-in category', () => {
    const journal = createEmptyJournal();
    const [prayer] = journal.categories;

    const { goals } = addPrayerGoals(updateCategory(journal, prayer.id, { ...prayer, name: 'Davening' }));

    expect(goals[0].categoryId).toBe(prayer.id);
  });

  it.each(['kindness', 'חסד', 'Bondad', 'Добрые дела', 'Bonté'])('uses a category named %s without a key', (name) => {
    const journal = withCategory(createEmptyJournal(), name);

    const { goals } = addLibraryGoals(journal, KINDNESS_GOALS, context);

    expect(goals[0].categoryId).toBe(journal.categories.at(-1).id);
  });

  it('replaces a deleted category', () => {
    const journal = createEmptyJournal();

    const { goals, categories } = addPrayerGoals(deleteCategory(journal, journal.categories[0].id, context));

    expect(categories.at(-1)).toMatchObject({ id: goals[0].categoryId, name: 'Prayer', deletedAt: null });
  });

  it('fills the journal exactly to the goal limit', () => {
    expect(addPrayerGoals(withGoalCount(MAX_GOAL_COUNT - PRAYER_GOALS.length)).goals).toHaveLength(MAX_GOAL_COUNT);
  });

  it('rejects a package that exceeds the goal limit', () => {
    const journal = withGoalCount(MAX_GOAL_COUNT - 1);

    expect(() => addPrayerGoals(journal)).toThrow(expect.objectContaining({ code: 'goalLimit' }));
  });

  it('rejects a package whose category exceeds the category limit', () => {
    let journal = createEmptyJournal();
    while (journal.categories.length < MAX_CATEGORY_COUNT) {
      journal = withCategory(journal, `Category ${journal.categories.length}`);
    }

    expect(() => addLibraryGoals(journal, KINDNESS_GOALS, context)).toThrow(
      expect.objectContaining({ code: 'categoryLimit' }),
    );
  });
});

describe('calculatePointRate', () => {
  it('sums one day when every goal is daily', () => {
    expect(calculatePointRate([{ points: 5 }, { points: 10 }])).toEqual({ points: 15, period: 'day' });
  });

  it('sums one week when a goal has weekdays', () => {
    expect(calculatePointRate([{ points: 5 }, { points: 10, weekdays: [5, 6] }])).toEqual({
      points: 55,
      period: 'week',
    });
  });
});
