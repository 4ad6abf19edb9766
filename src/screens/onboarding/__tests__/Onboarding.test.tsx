import { screen } from '@testing-library/react-native';
import { itOnAndroid, pressAndroidBack } from '../../../../test/pressAndroidBack';
import { renderApp } from '../../../../test/renderApp';

async function renderFirstGoalStep() {
  const app = await renderApp({ scenario: 'first-run' });
  await app.press('Begin');
  await app.press('I understand');
  return app;
}

describe('Onboarding', () => {
  it('starts in the language of the device', async () => {
    await renderApp({ scenario: 'first-run', languageTags: ['es-MX'] });

    expect(screen.getByRole('radio', { name: 'Español' })).toBeChecked();
  });

  it('applies a chosen language at once', async () => {
    const { press } = await renderApp({ scenario: 'first-run' });

    await press('Русский', 'radio');

    expect(screen.getByRole('button', { name: 'Начать' })).toBeOnTheScreen();
  });

  it('offers no way past the disclaimer but to acknowledge it', async () => {
    const { press } = await renderApp({ scenario: 'first-run' });

    await press('Begin');

    expect(screen.getByText(/does not give halachic, rabbinic, medical or therapeutic advice/)).toBeOnTheScreen();
    expect(screen.getAllByRole('button').map(({ props }) => props.accessibilityLabel)).toEqual([
      'Back',
      'I understand',
    ]);
  });

  it('does not return after it was completed', async () => {
    const { press, restart } = await renderFirstGoalStep();
    await press('Skip for now');

    await restart();

    expect(screen.getByText('No goals yet')).toBeOnTheScreen();
  });

  it('creates the first goal', async () => {
    const { press, fill } = await renderFirstGoalStep();
    await fill('Your own goal', 'Call home');

    await press('Continue');
    await press('Continue');

    expect(screen.getByRole('checkbox', { name: 'Call home' })).toBeOnTheScreen();
  });

  it('shows an error for a title that is too long', async () => {
    const { press, fill } = await renderFirstGoalStep();
    await fill('Your own goal', 'a'.repeat(81));

    await press('Continue');

    expect(screen.getByText('Use at most 80 characters')).toBeOnTheScreen();
  });

  it('keeps the typed title after a step back', async () => {
    const { press, fill } = await renderFirstGoalStep();
    await fill('Your own goal', 'Call home');

    await press('Back');
    await press('I understand');

    expect(screen.getByLabelText('Your own goal')).toHaveDisplayValue('Call home');
  });

  itOnAndroid('returns to the previous step on Android Back', async () => {
    await renderFirstGoalStep();

    await pressAndroidBack();

    expect(screen.getByText('Before you begin')).toBeOnTheScreen();
  });
});
