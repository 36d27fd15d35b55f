import { spawn, type ChildProcess } from 'node:child_process';
import { createRequire } from 'node:module';

const FRONTEND_DIRECTORY = new URL('../frontend/', import.meta.url);

export function startExpo(port: number, apiUrl: string, extraArguments: string[]): ChildProcess {
  const isHeadless =
    process.platform === 'linux' && !process.env.DISPLAY && !process.env.WAYLAND_DISPLAY;
  // Started without npx, so that a signal to the child process reaches Expo itself.
  const cliPath = createRequire(FRONTEND_DIRECTORY).resolve('expo/bin/cli');
  return spawn(process.execPath, [cliPath, 'start', '--port', String(port), ...extraArguments], {
    cwd: FRONTEND_DIRECTORY,
    stdio: 'inherit',
    env: {
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_PUBLIC_API_URL: apiUrl,
      ...(isHeadless && { BROWSER: 'none', EXPO_UNSTABLE_HEADLESS: '1' }),
      ...process.env,
    },
  });
}
