import { createHash } from 'node:crypto';

import { MAX_RECORDS_PER_ACCOUNT } from '@steady-set/core/sync/limits';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';

import { DAY_MS } from '../src/accounts/rules';
import {
  createSetlist,
  createSong,
  createTimestamp,
  EMAIL,
  OTHER_EMAIL,
  requestCode,
  signIn,
} from './support/requests';
import { startTestServer } from './support/testServer';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(() => server.reset());
afterAll(() => server?.close());

describe('secrets', () => {
  test('a code is stored as a keyed hash', async () => {
    const code = await requestCode(server);

    const [{ code_hash }] = await server.database.query('select code_hash from sign_in_codes');

    expect(code_hash).toHaveLength(32);
    expect(code_hash).not.toEqual(createHash('sha256').update(code).digest());
  });

  test('a token is stored as a hash', async () => {
    const { token } = await signIn(server);

    const rows = await server.database.query('select token_hash from sessions');

    expect(rows).toEqual([{ token_hash: createHash('sha256').update(token).digest() }]);
  });

  test('an address that never signs in is not stored', async () => {
    await requestCode(server);

    expect(JSON.stringify(await server.database.dumpTables())).not.toContain(EMAIL);
  });
});

describe('deletion', () => {
  test('no row of the user remains', async () => {
    const session = await signIn(server);
    await session.sync({ setlists: [createSetlist()], songs: [createSong({ deleted: true })] });

    await server.client.deleteAccount(session.token);

    // The caller quota is a count for a hashed IP address and refers to no user.
    expect(await server.database.dumpTables()).toEqual({
      users: [],
      sessions: [],
      records: [],
      sign_in_codes: [],
      caller_quotas: [expect.any(String)],
    });
  });

  test('uploads that race with a deletion succeed or are unauthorized, and leave no row', async () => {
    const session = await signIn(server);
    const uploadSong = (id) => session.sync({ songs: [createSong({ id })] });

    const results = await Promise.allSettled([
      ...['a', 'b', 'c'].map(uploadSong),
      server.client.deleteAccount(session.token),
      ...['d', 'e', 'f'].map(uploadSong),
    ]);

    expect(results.filter(({ reason }) => reason && reason.code !== 'unauthorized')).toEqual([]);
    expect(await server.database.query('select id from records')).toEqual([]);
  });
});

describe('cleanup', () => {
  test('expired codes, quotas and sessions are deleted', async () => {
    await signIn(server);
    await requestCode(server, OTHER_EMAIL);
    server.clock.advance(180 * DAY_MS);

    await server.backend.deleteExpiredData();

    expect(await server.database.dumpTables()).toMatchObject({
      users: [expect.any(String)],
      sessions: [],
      sign_in_codes: [],
      caller_quotas: [],
    });
  });

  test('a valid code survives the end of its daily window', async () => {
    await requestCode(server);
    server.clock.advance(DAY_MS - 60_000);
    const code = await requestCode(server);
    server.clock.advance(120_000);

    await server.backend.deleteExpiredData();

    expect(await server.client.verifyCode({ email: EMAIL, code })).toHaveProperty('token');
  });

  test("an address's counters outlive its expired code", async () => {
    await requestCode(server);
    server.clock.advance(DAY_MS / 2);

    await server.backend.deleteExpiredData();

    const rows = await server.database.query('select code_hash, send_count from sign_in_codes');
    expect(rows).toEqual([{ code_hash: null, send_count: 1 }]);
  });
});

describe('a full account', () => {
  let session;
  beforeEach(async () => {
    session = await signIn(server);
    await server.database.query('update users set record_count = $1', [
      MAX_RECORDS_PER_ACCOUNT - 1,
    ]);
    await session.sync({ songs: [createSong()] });
  });

  test('refuses a new record', async () => {
    const upload = session.sync({ songs: [createSong({ id: 'song-2' })] });

    await expect(upload).rejects.toMatchObject({ code: 'accountFull' });
  });

  test('accepts an edit', async () => {
    const reply = await session.sync({
      songs: [createSong({ bpm: 90, updatedAt: createTimestamp(2) })],
    });

    expect(reply.songs).toMatchObject([{ bpm: 90 }]);
  });
});

test('a song stored before a field existed can be updated without a migration', async () => {
  const session = await signIn(server);
  await session.sync({ songs: [createSong()] });
  await server.database.query(`update records set record = record - 'sections'`);

  const reply = await session.sync({
    songs: [createSong({ bpm: 90, updatedAt: createTimestamp(2) })],
  });

  expect(reply.songs).toMatchObject([{ bpm: 90, sections: [] }]);
});
