import { SONG_FIELD_NAMES } from '@steady-set/core/setlist/song';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { createSetlist, createSong, createSongs, EMAIL, signIn } from './support/requests';
import { startTestServer } from './support/testServer';

const RUN_OPTIONS = { seed: 4310, numRuns: 400 };

let server;
let session;
beforeAll(async () => {
  server = await startTestServer();
  session = await signIn(server);
});
afterAll(() => server?.close());

async function postBody(path, body, headers) {
  const response = await fetch(server.url + path, {
    method: 'POST',
    headers: {
      'content-type': 'application/json',
      authorization: `Bearer ${session.token}`,
      ...headers,
    },
    body,
  });
  return { status: response.status, body: await response.text() };
}

const pathArbitrary = fc.constantFrom('/auth/code', '/auth/verify', '/sync');

// prettier-ignore
const valueArbitrary = fc.oneof(
  fc.jsonValue({ stringUnit: 'binary' }),
  fc.date({ noInvalidDate: true }),
  fc.constantFrom(
    '\u0000', 'a\ud800', '\udfff\u0000\ud800', '\\u0000', '__proto__', 'x'.repeat(3000), '$1', "';--",
    '0000-01-01T00:00:00Z', '+010000-01-01T00:00:00Z', '2027-02-31T25:61:00Z',
    1e308, -1e308, 5e-324, 2 ** 31, [null], [{}], [{ name: '\u0000', pattern: {} }],
  ),
);

function createFieldsArbitrary(fieldNames) {
  return fc.dictionary(fc.constantFrom(...fieldNames), valueArbitrary, { minKeys: 1, maxKeys: 2 });
}

test('arbitrary bytes and JSON never give a 5xx', async () => {
  const bodyArbitrary = fc.oneof(fc.uint8Array(), fc.json());
  const typeArbitrary = fc.constantFrom('application/json', 'text/plain', 'image/png', ';');

  await fc.assert(
    fc.asyncProperty(pathArbitrary, bodyArbitrary, typeArbitrary, async (path, body, type) => {
      expect((await postBody(path, body, { 'content-type': type })).status).toBeLessThan(500);
    }),
    RUN_OPTIONS,
  );
});

test('arbitrary request fields never give a 5xx', async () => {
  const fieldsArbitrary = createFieldsArbitrary([
    'email',
    'code',
    'language',
    'since',
    'songs',
    'setlists',
  ]);

  await fc.assert(
    fc.asyncProperty(pathArbitrary, fieldsArbitrary, async (path, fields) => {
      const body = JSON.stringify({ email: EMAIL, code: '123456', ...fields });
      expect((await postBody(path, body)).status).toBeLessThan(500);
    }),
    RUN_OPTIONS,
  );
});

test.each([
  ['songs', createSong, [...Object.keys(createSong()), 'positionUpdatedAt', ...SONG_FIELD_NAMES]],
  ['setlists', createSetlist, Object.keys(createSetlist())],
])(
  'arbitrary fields of %s are stored or refused with 400',
  async (listName, createRecord, fieldNames) => {
    const statuses = new Set();

    for (const [index, fields] of fc
      .sample(createFieldsArbitrary(fieldNames), RUN_OPTIONS)
      .entries()) {
      const records = [createRecord({ id: `record-${index}`, ...fields })];
      const body = JSON.stringify({ since: '9000-01-01T00:00:00Z', [listName]: records });
      statuses.add((await postBody('/sync', body)).status);
    }

    expect(statuses).toEqual(new Set([200, 400]));
  },
);

test.each([
  ['deep nesting', `{"songs":${'['.repeat(500_000)}${']'.repeat(500_000)}}`],
  ['a prototype key', '{"songs":[{"__proto__":{"deleted":true}}]}'],
  [
    '900,000 invalid values',
    JSON.stringify({ songs: [createSong({ accents: Array(900_000).fill(1) })] }),
  ],
])('a body with %s is refused with 400', async (_description, body) => {
  expect((await postBody('/sync', body)).status).toBe(400);
});

test('a validation error in a large body names the record and field', async () => {
  const songs = [...createSongs(900), createSong({ name: 5 })];

  const { body } = await postBody('/sync', JSON.stringify({ songs }));

  expect(JSON.parse(body)).toEqual({
    error: 'invalidRequest',
    message: expect.stringContaining('body/songs/900/name'),
  });
});
