import { once } from 'node:events';
import { createServer } from 'node:http';

import { expect, onTestFinished, test, vi } from 'vitest';

import { createHttpBackend, isSecureApiUrl } from './httpBackend';

const SYNC_REQUEST = { since: null, setlists: [], songs: [] };

async function startServer(handleRequest) {
  const server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  return { server, backend: createHttpBackend(`http://127.0.0.1:${server.address().port}`) };
}

test.each([
  ['https://api.example.com', true],
  ['https://example.com/steady-set/', true],
  ['http://127.0.0.1:4310', true],
  ['http://localhost:4310', true],
  ['http://[::1]:4310', true],
  ['http://api.example.com', false],
  ['http://192.0.2.1:4310', false],
  ['http://localhost.example.com', false],
  ['http://localhost@example.com', false],
  ['api.example.com', false],
])('isSecureApiUrl(%j) is %s', (url, expected) => {
  expect(isSecureApiUrl(url)).toBe(expected);
});

test('a dropped connection is noConnection', async () => {
  const { backend } = await startServer((request) => request.socket.destroy());

  await expect(backend.sync('token', SYNC_REQUEST)).rejects.toMatchObject({ code: 'noConnection' });
});

test('a reply that is incomplete after 15 seconds is noConnection', async () => {
  const { server, backend } = await startServer((_request, response) => response.write('{'));
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  onTestFinished(() => vi.useRealTimers());

  const reply = backend.sync('token', SYNC_REQUEST);
  await once(server, 'request');
  vi.advanceTimersByTime(15_000);

  await expect(reply).rejects.toMatchObject({ code: 'noConnection' });
});

test.each([
  [413, 'requestTooLarge'],
  [429, 'rateLimited'],
  [502, 'unavailable'],
  [500, 'serverError'],
])("a proxy's %d page is %s", async (status, code) => {
  const { backend } = await startServer((_request, response) =>
    response.writeHead(status).end('<html>'),
  );

  await expect(backend.sync('token', SYNC_REQUEST)).rejects.toMatchObject({ code });
});

test('a web page with status 200 does not count as a deletion', async () => {
  const { backend } = await startServer((_request, response) => response.end('<html>'));

  await expect(backend.deleteAccount('token')).rejects.toMatchObject({ code: 'serverError' });
});
