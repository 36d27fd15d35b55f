import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

export const FRONTEND_DIRECTORY = path.resolve(__dirname, '../..');

/** Runs the Expo CLI as a release build does, and resolves to its standard output. */
export async function runExpo(args) {
  const { stdout } = await promisify(execFile)('npx', ['expo', ...args], {
    cwd: FRONTEND_DIRECTORY,
    maxBuffer: Infinity,
    env: {
      ...process.env,
      NODE_ENV: 'production',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      // The address that `npm run build:test` uses, so that both share one transform cache.
      EXPO_PUBLIC_API_URL: 'http://127.0.0.1:4310',
    },
  });
  return stdout;
}
