import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';

import { HOUR_MS, MAX_HOURLY_SENDS_PER_CALLER } from '../src/accounts/rules';
import { parseSmtpUrl } from '../src/mail/smtpMailer';
import { EMAIL, OTHER_EMAIL, requestCode, signIn } from './support/requests';
import { startTestServer } from './support/testServer';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(() => server.reset());
afterAll(() => server?.close());

test.each([
  ['en', 'Your Steady Set code'],
  ['it', 'Il tuo codice Steady Set'],
  ['es', 'Escribe este'],
  ['fr', 'Votre code Steady Set'],
  ['constructor', 'Your Steady Set code'],
])('the email for language %j contains %j', async (language, expected) => {
  await server.client.requestCode({ email: EMAIL, language });

  expect(server.mailbox.getLastMessage(EMAIL).content).toContain(expected);
});

test('parallel requests for one address send one email', async () => {
  await Promise.allSettled(Array.from({ length: 10 }, () => requestCode(server)));

  expect(server.mailbox.messages).toMatchObject([{ recipients: [EMAIL] }]);
});

test('replies do not reveal whether an account exists', async () => {
  await signIn(server);
  server.clock.advance(30_000);
  const collectAnswers = async (email) => [
    await server.client.requestCode({ email }),
    await server.client.requestCode({ email }).catch((error) => error),
    await server.client.verifyCode({ email, code: 'wrong' }).catch((error) => error),
  ];

  expect(await collectAnswers(EMAIL)).toEqual(await collectAnswers(OTHER_EMAIL));
});

describe('a failed send', () => {
  async function failSend() {
    server.mailbox.refusedRecipients.add(EMAIL);
    await expect(requestCode(server)).rejects.toMatchObject({ code: 'mailFailed' });
    server.mailbox.refusedRecipients.clear();
  }

  test('does not start the resend interval', async () => {
    await failSend();

    expect(await signIn(server)).toHaveProperty('token');
  });

  test('leaves the previous code valid', async () => {
    const code = await requestCode(server);
    server.clock.advance(30_000);

    await failSend();

    expect(await server.client.verifyCode({ email: EMAIL, code })).toHaveProperty('token');
  });
});

test("a refused resend does not count against the caller's limit", async () => {
  await requestCode(server);

  await expect(requestCode(server)).rejects.toMatchObject({ code: 'resendTooSoon' });

  const rows = await server.database.query('select send_count from caller_quotas');
  expect(rows).toEqual([{ send_count: 1 }]);
});

describe('a caller at the hourly limit', () => {
  beforeEach(async () => {
    await requestCode(server, OTHER_EMAIL);
    await server.database.query('update caller_quotas set send_count = $1', [
      MAX_HOURLY_SENDS_PER_CALLER,
    ]);
  });

  test('is refused for any address', async () => {
    await expect(requestCode(server)).rejects.toMatchObject({ code: 'rateLimited' });
  });

  test('can send again an hour later', async () => {
    server.clock.advance(HOUR_MS);

    expect(await requestCode(server)).toHaveLength(6);
  });

  test('does not affect another caller', async () => {
    await server.backend.requestCode({ email: EMAIL }, 'another-caller');

    expect(server.mailbox.getLastCode(EMAIL)).toHaveLength(6);
  });
});

describe('parseSmtpUrl', () => {
  test.each([
    ['smtp://mail.example.com:587', true],
    ['smtp://mail.example.com?requireTLS=false&ignoreTLS=true', true],
    ['smtp://127.0.0.1.example.com', true],
    ['smtp://127.0.0.1:2525', false],
    ['smtp://[::1]:2525', false],
  ])('%s has requireTLS %s', (url, requireTLS) => {
    expect(parseSmtpUrl(url)).toMatchObject({ requireTLS, ignoreTLS: !requireTLS });
  });

  test('decodes the user name and password', () => {
    const { auth } = parseSmtpUrl('smtps://sign-in%40example.com:p%2Fss@mail.example.com');

    expect(auth).toEqual({ user: 'sign-in@example.com', pass: 'p/ss' });
  });
});
