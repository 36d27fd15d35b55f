import { expect, onTestFinished, test } from 'vitest';

import { createTestDatabase } from '../backend/test/support/database';
import { signIn } from '../backend/test/support/requests';
import { createHttpBackend } from '../frontend/src/services/account/httpBackend';
import { startDevelopmentApi } from './api';
import { DEMO_EMAIL } from './demoAccount';
import { createMailOutbox } from './mailOutbox';

async function downloadDemoSetlists(databaseUrl) {
  const outbox = createMailOutbox();
  const api = await startDevelopmentApi({ port: 0, outbox, databaseUrl });
  onTestFinished(api.close);
  const session = await signIn({ client: createHttpBackend(api.url), mailbox: outbox }, DEMO_EMAIL);
  return (await session.sync()).setlists;
}

test('the test login has the demo setlist on the in-memory backend', async () => {
  expect(await downloadDemoSetlists()).toMatchObject([{ name: 'Saturday set' }]);
});

test('the test login has the demo setlist on PostgreSQL', async () => {
  const database = await createTestDatabase();
  onTestFinished(database.drop);

  expect(await downloadDemoSetlists(database.url)).toMatchObject([{ name: 'Saturday set' }]);
});
