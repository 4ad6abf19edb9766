import { act, screen } from '@testing-library/react-native';
import { createResponse } from '../../../../dev/sefaria/createFakeSefaria';
import { PIRKEI_AVOT } from '../../../../dev/sefaria/fixtures/mishnahAndTalmud';
import { advanceTime, renderApp } from '../../../../test/renderApp';

const LOAD_ERROR = "Couldn't load — retry";
const SEARCH_LABEL = 'Search by title, Hebrew or English';

function savePirkeiAvot(stores) {
  return stores.library.getState().session.savedBooks.saveBook(PIRKEI_AVOT.title);
}

describe('LibraryScreen', () => {
  it('browses from a category to a book', async () => {
    const { press } = await renderApp();
    await press('Library', 'tab');

    for (const name of [/^Talmud,/, /^Bavli,/, /^Seder Zeraim,/, /^Berakhot,/]) await press(name);

    expect(screen.getByRole('button', { name: 'Berakhot 2a' })).toBeOnTheScreen();
  });

  it('finds a book by its Hebrew title', async () => {
    const { press, fill } = await renderApp();
    await press('Library', 'tab');

    await fill(SEARCH_LABEL, 'ברכות');

    expect(screen.getByRole('button', { name: /^Berakhot,/ })).toBeOnTheScreen();
  });

  it('says that a dictionary has no section list', async () => {
    const { press } = await renderApp();
    await press('Library', 'tab');

    for (const name of [/^Reference,/, /^Jastrow,/]) await press(name);

    expect(screen.getByText('This book has no section list')).toBeOnTheScreen();
  });

  it.each([
    ['an error body', async () => createResponse(200, '{"error":"Unknown"}')],
    ['HTML', async () => createResponse(200, '<html></html>')],
    ['a stalled body', ({ signal }) => new Promise((_, reject) => signal.addEventListener('abort', reject))],
  ])('shows the load error after %s, and keeps the saved books', async (_, respond) => {
    const { device, press } = await renderApp({ prepare: savePirkeiAvot });
    jest.spyOn(device.services.http, 'get').mockImplementation(respond);

    await press('Library', 'tab');
    await advanceTime(10_000);

    expect(screen.getByText(LOAD_ERROR)).toBeOnTheScreen();
    expect(screen.getByText('6 sections · 0.1 MB')).toBeOnTheScreen();
  });

  it('loads the catalog on retry', async () => {
    const { device, press } = await renderApp();
    device.controls.setState({ sefariaMode: 'error' });
    await press('Library', 'tab');
    device.controls.setState({ sefariaMode: 'fake' });

    await press('Try again');

    expect(screen.getByRole('button', { name: /^Tanakh,/ })).toBeOnTheScreen();
  });

  it('lists only saved books while offline', async () => {
    const { device, press } = await renderApp({ prepare: savePirkeiAvot });
    await press('Library', 'tab');

    await act(async () => device.controls.setState({ isOffline: true }));

    expect(screen.getByText('Offline – showing saved books')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Pirkei Avot, .*6 sections/ })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Tanakh|Psalms/ })).toBeNull();
  });

  it('opens a saved book with no request when connected without internet', async () => {
    const { device, press } = await renderApp({ prepare: savePirkeiAvot });
    device.controls.setState({ sefariaMode: 'hang' });
    await press('Library', 'tab');
    const get = jest.spyOn(device.services.http, 'get');

    await press(/^Pirkei Avot, .*6 sections/);
    await press('Pirkei Avot 1');

    expect(screen.getByText(/The world stands on three things/)).toBeOnTheScreen();
    expect(get).not.toHaveBeenCalled();
  });

  it('removes a saved book after confirmation', async () => {
    const { press } = await renderApp({ prepare: savePirkeiAvot });
    await press('Library', 'tab');

    await press('Remove Pirkei Avot');
    await press('Remove');

    expect(screen.queryByText('Saved for offline')).toBeNull();
  });
});
