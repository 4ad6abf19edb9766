import type { Http, HttpResponse } from '../../src/services/http';
import type { FakeBook } from './fakeBook';
import { createCatalogBody, createIndexBody, createTextBodies } from './fakeResponses';

export function createResponse(status: number, body: string, headers: Record<string, string> = {}): HttpResponse {
  return { status, body, getHeader: (name) => headers[name] ?? null };
}

function createBody(books: readonly FakeBook[], { pathname, searchParams }: URL): object | undefined {
  if (pathname === '/api/index') return createCatalogBody(books);
  const name = decodeURIComponent(pathname.slice(pathname.lastIndexOf('/') + 1));
  if (pathname.startsWith('/api/v2/index/')) {
    const book = books.find(({ title }) => title.en === name);
    return book && createIndexBody(book);
  }
  const count = Number(searchParams.get('multiple') ?? 1);
  const bodies = books.flatMap((book) => (name.startsWith(book.title.en) ? createTextBodies(book, name, count) : []));
  return count > 1 && bodies.length > 0 ? bodies : bodies[0];
}

/** Serves `books` on Sefaria's three endpoints. Like Sefaria, it answers an unknown name with 200 and an `error`. */
export function createFakeSefaria(books: readonly FakeBook[]): Http {
  return {
    get: async ({ url }) =>
      createResponse(200, JSON.stringify(createBody(books, new URL(url)) ?? { error: `No fixture for ${url}` })),
  };
}
