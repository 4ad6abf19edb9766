import { act, screen, within } from '@testing-library/react-native';
import { saveGoal } from '../../../../test/createTestDevice';
import { advanceTime, renderApp } from '../../../../test/renderApp';

const UNDONE_GOAL = 'Say the bedtime Shema';

function getStripDays() {
  return within(screen.getByLabelText('Days you can correct')).getAllByRole('radio');
}

describe('TodayScreen', () => {
  it('offers to add a goal or browse the library when there are no goals', async () => {
    await renderApp();

    expect(screen.getByText('No goals yet')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Add goal' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Browse library' })).toBeOnTheScreen();
  });

  it('says so when every goal is inactive', async () => {
    const { press } = await renderApp({ prepare: (stores) => saveGoal(stores, { active: false }) });

    await press('Continue');

    expect(screen.getByText('All your goals are paused')).toBeOnTheScreen();
  });

  it('adds the points of a ticked goal to the day', async () => {
    const { press } = await renderApp({ scenario: 'sample' });

    await press(UNDONE_GOAL, 'checkbox');

    expect(screen.getByLabelText('45 today')).toBeOnTheScreen();
  });

  it('keeps a tick across a restart', async () => {
    const { press, restart } = await renderApp({ scenario: 'sample' });
    await press(UNDONE_GOAL, 'checkbox');

    await restart();

    expect(screen.getByRole('checkbox', { name: UNDONE_GOAL })).toBeChecked();
  });

  it('shows today and the three previous days in the strip', async () => {
    await renderApp({ scenario: 'sample' });

    expect(getStripDays().map((day) => day.props.accessibilityLabel)).toEqual([
      'Fri, 29 Tevet',
      'Shabbat, 1 Shevat',
      'Sun, 2 Shevat',
      'Today, 3 Shevat',
    ]);
  });

  it('moves to the new day at midnight', async () => {
    const { device } = await renderApp({ scenario: 'sample', now: '2027-01-11T23:59:00' });

    await act(() => device.setTime('2027-01-12T00:01:00'));

    expect(screen.getByText(/^4 Shevat 5787/)).toBeOnTheScreen();
    expect(screen.queryAllByRole('checkbox', { checked: true })).toHaveLength(0);
  });

  it('opens the editor on a long press', async () => {
    const { user } = await renderApp({ scenario: 'sample' });

    await user.longPress(screen.getByRole('checkbox', { name: UNDONE_GOAL }));

    expect(screen.getByLabelText('Title')).toHaveDisplayValue(UNDONE_GOAL);
  });

  it('saves a change that failed to save when the user retries', async () => {
    const { device, press, restart } = await renderApp({ scenario: 'sample' });
    device.controls.setState({ failsStorageWrites: true });
    await press(UNDONE_GOAL, 'checkbox');
    device.controls.setState({ failsStorageWrites: false });

    await press('Try again');
    await restart();

    expect(screen.getByRole('checkbox', { name: UNDONE_GOAL })).toBeChecked();
  });
});

describe('PastDayScreen', () => {
  it('says that a past day is being corrected', async () => {
    const { press } = await renderApp({ scenario: 'sample' });

    await press('Fri, 29 Tevet', 'radio');

    expect(screen.getByRole('heading', { name: 'Friday, 29 Tevet' })).toBeOnTheScreen();
    expect(screen.getByText('You are correcting a past day')).toBeOnTheScreen();
  });

  it('becomes read-only when midnight moves the day out of the edit window', async () => {
    const { device, press } = await renderApp({ scenario: 'sample' });
    await press('Fri, 29 Tevet', 'radio');

    await act(() => device.setTime('2027-01-12T00:01:00'));
    await advanceTime();

    expect(screen.getByText('Only the last 3 days can be corrected')).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: UNDONE_GOAL })).toBeDisabled();
  });

  it('starts the goals from a day before they existed', async () => {
    const { press } = await renderApp({
      scenario: 'sample',
      prepare: (stores) => saveGoal(stores, { title: 'Call home' }),
    });
    await press('Fri, 29 Tevet', 'radio');

    await press('Start from this day');

    expect(screen.getByRole('checkbox', { name: 'Call home' })).toBeEnabled();
  });
});
