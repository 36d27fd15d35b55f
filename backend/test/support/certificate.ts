import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { onTestFinished } from 'vitest';

const OPENSSL_ARGUMENTS =
  'req -x509 -newkey rsa:2048 -nodes -days 1 -subj /CN=localhost -addext subjectAltName=IP:127.0.0.1';

/** Creates a self-signed certificate for 127.0.0.1. Its files are removed after the test. */
export function createCertificate() {
  const directory = mkdtempSync(path.join(tmpdir(), 'steady-set-tls-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  const certFile = path.join(directory, 'cert.pem');
  const keyFile = path.join(directory, 'key.pem');
  execFileSync('openssl', [...OPENSSL_ARGUMENTS.split(' '), '-out', certFile, '-keyout', keyFile], {
    stdio: 'pipe',
  });
  return { certFile, keyFile, cert: readFileSync(certFile), key: readFileSync(keyFile) };
}
