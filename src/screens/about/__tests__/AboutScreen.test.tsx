import { screen } from '@testing-library/react-native';
import { renderApp } from '../../../../test/renderApp';

jest.mock('expo-constants', () => ({ expoConfig: { version: '4.5.6' } }));

async function openAbout() {
  const app = await renderApp();
  await app.press('Settings', 'tab');
  await app.press('About Pinkas');
  return app;
}

describe('AboutScreen', () => {
  it('shows the version of the build', async () => {
    await openAbout();

    expect(screen.getByText('Version 4.5.6')).toBeOnTheScreen();
  });

  it('quotes the source of the name', async () => {
    await openAbout();

    expect(screen.getByText(/the ledger lies open/)).toBeOnTheScreen();
  });

  it('leads to the text of a license', async () => {
    const { press } = await openAbout();
    await press('Licenses');

    await press('Figtree, OFL-1.1');

    expect(screen.getByText(/^SIL OPEN FONT LICENSE Version 1.1/)).toBeOnTheScreen();
  });
});
