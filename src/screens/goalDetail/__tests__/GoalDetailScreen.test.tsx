import { screen } from '@testing-library/react-native';
import { saveGoal } from '../../../../test/createTestDevice';
import { advanceTime, renderApp } from '../../../../test/renderApp';

async function openGoalDetail({ user, press }, title) {
  await user.longPress(screen.getByRole('checkbox', { name: title }));
  await advanceTime();
  await press('Goal statistics');
}

describe('GoalDetailScreen', () => {
  it('shows the rate over the scheduled days', async () => {
    await openGoalDetail(await renderApp({ scenario: 'sample' }), 'Say Modeh Ani on waking');

    expect(screen.getByText('Done on 60 of 62 scheduled days')).toBeOnTheScreen();
  });

  it('has nothing to count on the first day of a goal', async () => {
    const app = await renderApp({ scenario: 'sample', prepare: (stores) => saveGoal(stores, { title: 'New' }) });

    await openGoalDetail(app, 'New');

    expect(screen.getByText('Nothing to count yet')).toBeOnTheScreen();
  });

  it('says that a paused goal is not counted', async () => {
    const app = await renderApp({ scenario: 'sample' });
    await app.user.longPress(screen.getByRole('checkbox', { name: 'Say Modeh Ani on waking' }));
    await advanceTime();
    await app.press('Active', 'switch');
    await app.press('Save goal');

    await openGoalDetail(app, 'Say Modeh Ani on waking');

    expect(screen.getByText('This goal is paused. Paused days are not counted.')).toBeOnTheScreen();
  });
});
