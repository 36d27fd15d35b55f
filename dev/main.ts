// Starts the API and Expo. Arguments after `npm run dev --` are passed to `expo start`.
import { once } from 'node:events';

import { DEFAULT_PORT } from '../backend/src/config';
import { startDevelopmentApi } from './api';
import { DEMO_EMAIL } from './demoAccount';
import { startExpo } from './expo';
import { createMailOutbox } from './mailOutbox';

const DEFAULT_WEB_PORT = 8081;

const databaseUrl = process.env.DATABASE_URL;
const webPort = Number(process.env.WEB_PORT || DEFAULT_WEB_PORT);

const api = await startDevelopmentApi({
  port: Number(process.env.API_PORT || DEFAULT_PORT),
  databaseUrl,
  outbox: createMailOutbox((email, code) => console.log(`Sign-in code for ${email}: ${code}`)),
}).catch((error: NodeJS.ErrnoException) => {
  const hint = error.code === 'EADDRINUSE' ? ' Set API_PORT to a free port.' : '';
  console.error(`The API could not start: ${error.message}.${hint}`);
  process.exit(1);
});

const backendDescription = databaseUrl
  ? 'the real backend, on PostgreSQL'
  : 'the in-memory stand-in; set DATABASE_URL to use PostgreSQL';
console.log(`App:        http://localhost:${webPort}`);
console.log(`API:        ${api.url} (${backendDescription})`);
console.log(`Test login: ${DEMO_EMAIL} has a demo setlist. Sign-in codes print here.\n`);

const expo = startExpo(webPort, api.url, process.argv.slice(2));
for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => expo.kill(signal));

const [exitCode] = await once(expo, 'exit');
await api.close();
process.exitCode = exitCode ?? 0;
