import { BackendError } from '@steady-set/core/sync/backend';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { FAKE_TIMEOUTS, flushPromises } from '../../../test/dataStores';
import { createSyncFixture, syncChanges } from '../../../test/syncFixture';

const HOUR_MS = 3_600_000;

beforeEach(() => void vi.useFakeTimers(FAKE_TIMEOUTS));
afterEach(() => void vi.useRealTimers());

async function expectRequestAfter(backend, delayMs) {
  backend.sync.mockClear();
  await vi.advanceTimersByTimeAsync(delayMs - 1);
  expect(backend.sync).not.toHaveBeenCalled();
  await vi.advanceTimersByTimeAsync(1);
  expect(backend.sync).toHaveBeenCalledTimes(1);
}

test('changes are sent 10 s after the last one', async () => {
  const { phone, backend, id } = await createSyncFixture();
  phone.library.renameSetlist(id, 'First');
  await vi.advanceTimersByTimeAsync(6000);
  phone.library.renameSetlist(id, 'Second');
  await expectRequestAfter(backend, 10_000);
});

test('selecting a song causes no request', async () => {
  const { phone, backend, id, songs } = await createSyncFixture();
  phone.library.activateSong(id, songs[1].id);
  await vi.advanceTimersByTimeAsync(HOUR_MS);
  expect(backend.sync).not.toHaveBeenCalled();
});

test('a signed-out device makes no request', async () => {
  const { phone, backend, id } = await createSyncFixture();
  phone.library.renameSetlist(id, 'Renamed');
  await phone.account.signOut();
  await syncChanges(phone);
  await vi.advanceTimersByTimeAsync(HOUR_MS);
  expect(backend.sync).not.toHaveBeenCalled();
});

test('a launch syncs without waiting for the reply', async () => {
  const { phone, tablet, holdNextReply } = await createSyncFixture();
  tablet.addSetlist('Wedding');
  await syncChanges(tablet);
  const deliverReply = holdNextReply();
  const relaunched = await phone.relaunch();
  expect(relaunched.account.isSyncing).toBe(true);
  await deliverReply();
  expect(relaunched.getSongNames()).toHaveProperty('Wedding');
});

test('leaving the foreground sends a request only if there are unsent changes', async () => {
  const { phone, tablet, getRequests, id } = await createSyncFixture();
  phone.library.renameSetlist(id, 'Renamed');
  for (const device of [phone, tablet]) device.services.device.lifecycle.emit(false);
  await flushPromises();
  expect(getRequests()).toMatchObject([{ setlists: [{ name: 'Renamed' }] }]);
});

test('a failed sync is retried after a delay that doubles up to 5 minutes', async () => {
  const { phone, backend } = await createSyncFixture();
  backend.setFailure('noConnection');
  await syncChanges(phone);
  for (const seconds of [15, 30, 60, 120, 240, 300, 300])
    await expectRequestAfter(backend, seconds * 1000);
});

test('an edit made offline is kept and is sent by the retry', async () => {
  const { phone, tablet, backend, id } = await createSyncFixture();
  backend.setFailure('noConnection');
  phone.library.renameSetlist(id, 'Renamed');
  await phone.account.syncNow();
  expect(phone.account).toMatchObject({ syncError: 'noConnection', isSyncing: false });

  backend.setFailure(null);
  await vi.advanceTimersByTimeAsync(15_000);
  await syncChanges(tablet);
  expect(phone.account.syncError).toBeNull();
  expect(tablet.getSongNames()).toHaveProperty('Renamed');
});

test('a rate limit is reported, and its delay also holds back edits and the foreground sync', async () => {
  const { phone, backend, id } = await createSyncFixture();
  backend.sync.mockRejectedValueOnce(new BackendError('rateLimited', 'Too many requests', 50));
  await syncChanges(phone);
  phone.library.renameSetlist(id, 'Renamed');
  await syncChanges(phone);
  expect(phone.account.syncError).toBe('rateLimited');
  await expectRequestAfter(backend, 50_000);
});

test('requests made during a sync become one further sync', async () => {
  const { phone, getRequests, holdNextReply } = await createSyncFixture();
  const deliverReply = holdNextReply();
  await syncChanges(phone, phone, phone);
  expect(getRequests()).toHaveLength(1);
  await deliverReply();
  expect(getRequests()).toHaveLength(2);
});

test('Sync now during a sync still runs a full exchange', async () => {
  const { phone, getRequests, holdNextReply } = await createSyncFixture();
  const deliverReply = holdNextReply();
  await syncChanges(phone);
  await Promise.all([phone.account.syncNow(), deliverReply()]);
  expect(getRequests().at(-1).since).toBeNull();
});
