import { MAX_BODY_BYTES } from '@steady-set/core/sync/limits';
import { describe, expect, test, vi } from 'vitest';

import { createMemoryBackend } from '../../dev/memoryBackend';
import { createServer } from './server';

const EMAIL = 'drummer@example.com';
const CODE_REQUEST = { method: 'POST', url: '/auth/code', payload: { email: EMAIL } };

// Requests are injected, so no socket is opened.
async function createTestServer(options) {
  const backend = createMemoryBackend({ clock: { now: () => Date.UTC(2027, 0, 1) } });
  const server = await createServer({ backend, logLevel: 'silent', ...options });
  return { server, backend, headers: { authorization: `Bearer ${backend.signIn(EMAIL).token}` } };
}

describe('statuses', () => {
  test('POST /auth/code answers 204', async () => {
    const { server } = await createTestServer();

    expect(await server.inject(CODE_REQUEST)).toMatchObject({ statusCode: 204, body: '' });
  });

  test('an early resend answers 429 with Retry-After', async () => {
    const { server } = await createTestServer();
    await server.inject(CODE_REQUEST);

    const response = await server.inject(CODE_REQUEST);

    expect(response).toMatchObject({ statusCode: 429, headers: { 'retry-after': '30' } });
  });

  test('a wrong code answers 401', async () => {
    const { server } = await createTestServer();

    const response = await server.inject({
      method: 'POST',
      url: '/auth/verify',
      payload: { email: EMAIL, code: '123456' },
    });

    expect(response.statusCode).toBe(401);
  });

  test.each([
    ['POST', '/sync'],
    ['DELETE', '/account'],
    ['DELETE', '/auth/session'],
  ])('%s %s without a token answers 401', async (method, url) => {
    const { server } = await createTestServer();

    expect((await server.inject({ method, url })).statusCode).toBe(401);
  });

  test('DELETE /account answers 204', async () => {
    const { server, headers } = await createTestServer();

    expect((await server.inject({ method: 'DELETE', url: '/account', headers })).statusCode).toBe(
      204,
    );
  });

  test('DELETE accepts a JSON content type without a body', async () => {
    const { server, headers } = await createTestServer();

    const response = await server.inject({
      method: 'DELETE',
      url: '/account',
      headers: { ...headers, 'content-type': 'application/json' },
    });

    expect(response.statusCode).toBe(204);
  });

  test('an unknown route answers 404', async () => {
    const { server } = await createTestServer();

    expect((await server.inject('/missing')).statusCode).toBe(404);
  });

  test('an unexpected error answers 500 without its message', async () => {
    const { server, backend } = await createTestServer();
    backend.checkHealth = () => Promise.reject(new Error(EMAIL));

    const response = await server.inject('/health');

    expect(response.statusCode).toBe(500);
    expect(response.body).not.toContain(EMAIL);
  });
});

test('replies forbid caching', async () => {
  const { server, headers } = await createTestServer();

  const response = await server.inject({ method: 'POST', url: '/sync', headers, payload: {} });

  expect(response.headers['cache-control']).toBe('no-store');
});

describe('limits', () => {
  test('an oversized body answers 413 and names the limit', async () => {
    const { server, headers } = await createTestServer();
    const payload = { padding: 'x'.repeat(MAX_BODY_BYTES) };

    const response = await server.inject({ method: 'POST', url: '/sync', headers, payload });

    expect(response.statusCode).toBe(413);
    expect(response.json().message).toBe('The limit is 16777216 bytes per request body');
    expect(response.headers.connection).not.toBe('close');
  });

  test('a large body with an unknown token answers 401 without being parsed', async () => {
    const { server } = await createTestServer();
    const headers = { authorization: 'Bearer unknown', 'content-type': 'application/json' };
    const payload = '{'.repeat(100_000);

    const response = await server.inject({ method: 'POST', url: '/sync', headers, payload });

    expect(response.statusCode).toBe(401);
  });

  test('too many requests answer 429 and name the limit', async () => {
    const { server } = await createTestServer({ requestsPerMinute: 2 });
    await server.inject('/health');
    await server.inject('/health');

    const response = await server.inject('/health');

    expect(response.statusCode).toBe(429);
    expect(response.json().message).toBe('The limit is 2 requests per IP address per minute');
  });
});

describe('behind a proxy', () => {
  const PROXY_OPTIONS = { trustedProxies: ['127.0.0.1'] };

  test.each([
    ['https', '127.0.0.1', 204],
    ['http', '127.0.0.1', 403],
    ['https', '192.0.2.1', 403],
  ])('X-Forwarded-Proto %s from %s answers %d', async (protocol, remoteAddress, expected) => {
    const { server } = await createTestServer(PROXY_OPTIONS);
    const headers = { 'x-forwarded-proto': protocol };

    const response = await server.inject({ ...CODE_REQUEST, remoteAddress, headers });

    expect(response.statusCode).toBe(expected);
  });

  test('the caller is the address that the proxy appended', async () => {
    const { server, backend } = await createTestServer(PROXY_OPTIONS);
    const requestCode = vi.spyOn(backend, 'requestCode');
    const headers = { 'x-forwarded-proto': 'https', 'x-forwarded-for': '192.0.2.1, 192.0.2.2' };

    await server.inject({ ...CODE_REQUEST, headers });

    expect(requestCode).toHaveBeenCalledWith({ email: EMAIL }, '192.0.2.2');
  });

  test('the health check needs no HTTPS', async () => {
    const { server } = await createTestServer(PROXY_OPTIONS);

    expect((await server.inject('/health')).statusCode).toBe(200);
  });
});

describe('CORS', () => {
  async function sendPreflight(origin) {
    const { server } = await createTestServer({ corsOrigins: ['https://app.example.com'] });
    const headers = { origin, 'access-control-request-method': 'DELETE' };
    return server.inject({ method: 'OPTIONS', url: '/account', headers });
  }

  test('a listed origin may send DELETE', async () => {
    expect((await sendPreflight('https://app.example.com')).headers).toMatchObject({
      'access-control-allow-origin': 'https://app.example.com',
      'access-control-allow-methods': 'GET, POST, DELETE',
    });
  });

  test('another origin is not allowed', async () => {
    const { headers } = await sendPreflight('https://other.example.com');

    expect(headers).not.toHaveProperty('access-control-allow-origin');
  });
});
