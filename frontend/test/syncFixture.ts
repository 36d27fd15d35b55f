import { vi } from 'vitest';

import { createMemoryBackend } from '../../dev/memoryBackend';
import { createSongs, flushPromises, launchDevice } from './dataStores';
import { createFakeAccountServices } from './fakes/account';
import { createFakeClock, createIdGenerator } from './fakes/clock';

export const EMAIL = 'drummer@example.com';
export const OTHER_EMAIL = 'bassist@example.com';

export async function signIn(device, email = EMAIL) {
  const { account, clock } = device.services;
  // The server refuses a second code for one address within 30 s.
  clock.advance(30_000);
  await device.account.requestCode(email);
  await device.account.verifyCode(email, account.backend.outbox.getLastCode(email));
  await flushPromises();
}

/** Runs an incremental sync on each device in turn. */
export async function syncChanges(...devices) {
  for (const device of devices) {
    device.services.device.lifecycle.emit(true);
    await flushPromises();
  }
}

/** A phone and a tablet, signed in to one account that has setlist "Gig" with songs A, B and C. */
export async function createSyncFixture({ pageSize } = {}) {
  const clock = createFakeClock();
  const server = createMemoryBackend({ clock, pageSize });
  const backend = { ...server, sync: vi.fn(server.sync) };
  let deviceCount = 0;
  const launchNewDevice = () =>
    launchDevice({
      clock,
      createId: createIdGenerator(deviceCount++),
      account: createFakeAccountServices(backend),
    });

  const phone = await launchNewDevice();
  const tablet = await launchNewDevice();
  const { id, songs } = phone.addSetlist('Gig', createSongs('A', 'B', 'C'));
  await signIn(phone);
  await signIn(tablet);
  backend.sync.mockClear();

  return {
    clock,
    server,
    backend,
    phone,
    tablet,
    id,
    songs,
    launchNewDevice,
    getRequests: () => backend.sync.mock.calls.map(([, request]) => request),
    /** The server applies the next request at once. The returned function delivers its reply. */
    holdNextReply() {
      let resolveDelivery;
      const delivery = new Promise((resolve) => (resolveDelivery = resolve));
      backend.sync.mockImplementationOnce(async (token, request) => {
        const reply = await server.sync(token, request);
        await delivery;
        return reply;
      });
      return async () => {
        resolveDelivery();
        await flushPromises();
      };
    },
  };
}
