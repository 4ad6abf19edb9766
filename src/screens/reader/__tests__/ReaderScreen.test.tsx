import { screen } from '@testing-library/react-native';
import { renderApp } from '../../../../test/renderApp';

async function openSection(bookName, sectionName) {
  const app = await renderApp();
  await app.press('Library', 'tab');
  await app.press(new RegExp(`^${bookName},`));
  await app.press(sectionName);
  return app;
}

describe('ReaderScreen', () => {
  it('shows both languages with their versions and licenses', async () => {
    await openSection('Psalms', 'Psalms 121');

    expect(screen.getByText('עֶזְרִי מֵעִם ה׳ עֹשֵׂה שָׁמַיִם וָאָרֶץ׃')).toBeOnTheScreen();
    expect(screen.getByText('My help is from the LORD, maker of heaven and earth.')).toBeOnTheScreen();
    expect(screen.getByText('English: Pinkas sample translation · CC0')).toBeOnTheScreen();
  });

  it('opens the footnotes of a verse on tap', async () => {
    const { press } = await openSection('Psalms', 'Psalms 90');
    expect(screen.queryByText(/humbled heart/)).toBeNull();

    await press(/You bring people back to dust/);

    expect(screen.getByText('[a] The Hebrew dakka can also mean a humbled heart.')).toBeOnTheScreen();
  });

  it('hides the English in the Hebrew layout', async () => {
    const { press } = await openSection('Psalms', 'Psalms 121');

    await press('Reading options');
    await press('Hebrew', 'radio');
    await press('Close');

    expect(screen.queryByText(/My help is from/)).toBeNull();
  });

  it('says when a section has no translation', async () => {
    await openSection('Tomer Devorah', 'Tomer Devorah 1');

    expect(screen.getByText('This section has no English translation yet.')).toBeOnTheScreen();
  });

  it('moves from an introduction to the first chapter', async () => {
    const { press } = await openSection('Mesillat Yesharim', 'Introduction, הקדמה');

    await press('Next');

    expect(screen.getByRole('heading', { name: 'Mesillat Yesharim 1' })).toBeOnTheScreen();
  });

  it('opens the book page from the end of a section', async () => {
    const { press } = await openSection('Psalms', 'Psalms 134');

    await press('Contents');

    expect(screen.getByRole('button', { name: 'Save for offline' })).toBeOnTheScreen();
  });

  it('offers the last section after a restart', async () => {
    const { press, restart } = await openSection('Psalms', 'Psalms 121');

    await restart();
    await press('Library', 'tab');

    expect(screen.getByRole('button', { name: /^Continue reading, Psalms 121/ })).toBeOnTheScreen();
  });
});
