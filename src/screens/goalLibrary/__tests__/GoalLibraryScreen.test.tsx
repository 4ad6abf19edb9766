import { screen, within } from '@testing-library/react-native';
import { withGoal } from '../../../../test/journalBuilders';
import { advanceTime, renderApp } from '../../../../test/renderApp';
import { MAX_GOAL_COUNT } from '../../../domain/journal/limits';
import { listLiveRows } from '../../../domain/journal/rows';

const PACKAGE_TITLE = 'A mindful morning';

async function openLibrary(options = {}) {
  const app = await renderApp(options);
  await app.press('Browse library');

  async function pressIn(groupName: string, buttonName: string) {
    await app.user.press(within(screen.getByLabelText(groupName)).getByRole('button', { name: buttonName }));
    await advanceTime();
  }

  return { ...app, pressIn };
}

function countAddedLabels(groupName: string) {
  return within(screen.getByLabelText(groupName)).queryAllByText('Added').length;
}

function withGoalCount(journal, goalCount: number) {
  const ids = Array.from({ length: goalCount - listLiveRows(journal.goals).length }, (_, index) => `goal-${index}`);
  return ids.reduce((currentJournal, id) => withGoal(currentJournal, { id, active: false }), journal);
}

describe('GoalLibraryScreen', () => {
  it('marks the goals that the journal has as added', async () => {
    await openLibrary({ scenario: 'sample' });

    expect(countAddedLabels('Say Modeh Ani on waking')).toBe(1);
    expect(countAddedLabels('Say the morning blessings')).toBe(0);
  });

  it('adds one goal', async () => {
    const { pressIn } = await openLibrary({ scenario: 'sample' });

    await pressIn('Say the morning blessings', 'Add');

    expect(countAddedLabels('Say the morning blessings')).toBe(1);
  });

  it('says that nothing is missing when "Add all" is pressed again', async () => {
    const { pressIn } = await openLibrary({ scenario: 'sample' });
    await pressIn(PACKAGE_TITLE, 'Add all');

    await pressIn(PACKAGE_TITLE, 'Add all');

    expect(screen.getByText('You already have all of these goals')).toBeOnTheScreen();
  });

  it('adds no goal of a package that exceeds the goal limit', async () => {
    const { pressIn } = await openLibrary({
      scenario: 'sample',
      prepare: (stores) => stores.journal.update((journal) => withGoalCount(journal, MAX_GOAL_COUNT - 1)),
    });
    const initialAddedCount = countAddedLabels(PACKAGE_TITLE);

    await pressIn(PACKAGE_TITLE, 'Add all');

    expect(screen.getByText(/holds up to 300 goals/)).toBeOnTheScreen();
    expect(countAddedLabels(PACKAGE_TITLE)).toBe(initialAddedCount);
  });

  it('shows the days of a goal that is not daily', async () => {
    await openLibrary();

    expect(screen.getByLabelText('Give a coin before prayer')).toHaveTextContent(/Sun–Fri/);
  });

  it('shows only the packages of the chosen topic', async () => {
    const { press } = await openLibrary();

    await press('More');
    await press('Shabbat', 'radio');

    expect(screen.getByText('Welcoming Shabbat')).toBeOnTheScreen();
    expect(screen.queryByText(PACKAGE_TITLE)).not.toBeOnTheScreen();
  });
});
