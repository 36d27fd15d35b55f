// These tests run the production entry point in child processes.
import { once } from 'node:events';
import { request as requestOverTls } from 'node:https';

import { afterEach, beforeEach, expect, onTestFinished, test } from 'vitest';

import { createHttpBackend } from '../../frontend/src/services/account/httpBackend';
import { createCertificate } from './support/certificate';
import { createTestDatabase } from './support/database';
import { startDatabaseProxy } from './support/databaseProxy';
import {
  createSong,
  createSongs,
  createWrongCode,
  EMAIL,
  OTHER_EMAIL,
  requestCode,
  signIn,
} from './support/requests';
import { REQUIRED_SETTINGS, spawnServer, startServerProcess } from './support/serverProcess';
import { startSmtpListener } from './support/smtpListener';

const POLL_OPTIONS = { timeout: 60_000 };

let database;
let mailbox;
beforeEach(async () => {
  mailbox = await startSmtpListener();
  database = await createTestDatabase();
});
afterEach(async () => {
  await mailbox.close();
  await database?.drop();
});

async function startServer(settings, command) {
  const allSettings = { DATABASE_URL: database.url, SMTP_URL: mailbox.url, ...settings };
  const server = await startServerProcess(allSettings, command);
  onTestFinished(server.stop);
  return { ...server, mailbox, client: createHttpBackend(server.url) };
}

test('fifty parallel wrong codes across two processes get five attempts', async () => {
  const servers = await Promise.all([startServer(), startServer()]);
  const code = await requestCode(servers[0]);

  const results = await Promise.allSettled(
    Array.from({ length: 50 }, (_, index) =>
      servers[index % 2].client.verifyCode({ email: EMAIL, code: createWrongCode(code) }),
    ),
  );

  expect(results.map(({ reason }) => reason.code)).toEqual(Array(50).fill('invalidCode'));
  expect(await database.query('select attempt_count, failure_count from sign_in_codes')).toEqual([
    { attempt_count: 5, failure_count: 5 },
  ]);
  await expect(servers[1].client.verifyCode({ email: EMAIL, code })).rejects.toMatchObject({
    code: 'invalidCode',
  });
});

test('a reader misses no change of three writers on two processes', async () => {
  const servers = await Promise.all([startServer(), startServer()]);
  const reader = await signIn(servers[0]);
  const pendingSongs = createSongs(150);
  async function uploadSongs({ client }) {
    let since = null;
    while (pendingSongs.length > 0) {
      ({ since } = await client.sync(reader.token, {
        since,
        setlists: [],
        songs: [pendingSongs.pop()],
      }));
    }
  }
  const receivedSongs = [];
  let reply = { since: null };
  async function downloadChanges() {
    reply = await reader.sync({ since: reply.since });
    receivedSongs.push(...reply.songs);
  }

  const uploads = Promise.all([servers[0], servers[1], servers[1]].map(uploadSongs));
  while (pendingSongs.length > 0) await downloadChanges();
  await uploads;
  do await downloadChanges();
  while (reply.hasMore);

  expect(new Set(receivedSongs.map(({ id }) => id)).size).toBe(150);
});

test('the server answers 503 while the database is down and recovers when it returns', async () => {
  const proxy = await startDatabaseProxy(database.url);
  onTestFinished(proxy.close);
  const server = await startServer({ DATABASE_URL: proxy.url });
  const session = await signIn(server);

  proxy.stop();
  await expect(session.sync({ songs: [createSong()] })).rejects.toMatchObject({
    code: 'unavailable',
  });
  expect((await fetch(`${server.url}/health`)).status).toBe(503);
  proxy.start();

  expect((await session.sync({ songs: [createSong()] })).songs).toHaveLength(1);
  expect((await fetch(`${server.url}/health`)).status).toBe(200);
});

test('a connection that is terminated inside a transaction writes nothing', async () => {
  const session = await signIn(await startServer());
  await database.query(`
    create function block_insert() returns trigger language plpgsql
      as 'begin perform pg_sleep(60); return null; end';
    create trigger block_insert after insert on records execute function block_insert()`);
  const terminateBlockedConnections = () =>
    database.query(`
      select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and wait_event = 'PgSleep'`);

  const uploadError = session.sync({ songs: [createSong()] }).catch((error) => error);
  await expect.poll(terminateBlockedConnections, POLL_OPTIONS).toHaveLength(1);

  expect(await uploadError).toMatchObject({ code: 'unavailable' });
  expect((await session.sync()).songs).toEqual([]);
});

test('SIGTERM to npm start stops the server', async () => {
  const server = await startServer({}, ['npm', 'start', '--no-update-notifier']);

  expect(await server.stop()).toBe(0);
  expect(server.getOutput()).toContain('Shutting down');
});

test('SIGTERM, even repeated, lets a request in progress finish and exits with code 0', async () => {
  let acceptRecipient;
  const slowMailbox = await startSmtpListener({
    onRcptTo: (_address, _session, callback) => (acceptRecipient = callback),
  });
  onTestFinished(slowMailbox.close);
  const server = await startServer({ SMTP_URL: slowMailbox.url });
  const request = server.client.requestCode({ email: EMAIL });
  await expect.poll(() => acceptRecipient, POLL_OPTIONS).toBeDefined();

  const exitCode = server.stop();
  await expect.poll(server.getOutput, POLL_OPTIONS).toContain('Shutting down');
  void server.stop();
  acceptRecipient();

  await expect(request).resolves.toBeUndefined();
  expect(await exitCode).toBe(0);
});

test('a code is requested over HTTPS and mailed over authenticated TLS', async () => {
  const { cert, key, certFile, keyFile } = createCertificate();
  const secureMailbox = await startSmtpListener({
    secure: true,
    cert,
    key,
    onAuth: ({ username }, _session, callback) => callback(null, { user: username }),
  });
  onTestFinished(secureMailbox.close);
  const server = await startServer({
    TLS_CERT_FILE: certFile,
    TLS_KEY_FILE: keyFile,
    SMTP_URL: secureMailbox.url.replace('smtp://', 'smtps://sender:password@'),
    NODE_EXTRA_CA_CERTS: certFile,
  });

  const request = requestOverTls(`${server.url}/auth/code`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    ca: cert,
  }).end(JSON.stringify({ email: EMAIL }));
  const [response] = await once(request, 'response');

  expect(response.statusCode).toBe(204);
  expect(secureMailbox.messages).toMatchObject([{ user: 'sender', recipients: [EMAIL] }]);
});

test('the log holds no email, code or token', async () => {
  const server = await startServer();
  const session = await signIn(server);
  await session.sync({ songs: [createSong()] });
  await fetch(`${server.url}/${EMAIL}?token=${session.token}`);
  mailbox.refusedRecipients.add(OTHER_EMAIL);
  await expect(requestCode(server, OTHER_EMAIL)).rejects.toMatchObject({ code: 'mailFailed' });
  await server.stop();

  const log = server.getOutput();

  expect(log).toContain('The email could not be sent');
  expect(log).not.toContain('@example.com');
  expect(log).not.toContain(session.token);
  expect(log).not.toMatch(new RegExp(`\\b${mailbox.getLastCode(EMAIL)}\\b`));
});

test('missing settings end the process with one plain line each', async () => {
  const { exitPromise, getOutput } = spawnServer({});

  expect(await exitPromise).toBe(1);
  expect(getOutput()).toBe(
    'DATABASE_URL is required\nSMTP_URL is required\nMAIL_FROM is required\nAUTH_SECRET is required\n',
  );
});

test('a database that cannot be opened ends the process with a plain message', async () => {
  const droppedDatabase = await createTestDatabase();
  await droppedDatabase.drop();

  const { exitPromise, getOutput } = spawnServer({
    ...REQUIRED_SETTINGS,
    DATABASE_URL: droppedDatabase.url,
    SMTP_URL: mailbox.url,
  });

  expect(await exitPromise).toBe(1);
  expect(getOutput()).toMatch(/^The database at DATABASE_URL could not be opened: .+\n$/);
});
