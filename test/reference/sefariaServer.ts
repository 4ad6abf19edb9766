import { readFileSync } from 'node:fs';
import { createServer, get } from 'node:http';
import path from 'node:path';
import { text } from 'node:stream/consumers';
import { createResponse } from '../../dev/sefaria/createFakeSefaria';
import { SEFARIA_ORIGIN } from '../../src/services/sefaria/requestJson';
import { REFERENCE_DIRECTORY } from './referenceDirectory';

export function readSefariaFile(file: string) {
  return readFileSync(path.join(REFERENCE_DIRECTORY, 'sefaria', file), 'utf8');
}

export const manifest = JSON.parse(readSefariaFile('manifest.json'));

function normalizePath(requestPath: string) {
  return decodeURIComponent(requestPath).replace(/[ _.:]/g, ' ');
}

const responsesByPath = new Map(
  Object.entries(manifest.responses).map(([key, response]) => [normalizePath(key), response]),
);

/** Answers `multiple=N` by following `next`, as Sefaria does. */
function answerMultiple(firstPath: string, count: number) {
  const sections = [];
  let response = responsesByPath.get(normalizePath(firstPath));
  while (response && sections.length < count) {
    sections.push(JSON.parse(readSefariaFile(response.file)));
    response = responsesByPath.get(normalizePath(`/api/texts/${sections.at(-1).next}?context=0`));
  }
  return { status: 200, body: JSON.stringify(sections) };
}

export function answerRequest(requestPath: string) {
  const response = responsesByPath.get(normalizePath(requestPath));
  if (response) return { status: response.status, body: readSefariaFile(response.file) };
  const [, firstPath, count] = /^(.*)&multiple=(\d+)$/.exec(requestPath) ?? [];
  return firstPath ? answerMultiple(firstPath, Number(count)) : { status: 404, body: 'Not in the reference data' };
}

/** Serves the reference data on loopback. `http` sends Sefaria's URLs there, and nowhere else. */
export async function startSefariaServer() {
  const server = createServer((request, response) => {
    const { status, body } = answerRequest(request.url);
    response.writeHead(status).end(body);
  });
  await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));
  const http = {
    async get({ url, headers, signal }) {
      const options = {
        host: '127.0.0.1',
        port: server.address().port,
        path: url.slice(SEFARIA_ORIGIN.length),
        agent: false,
        headers,
        signal,
      };
      const response = await new Promise((resolve, reject) => get(options, resolve).on('error', reject));
      return createResponse(response.statusCode, await text(response));
    },
  };
  return { http, stop: () => new Promise((resolve) => server.close(resolve)) };
}
