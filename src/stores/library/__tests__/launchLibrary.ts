import { createFakeSefaria } from '../../../../dev/sefaria/createFakeSefaria';
import { FIXTURE_BOOKS } from '../../../../dev/sefaria/fixtures/fixtureBooks';
import { launchStores } from '../../../../test/createTestDevice';

export const { signal } = new AbortController();

export async function getSession(stores) {
  const { session } = stores.library.getState();
  await Promise.all([session.savedBooks.loaded, session.reading.loaded]);
  return session;
}

/** Launches the stores against a stand-in that serves `books`. `get` records its requests. */
export async function launchLibrary(books = FIXTURE_BOOKS) {
  const { device, stores } = await launchStores();
  const server = createFakeSefaria(books);
  const get = jest.spyOn(device.services.http, 'get').mockImplementation(server.get);

  /** Answers the first request whose URL contains `urlPart` with `respond(request)`. */
  function interceptOnce(urlPart, respond) {
    get.mockImplementation((request) => {
      if (!decodeURIComponent(request.url).includes(urlPart)) return server.get(request);
      get.mockImplementation(server.get);
      return respond(request, server);
    });
  }

  return {
    device,
    stores,
    get,
    interceptOnce,
    session: await getSession(stores),
    restart: async () => getSession(await device.launch()),
    listLibraryKeys: async () => (await device.services.storage.getAllKeys()).filter((key) => key.includes('library:')),
  };
}
