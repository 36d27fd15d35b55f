import { spawn } from 'node:child_process';
import { once } from 'node:events';

const BACKEND_DIRECTORY = new URL('../..', import.meta.url);

export const REQUIRED_SETTINGS = {
  MAIL_FROM: 'Steady Set <sign-in@example.com>',
  AUTH_SECRET: 'a-secret-for-tests-of-32-characters',
};

// The variables that npm needs, and those from which pg completes DATABASE_URL.
const INHERITED_VARIABLES = Object.fromEntries(
  Object.entries(process.env).filter(([name]) => /^(PATH|HOME|USER|PG.+)$/.test(name)),
);

export function createNodeCommand(entryPath) {
  return [process.execPath, '--no-warnings', '--import', 'tsx', entryPath];
}

/** Runs the production entry point with no settings other than `settings`. */
export function spawnServer(settings, command = createNodeCommand('src/main.ts')) {
  const child = spawn(command[0], command.slice(1), {
    cwd: BACKEND_DIRECTORY,
    env: { ...INHERITED_VARIABLES, ...settings },
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (data) => (output += data));
  const exitPromise = once(child, 'close').then(([exitCode]) => exitCode);
  return { child, exitPromise, getOutput: () => output };
}

/** Resolves once the server listens, by default on a free port. */
export async function startServerProcess(settings, command) {
  const allSettings = { ...REQUIRED_SETTINGS, PORT: '0', ...settings };
  const { child, exitPromise, getOutput } = spawnServer(allSettings, command);
  const url = await new Promise((resolve, reject) => {
    child.stdout.on('data', function findUrl() {
      const match = /listening at (https?:[^"]+)"/.exec(getOutput());
      if (!match) return;
      child.stdout.off('data', findUrl);
      resolve(match[1]);
    });
    exitPromise.then(() => reject(new Error(`The server exited at start:\n${getOutput()}`)));
  });
  return {
    url,
    getOutput,
    /** Resolves to the exit code. */
    stop() {
      child.kill('SIGTERM');
      return exitPromise;
    },
  };
}
