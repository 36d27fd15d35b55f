import { readFileSync } from 'node:fs';
import { createSecureContext } from 'node:tls';

import { isLoopbackHost } from '@steady-set/core/sync/loopback';
import { z } from 'zod';

export const DEFAULT_PORT = 4310;
const MIN_SECRET_LENGTH = 32;
const PRIVATE_NETWORKS = ['loopback', 'linklocal', 'uniquelocal'];

export interface TlsCredentials {
  cert: Buffer;
  key: Buffer;
}

interface Config {
  databaseUrl: string;
  smtpUrl: string;
  mailFrom: string;
  authSecret: string;
  host: string;
  port: number;
  corsOrigins: string[];
  trustedProxies: string[];
  tls: TlsCredentials | null;
  requestsPerMinute: number | undefined;
}

function splitList(text: string): string[] {
  return text.split(',').map((item) => item.trim());
}

const originSchema = z
  .url({ protocol: /^https?$/, error: 'must list origins such as https://app.example.com' })
  .transform((url) => new URL(url).origin);

const proxySchema = z.union(
  [z.enum(PRIVATE_NETWORKS), z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
  'must be "true" or list IP addresses or CIDR ranges',
);

// The messages never repeat a value, because several settings hold passwords.
const environmentSchema = z.object({
  DATABASE_URL: z.string('is required').regex(/^postgres(ql)?:\/\//, 'must be a postgresql:// URL'),
  SMTP_URL: z
    .string('is required')
    .pipe(
      z.url({ protocol: /^smtps?$/, hostname: /./, error: 'must be an smtp:// or smtps:// URL' }),
    )
    .refine((url) => !/%(?![\da-f]{2})/i.test(url), 'must have each % sign written as %25'),
  MAIL_FROM: z.string('is required').regex(/\S@\S/, 'must contain an email address'),
  AUTH_SECRET: z
    .string('is required')
    .min(MIN_SECRET_LENGTH, `must have at least ${MIN_SECRET_LENGTH} characters`),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce
    .number('must be an integer from 0 to 65535')
    .int()
    .min(0)
    .max(65535)
    .default(DEFAULT_PORT),
  CORS_ORIGINS: z.string().transform(splitList).pipe(z.array(originSchema)).default([]),
  TRUST_PROXY: z
    .string()
    .transform((text) => (text === 'true' ? PRIVATE_NETWORKS : splitList(text)))
    .pipe(z.array(proxySchema))
    .default([]),
  TLS_CERT_FILE: z.string().optional(),
  TLS_KEY_FILE: z.string().optional(),
  REQUESTS_PER_MINUTE: z.coerce.number('must be a positive integer').int().positive().optional(),
});

function readTlsCredentials(certFile?: string, keyFile?: string): TlsCredentials | null {
  if (!certFile && !keyFile) return null;
  if (!certFile || !keyFile) throw new Error('TLS_CERT_FILE and TLS_KEY_FILE must be set together');
  try {
    const credentials = { cert: readFileSync(certFile), key: readFileSync(keyFile) };
    // Throws if either file is not PEM or the key does not match the certificate.
    createSecureContext(credentials);
    return credentials;
  } catch (error) {
    throw new Error(`TLS_CERT_FILE and TLS_KEY_FILE are not usable: ${(error as Error).message}`);
  }
}

/** Throws an error with one line for each invalid setting. An empty value counts as unset. */
export function parseConfig(environment: NodeJS.ProcessEnv): Config {
  const nonEmptyEntries = Object.entries(environment).filter(([, value]) => value);
  const result = environmentSchema.safeParse(Object.fromEntries(nonEmptyEntries));
  if (!result.success) {
    const lines = result.error.issues.map(({ path, message }) => `${String(path[0])} ${message}`);
    throw new Error(lines.join('\n'));
  }

  const settings = result.data;
  const tls = readTlsCredentials(settings.TLS_CERT_FILE, settings.TLS_KEY_FILE);
  if (!tls && settings.TRUST_PROXY.length === 0 && !isLoopbackHost(settings.HOST)) {
    throw new Error(
      'HOST is not a loopback address, so HTTPS is required: set TLS_CERT_FILE and TLS_KEY_FILE, or TRUST_PROXY',
    );
  }
  return {
    databaseUrl: settings.DATABASE_URL,
    smtpUrl: settings.SMTP_URL,
    mailFrom: settings.MAIL_FROM,
    authSecret: settings.AUTH_SECRET,
    host: settings.HOST,
    port: settings.PORT,
    corsOrigins: settings.CORS_ORIGINS,
    trustedProxies: settings.TRUST_PROXY,
    tls,
    requestsPerMinute: settings.REQUESTS_PER_MINUTE,
  };
}
