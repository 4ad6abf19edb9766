import { screen } from '@testing-library/react-native';
import { saveGoal } from '../../../../test/createTestDevice';
import { advanceTime, renderApp } from '../../../../test/renderApp';
import { ACHIEVEMENTS } from '../../../content/achievements';
import { markCelebrated } from '../../../domain/progress/achievements';

export const EXISTING_TITLE = 'Learn one mishnah';

/** Renders Today with one goal of 10 points, after `prepare(stores, goal)`. */
async function renderWithGoal(prepare) {
  const app = await renderApp({
    prepare: (stores) => {
      const goal = saveGoal(stores, { title: EXISTING_TITLE });
      prepare?.(stores, goal);
      stores.journal.update((journal) => markCelebrated(journal, ACHIEVEMENTS));
    },
  });
  const readStoredJournal = async () => (await app.device.launch()).journal.getState().journal;
  return { ...app, readStoredJournal };
}

export async function renderNewGoalEditor(prepare = undefined) {
  const app = await renderWithGoal(prepare);
  await app.press('Add goal');
  return app;
}

export async function renderExistingGoalEditor(prepare = undefined) {
  const app = await renderWithGoal(prepare);
  await app.user.longPress(screen.getByRole('checkbox', { name: EXISTING_TITLE }));
  await advanceTime();
  return app;
}
