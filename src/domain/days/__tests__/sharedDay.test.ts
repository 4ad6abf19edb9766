import { createEmptyJournal, withGoal, withTicks } from '../../../../test/journalBuilders';
import { createDayTable } from '../../journal/dayTable';
import { MAX_GOAL_COUNT } from '../../journal/limits';
import { createSharedDay, MAX_SHARED_GOAL_COUNT } from '../sharedDay';

const DATE = '2027-01-11';

function withDoneGoal(journal, id: string, fields = {}) {
  return withTicks(withGoal(journal, { id, title: id, ...fields }), [DATE], id);
}

function listTitles({ sections }) {
  return sections.flatMap(({ goals }) => goals.map(({ title }) => title));
}

describe('createSharedDay', () => {
  it('holds only figures when titles are not included', () => {
    const journal = withGoal(withDoneGoal(createEmptyJournal(), 'done'), { id: 'undone' });

    expect(createSharedDay(journal, DATE, false)).toEqual({
      date: DATE,
      progress: { doneCount: 1, goalCount: 2 },
      points: 10,
      streak: 1,
      sections: [],
      omittedGoalCount: 0,
    });
  });

  it('lists no goal that was not done', () => {
    const journal = withGoal(withDoneGoal(createEmptyJournal(), 'done'), { id: 'undone' });

    expect(listTitles(createSharedDay(journal, DATE, true))).toEqual(['done']);
  });

  it('lists goals in the order of their categories', () => {
    const emptyJournal = createEmptyJournal();
    const journal = withDoneGoal(emptyJournal, 'second', { categoryId: emptyJournal.categories[1].id });

    expect(listTitles(createSharedDay(withDoneGoal(journal, 'first'), DATE, true))).toEqual(['first', 'second']);
  });

  it('counts the goals beyond MAX_SHARED_GOAL_COUNT', () => {
    const ids = Array.from({ length: MAX_GOAL_COUNT }, (_, index) => `goal-${index}`);
    const journal = ids.reduce((currentJournal, id) => withDoneGoal(currentJournal, id), createEmptyJournal());

    const day = createSharedDay(journal, DATE, true);

    expect(listTitles(day)).toHaveLength(MAX_SHARED_GOAL_COUNT);
    expect(day.omittedGoalCount).toBe(MAX_GOAL_COUNT - MAX_SHARED_GOAL_COUNT);
  });

  it('gives a past day the streak that it had', () => {
    const journal = withTicks(withGoal(createEmptyJournal()), ['2027-01-09', '2027-01-10', DATE]);

    expect(createSharedDay(journal, '2027-01-10', false).streak).toBe(2);
  });

  it('never holds the note of the day', () => {
    const dayNotes = createDayTable([[DATE, { text: 'A private note', updatedAt: `${DATE}T21:00:00Z` }]]);
    const journal = { ...withDoneGoal(createEmptyJournal(), 'done'), dayNotes };

    expect(JSON.stringify(createSharedDay(journal, DATE, true))).not.toContain('A private note');
  });
});
