import { fireEvent, screen } from '@testing-library/react-native';
import { createSampleHistory } from '../../../../dev/scenarios/histories';
import { renderApp } from '../../../../test/renderApp';

const getChart = () => screen.getByRole('adjustable');

async function openProgress(options = {}, tabName = 'Progress') {
  const app = await renderApp({ scenario: 'sample', ...options });
  await app.press(tabName, 'tab');
  return app;
}

async function touchLeftEdge() {
  await fireEvent(getChart(), 'layout', { nativeEvent: { layout: { width: 300 } } });
  await fireEvent(getChart(), 'responderGrant', { nativeEvent: { locationX: 15 } });
}

describe('ProgressScreen', () => {
  it('groups the thousands of the comparison with the previous 30 days', async () => {
    const isDone = (_goalIndex, daysAgo) => daysAgo <= 30 || null;
    const { press } = await renderApp({ scenario: { ...createSampleHistory(), isDone } });

    await press('Progress', 'tab');

    expect(screen.getByText('points, 2,465 more than the 30 days before')).toBeOnTheScreen();
  });

  it('shows a new user an empty state in place of the chart', async () => {
    await openProgress({ scenario: 'no-goals' });
    expect(screen.getByText('Your path starts here')).toBeOnTheScreen();
    expect(screen.queryByRole('adjustable')).toBeNull();
  });

  it('shows the current and the best streak', async () => {
    await openProgress();
    expect(screen.getByLabelText('Current streak: 24')).toBeOnTheScreen();
    expect(screen.getByLabelText('Best streak: 31')).toBeOnTheScreen();
  });

  it('selects the touched day', async () => {
    await openProgress();
    await touchLeftEdge();
    expect(getChart()).toHaveAccessibilityValue({ text: /^Monday, 4 Tevet: \d+ points$/ });
  });

  it('mirrors the touched day in Hebrew', async () => {
    await openProgress({ language: 'he' }, 'התקדמות');
    await touchLeftEdge();
    expect(getChart()).toHaveAccessibilityValue({ text: /ב׳ בשבט/ });
  });

  it('steps through the days with a screen reader', async () => {
    await openProgress();
    await fireEvent(getChart(), 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });
    expect(getChart()).toHaveAccessibilityValue({ text: /^Sunday, 2 Shevat/ });
  });

  it('shows the condition and progress of a locked achievement', async () => {
    const { press } = await openProgress();
    await press(/^100 days/);
    expect(screen.getByText('Complete at least one goal a day, 100 days in a row.')).toBeOnTheScreen();
    expect(screen.getByText('24 of 100 so far')).toBeOnTheScreen();
  });

  it('shows the Hebrew date of an unlocked achievement', async () => {
    const { press } = await openProgress();
    await press(/^First goal/);
    expect(screen.getByText('Unlocked on 1 Kislev 5787')).toBeOnTheScreen();
  });

  it('includes a tick that was made while another tab was open', async () => {
    const { press } = await openProgress();
    await press('Today', 'tab');
    await press(/lashon hara/, 'checkbox');
    await press('Progress', 'tab');
    expect(getChart()).toHaveAccessibilityValue({ text: 'Monday, 3 Shevat: 55 points' });
  });
});
