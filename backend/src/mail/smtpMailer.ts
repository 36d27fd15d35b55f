import { isLoopbackHost } from '@steady-set/core/sync/loopback';
import { createTransport } from 'nodemailer';

import type { Mailer } from '../types';
import { createCodeMessage } from './codeMessage';

// Shorter than the app's request timeout, so that the app can report a mail failure as such.
const SMTP_TIMEOUT_MS = 10_000;

interface ConnectionOptions {
  host: string;
  port: number | undefined;
  secure: boolean;
  requireTLS: boolean;
  ignoreTLS: boolean;
  auth: { user: string; pass: string } | undefined;
}

/** Nodemailer's own URL parsing would let a query parameter turn `requireTLS` off. */
export function parseSmtpUrl(smtpUrl: string): ConnectionOptions {
  const { protocol, hostname, port, username, password } = new URL(smtpUrl);
  const isLoopback = isLoopbackHost(hostname);
  return {
    host: hostname.replace(/^\[|\]$/g, ''),
    port: port ? Number(port) : undefined,
    secure: protocol === 'smtps:',
    requireTLS: !isLoopback,
    // A relay on loopback usually offers STARTTLS with a self-signed certificate.
    ignoreTLS: isLoopback,
    auth: username
      ? { user: decodeURIComponent(username), pass: decodeURIComponent(password) }
      : undefined,
  };
}

export function createSmtpMailer(smtpUrl: string, mailFrom: string): Mailer {
  const transport = createTransport({
    ...parseSmtpUrl(smtpUrl),
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendCode({ email, language }, code) {
      await transport.sendMail({ from: mailFrom, to: email, ...createCodeMessage(code, language) });
    },
  };
}
