import { afterAll, beforeAll, beforeEach, describe } from 'vitest';

import { createMemoryBackend } from '../../../dev/memoryBackend';
import { createFakeClock } from '../../../frontend/test/fakes/clock';
import { startTestServer } from '../support/testServer';

/** Defines the same tests on both backends. `server` is filled in before each test. */
export function describeBackends(defineTests) {
  describe('in-memory backend', () => {
    const server = {};
    beforeEach(() => {
      const clock = createFakeClock();
      const backend = createMemoryBackend({ clock });
      Object.assign(server, { clock, backend, client: backend, mailbox: backend.outbox });
    });
    defineTests(server);
  });

  describe('server on PostgreSQL and SMTP', () => {
    const server = {};
    beforeAll(async () => void Object.assign(server, await startTestServer()));
    beforeEach(() => server.reset());
    afterAll(() => server.close?.());
    defineTests(server);
  });
}
