import { parseConfig } from './config';
import { openDatabase } from './db/database';
import { createSmtpMailer } from './mail/smtpMailer';
import { createPostgresBackend } from './postgresBackend';
import { createServer } from './server';

/** The listeners stay, because npm repeats a signal that the whole process group received. */
function waitForStopSignal(): Promise<unknown> {
  return new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
}

async function runServer(): Promise<void> {
  const config = parseConfig(process.env);
  const mailer = createSmtpMailer(config.smtpUrl, config.mailFrom);
  const database = await openDatabase(config.databaseUrl);
  try {
    const { authSecret, host, port } = config;
    const backend = createPostgresBackend({ database, mailer, clock: Date, authSecret });
    const server = await createServer({ ...config, backend, logLevel: 'info' });
    const stopSignal = waitForStopSignal();
    await server.listen({ host, port });

    await stopSignal;
    server.log.info('Shutting down');
    await server.close();
  } finally {
    await database.destroy();
  }
}

try {
  await runServer();
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 1;
}
