import { expect, test } from 'vitest';

import { parseConfig } from './config';

const ENVIRONMENT = {
  DATABASE_URL: 'postgresql:///steady_set',
  SMTP_URL: 'smtp://mail.example.com:587',
  MAIL_FROM: 'sign-in@example.com',
  AUTH_SECRET: 'x'.repeat(32),
};

test('the default address is 127.0.0.1:4310', () => {
  expect(parseConfig(ENVIRONMENT)).toMatchObject({ host: '127.0.0.1', port: 4310, tls: null });
});

test('CORS_ORIGINS is a comma-separated list, and a trailing slash is ignored', () => {
  const config = parseConfig({
    ...ENVIRONMENT,
    CORS_ORIGINS: 'https://app.example.com/, http://localhost:8081',
  });

  expect(config.corsOrigins).toEqual(['https://app.example.com', 'http://localhost:8081']);
});

test.each([
  ['10.0.0.0/8, ::1', ['10.0.0.0/8', '::1']],
  ['true', ['loopback', 'linklocal', 'uniquelocal']],
])('TRUST_PROXY=%s allows a public HOST', (TRUST_PROXY, expected) => {
  expect(parseConfig({ ...ENVIRONMENT, HOST: '0.0.0.0', TRUST_PROXY }).trustedProxies).toEqual(
    expected,
  );
});

test.each([
  [{ AUTH_SECRET: '' }, 'AUTH_SECRET is required'],
  [{ AUTH_SECRET: 'short' }, 'AUTH_SECRET must have at least 32 characters'],
  [{ DATABASE_URL: 'mysql://localhost' }, 'DATABASE_URL must be a postgresql:// URL'],
  [{ SMTP_URL: 'mail.example.com:25' }, 'SMTP_URL must be an smtp:// or smtps:// URL'],
  [{ SMTP_URL: 'smtp://user:100%@mail.example.com' }, 'SMTP_URL must have each % sign'],
  [{ MAIL_FROM: 'Steady Set' }, 'MAIL_FROM must contain an email address'],
  [{ PORT: 'http' }, 'PORT must be an integer from 0 to 65535'],
  [{ PORT: '70000' }, 'PORT must be an integer from 0 to 65535'],
  [{ CORS_ORIGINS: '*' }, 'CORS_ORIGINS must list origins'],
  [{ TRUST_PROXY: 'nginx' }, 'TRUST_PROXY must be "true" or list IP addresses'],
  [{ REQUESTS_PER_MINUTE: '0' }, 'REQUESTS_PER_MINUTE must be a positive integer'],
  [{ HOST: '0.0.0.0' }, 'HOST is not a loopback address, so HTTPS is required'],
  [{ TLS_CERT_FILE: 'cert.pem' }, 'TLS_CERT_FILE and TLS_KEY_FILE must be set together'],
  [
    { TLS_CERT_FILE: 'missing.pem', TLS_KEY_FILE: 'missing.pem' },
    'TLS_KEY_FILE are not usable: ENOENT',
  ],
])('%j is refused with %j', (settings, expected) => {
  expect(() => parseConfig({ ...ENVIRONMENT, ...settings })).toThrow(expected);
});
