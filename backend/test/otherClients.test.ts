// Requests that the app never sends, but that another client of the API may.
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';

import { createSetlist, createSong, createSongs, signIn } from './support/requests';
import { startTestServer } from './support/testServer';

let server;
let session;
beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  await server.reset();
  session = await signIn(server);
});
afterAll(() => server?.close());

async function postSync(body) {
  const headers = { 'content-type': 'application/json', authorization: `Bearer ${session.token}` };
  const options = { method: 'POST', headers, body: JSON.stringify(body) };
  return (await fetch(`${server.url}/sync`, options)).json();
}

test.each([
  {},
  { setlists: null, songs: null },
  { since: '' },
  { since: 0 },
  { since: '1970-01-01T00:00:00Z' },
])('the body %j asks for everything', async (body) => {
  await postSync({ songs: [createSong()] });

  expect((await postSync(body)).songs).toMatchObject([createSong()]);
});

test("a since from the client's clock returns the changes after that time", async () => {
  await postSync({ songs: [createSong()] });
  server.clock.advance(1000);
  const since = new Date(server.clock.now());
  server.clock.advance(1000);
  await postSync({ songs: [createSong({ id: 'song-2' })] });

  expect((await postSync({ since })).songs).toMatchObject([{ id: 'song-2' }]);
});

test('a library of 4,000 songs fits one request and one reply', async () => {
  const reply = await postSync({ setlists: [createSetlist()], songs: createSongs(4000) });

  expect(reply).toMatchObject({ hasMore: false, setlists: [createSetlist()] });
  expect(reply.songs).toHaveLength(4000);
});
