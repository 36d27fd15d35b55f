import { expect, test } from 'vitest';

import { DAY_MS } from '../../src/accounts/rules';
import { createWrongCode, EMAIL, OTHER_EMAIL, requestCode, signIn } from '../support/requests';
import { describeBackends } from './backends';

const INVALID_CODE = { code: 'invalidCode' };

describeBackends((server) => {
  const verifyCode = (code, email = EMAIL) => server.client.verifyCode({ email, code });

  /** Requests a code after the resend interval and enters a wrong one `failureCount` times. */
  async function requestCodeWithFailures(failureCount) {
    server.clock.advance(30_000);
    const code = await requestCode(server);
    for (let index = 0; index < failureCount; index++) {
      await expect(verifyCode(createWrongCode(code))).rejects.toMatchObject(INVALID_CODE);
    }
    return code;
  }

  /** The returned code has had only two of its five attempts. */
  async function reachDailyFailureLimit() {
    for (const failureCount of [5, 5, 5, 3]) await requestCodeWithFailures(failureCount);
    return requestCodeWithFailures(2);
  }

  test('the mailed six-digit code returns a token and a user id', async () => {
    const code = await requestCode(server);

    expect(code).toMatch(/^\d{6}$/);
    expect(await verifyCode(code)).toEqual({
      token: expect.any(String),
      userId: expect.any(String),
    });
  });

  test('the address is trimmed and lower-cased', async () => {
    await server.client.requestCode({ email: ' Drummer@Example.COM ' });

    const session = await verifyCode(server.mailbox.getLastCode(EMAIL), 'DRUMMER@example.com');

    expect(session).toHaveProperty('token');
  });

  test.each([
    "o'clock+gigs@example.com",
    'r&b=soul/funk@mail.example.com',
    'batería@example.com',
    'drummer@café.example',
  ])('%s can sign in', async (email) => {
    expect(await signIn(server, email)).toHaveProperty('token');
  });

  test.each([
    `${EMAIL},${OTHER_EMAIL}`,
    `${EMAIL} ${OTHER_EMAIL}`,
    `${EMAIL}\r\nBcc: ${OTHER_EMAIL}`,
    `Drummer <${EMAIL}>`,
    `band:${EMAIL};`,
    `bassist,${EMAIL}`,
    'drummer@example',
    'drummer',
    '',
  ])('%j is refused as an address', async (email) => {
    await expect(server.client.requestCode({ email })).rejects.toMatchObject({
      code: 'invalidRequest',
    });
  });

  test('a code works once', async () => {
    const code = await requestCode(server);
    await verifyCode(code);

    await expect(verifyCode(code)).rejects.toMatchObject(INVALID_CODE);
  });

  test('a code works only for its own address', async () => {
    const code = await requestCode(server);

    await expect(verifyCode(code, OTHER_EMAIL)).rejects.toMatchObject(INVALID_CODE);
  });

  test('a code is valid until just before ten minutes', async () => {
    const code = await requestCode(server);
    server.clock.advance(599_999);

    expect(await verifyCode(code)).toHaveProperty('token');
  });

  test('a code expires after ten minutes', async () => {
    const code = await requestCode(server);
    server.clock.advance(600_000);

    await expect(verifyCode(code)).rejects.toMatchObject(INVALID_CODE);
  });

  test('a resend within 30 seconds is refused with the remaining time', async () => {
    await requestCode(server);
    server.clock.advance(18_000);

    await expect(requestCode(server)).rejects.toMatchObject({
      code: 'resendTooSoon',
      retryAfterSeconds: 12,
    });
  });

  test('requesting a code invalidates the previous code', async () => {
    const oldCode = await requestCode(server);
    server.clock.advance(30_000);
    await requestCode(server);

    await expect(verifyCode(oldCode)).rejects.toMatchObject(INVALID_CODE);
  });

  test('the fifth attempt can succeed', async () => {
    const code = await requestCodeWithFailures(4);

    expect(await verifyCode(code)).toHaveProperty('token');
  });

  test('the sixth attempt fails even with the correct code', async () => {
    const code = await requestCodeWithFailures(5);

    await expect(verifyCode(code)).rejects.toMatchObject(INVALID_CODE);
  });

  test('after twenty failures the correct code is refused', async () => {
    const code = await reachDailyFailureLimit();

    await expect(verifyCode(code)).rejects.toMatchObject(INVALID_CODE);
  });

  test('after twenty failures no code is sent until the next day', async () => {
    await reachDailyFailureLimit();
    server.clock.advance(30_000);
    await expect(requestCode(server)).rejects.toMatchObject({ code: 'rateLimited' });

    server.clock.advance(DAY_MS);

    expect(await signIn(server)).toHaveProperty('token');
  });

  test('twenty failures do not end an existing session', async () => {
    const session = await signIn(server);
    await reachDailyFailureLimit();

    expect(await session.sync()).toMatchObject({ songs: [] });
  });

  test('an address can sign in more than twenty times a day', async () => {
    for (let index = 0; index < 20; index++) {
      await signIn(server);
      server.clock.advance(30_000);
    }

    expect(await signIn(server)).toHaveProperty('token');
  });

  test('an address gets twenty unused codes a day', async () => {
    for (let index = 0; index < 20; index++) {
      await requestCode(server);
      server.clock.advance(30_000);
    }

    await expect(requestCode(server)).rejects.toMatchObject({ code: 'rateLimited' });
  });
});
