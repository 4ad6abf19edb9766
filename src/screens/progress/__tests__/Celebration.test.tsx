import { screen } from '@testing-library/react-native';
import { saveGoal, TODAY } from '../../../../test/createTestDevice';
import { renderApp } from '../../../../test/renderApp';
import { markCelebrated, listUncelebrated } from '../../../domain/progress/achievements';

const queryCelebration = () => screen.queryByText(/^Achievements? unlocked$/);

/** Saves a goal that was done on the two days before today. */
function prepareTwoDayStreak(stores) {
  const goal = saveGoal(stores);
  stores.goals.backdateGoals('2027-01-09');
  for (const date of ['2027-01-09', '2027-01-10']) stores.goals.toggleGoal(date, goal.id);
  return goal;
}

async function renderTwoDayStreak() {
  return renderApp({
    prepare: (stores) => {
      prepareTwoDayStreak(stores);
      stores.journal.update((journal) => markCelebrated(journal, listUncelebrated(journal.achievements)));
    },
  });
}

describe('Celebration', () => {
  it('shows at launch when the app was closed before it played', async () => {
    await renderApp({ prepare: (stores) => saveGoal(stores) });
    expect(screen.getByText('The first step')).toBeOnTheScreen();
  });

  it('closes with Continue', async () => {
    const { press } = await renderApp({ prepare: (stores) => saveGoal(stores) });
    await press('Continue');
    expect(queryCelebration()).toBeNull();
  });

  it('does not repeat when the app was closed during it', async () => {
    const { restart } = await renderApp({ prepare: (stores) => saveGoal(stores) });
    await restart();
    expect(queryCelebration()).toBeNull();
  });

  it('shows when a tick unlocks an achievement', async () => {
    const { press } = await renderTwoDayStreak();
    await press(/Learn one mishnah/, 'checkbox');
    expect(screen.getByText('Taking root')).toBeOnTheScreen();
  });

  it('plays once when the third day is unticked and ticked again', async () => {
    const { press } = await renderTwoDayStreak();
    await press(/Learn one mishnah/, 'checkbox');
    await press('Continue');
    await press(/Learn one mishnah/, 'checkbox');
    await press(/Learn one mishnah/, 'checkbox');
    expect(queryCelebration()).toBeNull();
  });

  it('is shared by several achievements', async () => {
    const { press } = await renderApp({
      prepare: (stores) => stores.goals.toggleGoal(TODAY, prepareTwoDayStreak(stores).id),
    });
    expect(screen.getByText('Taking root')).toBeOnTheScreen();
    expect(screen.getByText('The first step')).toBeOnTheScreen();
    await press('Continue');
    expect(queryCelebration()).toBeNull();
  });

  it('is shared by all the achievements of a restored journal that has recorded none', async () => {
    const { press } = await renderApp({
      scenario: 'sample',
      prepare: ({ journal }) => journal.replace({ ...journal.getState().journal, achievements: [] }),
    });
    expect(screen.getByText('Achievements unlocked')).toBeOnTheScreen();
    await press('Continue');
    expect(queryCelebration()).toBeNull();
  });

  it('waits for onboarding', async () => {
    await renderApp({ scenario: 'first-run', prepare: (stores) => saveGoal(stores) });
    expect(queryCelebration()).toBeNull();
  });
});
