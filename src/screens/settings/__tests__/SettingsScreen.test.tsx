import { screen } from '@testing-library/react-native';
import { renderApp } from '../../../../test/renderApp';
import { darkTheme } from '../../../theme/colors';

async function renderSettings() {
  const app = await renderApp();
  await app.press('Settings', 'tab');
  return app;
}

async function renderInHebrew() {
  const app = await renderSettings();
  await app.press('Language, English');
  await app.press('עברית', 'radio');
  return app;
}

describe('SettingsScreen', () => {
  it('turns right-to-left in Hebrew without leaving the screen', async () => {
    await renderInHebrew();

    expect(screen.getByTestId('locale-root')).toHaveStyle({ direction: 'rtl' });
    expect(screen.getByRole('heading', { name: 'הגדרות' })).toBeOnTheScreen();
  });

  it('turns left-to-right again in another language', async () => {
    const { press } = await renderInHebrew();

    await press('שפה, עברית');
    await press('Français', 'radio');

    expect(screen.getByTestId('locale-root')).toHaveStyle({ direction: 'ltr' });
  });

  it('keeps the language across a restart', async () => {
    const { restart } = await renderInHebrew();

    await restart();

    expect(screen.getByText(/^ג׳ בשבט תשפ״ז/)).toBeOnTheScreen();
  });

  it('applies the dark appearance', async () => {
    const { press } = await renderSettings();

    await press('Appearance, Same as phone');
    await press('Dark', 'radio');

    expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({ color: darkTheme.colors.textPrimary });
  });

  it('changes the festival calendar', async () => {
    const { press } = await renderSettings();

    await press('Festival calendar, Diaspora');
    await press('Israel', 'radio');

    expect(screen.getByRole('button', { name: 'Festival calendar, Israel' })).toBeOnTheScreen();
  });

  it('shows the disclaimer', async () => {
    const { press } = await renderSettings();

    await press('Show disclaimer');

    expect(screen.getByText('Not a source of advice')).toBeOnTheScreen();
  });

  it('leads to goals and categories', async () => {
    const { press } = await renderSettings();

    await press('Goals and categories');

    expect(screen.getByRole('button', { name: 'New category' })).toBeOnTheScreen();
  });
});
