import { createHttpBackend } from '../../../frontend/src/services/account/httpBackend';
import { createFakeClock } from '../../../frontend/test/fakes/clock';
import { openDatabase } from '../../src/db/database';
import { createSmtpMailer } from '../../src/mail/smtpMailer';
import { createPostgresBackend } from '../../src/postgresBackend';
import { createServer } from '../../src/server';
import { createTestDatabase } from './database';
import { REQUIRED_SETTINGS } from './serverProcess';
import { startSmtpListener } from './smtpListener';

/**
 * Starts the real server in this process, on PostgreSQL and SMTP, with a fake clock. `client` is
 * the app's own HTTP client.
 */
export async function startTestServer() {
  const testDatabase = await createTestDatabase();
  const database = await openDatabase(testDatabase.url).catch(async (error) => {
    await testDatabase.drop();
    throw error;
  });
  const mailbox = await startSmtpListener();
  const clock = createFakeClock();
  const backend = createPostgresBackend({
    database,
    clock,
    mailer: createSmtpMailer(mailbox.url, REQUIRED_SETTINGS.MAIL_FROM),
    authSecret: REQUIRED_SETTINGS.AUTH_SECRET,
  });
  const server = await createServer({ backend, logLevel: 'silent' });
  const url = await server.listen({ host: '127.0.0.1', port: 0 });

  return {
    url,
    clock,
    mailbox,
    backend,
    database: testDatabase,
    client: createHttpBackend(url),
    async reset() {
      await testDatabase.query(
        'delete from users; delete from sign_in_codes; delete from caller_quotas',
      );
      mailbox.messages.length = 0;
      mailbox.refusedRecipients.clear();
    },
    async close() {
      await server.close();
      await database.destroy();
      await mailbox.close();
      await testDatabase.drop();
    },
  };
}
