import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';

import { FAKE_TIMEOUTS, flushPromises, launchDevice } from '../../../test/dataStores';
import { createFakeAccountServices } from '../../../test/fakes/account';
import { createFakeStorage } from '../../../test/fakes/storage';
import {
  createSyncFixture,
  EMAIL,
  OTHER_EMAIL,
  signIn,
  syncChanges,
} from '../../../test/syncFixture';

const GIG = { Gig: ['A', 'B', 'C'] };

beforeEach(() => void vi.useFakeTimers(FAKE_TIMEOUTS));
afterEach(() => void vi.useRealTimers());

describe('sign-in', () => {
  test('a setlist made before sign-in reaches a second device', async () => {
    const { tablet } = await createSyncFixture();
    expect(tablet.getSongNames()).toEqual(GIG);
  });

  test('a build without a server address has no account', async () => {
    const device = await launchDevice({ account: createFakeAccountServices(null) });
    expect(device.account).toMatchObject({ isAvailable: false, account: null });
  });

  test('a wrong code is refused', async () => {
    const device = await launchDevice();
    await expect(device.account.verifyCode(EMAIL, '123456')).rejects.toMatchObject({
      code: 'invalidCode',
    });
    expect(device.account.account).toBeNull();
  });

  test('a sign-in survives a relaunch', async () => {
    const { phone } = await createSyncFixture();
    expect((await phone.relaunch()).account.account.email).toBe(EMAIL);
  });

  test('a sign-in during a storage failure is saved once storage recovers', async () => {
    const { launchNewDevice } = await createSyncFixture();
    const device = await launchNewDevice();
    device.services.storage.faults.failsWrites = true;
    await signIn(device);
    device.services.storage.faults.failsWrites = false;
    device.storage.retryWrites();
    expect((await device.relaunch()).account.account?.email).toBe(EMAIL);
  });

  test('neither token nor email is in the storage that the system backs up', async () => {
    const { phone } = await createSyncFixture();
    const { token } = await phone.services.account.credentials.load();
    const storedText = [...phone.services.storage.items].join();
    expect(storedText).not.toContain(token);
    expect(storedText).not.toContain(EMAIL);
  });

  test('a token that outlived a reinstall is cleared', async () => {
    const { phone } = await createSyncFixture();
    const reinstalled = await phone.relaunch({ storage: createFakeStorage() });
    expect(reinstalled.account.account).toBeNull();
    expect(await phone.services.account.credentials.load()).toBeNull();
  });

  test('a phone restored from a backup has the setlists and is signed out', async () => {
    const { phone, backend } = await createSyncFixture();
    const restored = await phone.relaunch({ account: createFakeAccountServices(backend) });
    expect(restored.account.account).toBeNull();
    expect(restored.getSongNames()).toEqual(GIG);
  });
});

describe('sign-out', () => {
  test('works offline, clears the credentials and keeps the setlists', async () => {
    const { phone, backend } = await createSyncFixture();
    backend.setFailure('noConnection');
    await phone.account.signOut();
    expect(await phone.services.account.credentials.load()).toBeNull();
    expect((await phone.relaunch()).getSongNames()).toEqual(GIG);
  });

  test('revokes the token', async () => {
    const { phone, server } = await createSyncFixture();
    const { token } = await phone.services.account.credentials.load();
    await phone.account.signOut();
    await expect(
      server.sync(token, { since: null, setlists: [], songs: [] }),
    ).rejects.toMatchObject({ code: 'unauthorized' });
  });

  test('also signs out another tab', async () => {
    const { phone } = await createSyncFixture();
    const otherTab = await phone.openTab();
    await phone.account.signOut();
    await flushPromises();
    expect(otherTab.account.account).toBeNull();
  });
});

describe('account switch', () => {
  test('only ownerless setlists are uploaded to the second account', async () => {
    const { phone, launchNewDevice } = await createSyncFixture();
    phone.addSetlist('Unsent');
    await phone.account.signOut();
    phone.addSetlist('Ownerless');
    await signIn(phone, OTHER_EMAIL);

    const otherDevice = await launchNewDevice();
    await signIn(otherDevice, OTHER_EMAIL);
    expect(otherDevice.getSongNames()).toEqual({ Ownerless: [] });
    expect(phone.account.foreignSetlistCount).toBe(2);
  });

  test('a reply to an earlier sign-in is dropped', async () => {
    const { phone, tablet, holdNextReply } = await createSyncFixture();
    tablet.addSetlist('Private');
    await syncChanges(tablet);
    const deliverReply = holdNextReply();
    await syncChanges(phone);
    await phone.account.signOut();
    await signIn(phone, OTHER_EMAIL);
    await deliverReply();
    expect(phone.getSongNames()).toEqual(GIG);
    expect((await phone.relaunch()).account.account.email).toBe(OTHER_EMAIL);
  });

  test('a record with the same id in another account does not change the setlist', async () => {
    const { phone, server, id } = await createSyncFixture();
    const setlists = [{ id, name: 'Other', updatedAt: '2030-01-01T00:00:00Z' }];
    await server.sync(server.signIn(OTHER_EMAIL).token, { since: null, setlists, songs: [] });
    await phone.account.signOut();
    await signIn(phone, OTHER_EMAIL);
    expect(phone.getSongNames()).toEqual(GIG);
  });
});

describe('while writes fail', () => {
  async function signInWithFailingWrites() {
    const fixture = await createSyncFixture();
    const device = await fixture.launchNewDevice();
    device.addSetlist('Ownerless');
    await flushPromises();
    device.services.storage.faults.failsWrites = true;
    await signIn(device);
    return { ...fixture, device };
  }

  test('a setlist that another account could still adopt is not uploaded', async () => {
    const { device, phone } = await signInWithFailingWrites();
    await syncChanges(phone);
    expect(phone.getSongNames()).toEqual(GIG);
    expect(device.account.syncError).toBe('storageFailed');
  });

  test('that setlist is uploaded once its owner is saved', async () => {
    const { device, phone } = await signInWithFailingWrites();
    device.services.storage.faults.failsWrites = false;
    await syncChanges(device, phone);
    expect(phone.getSongNames()).toEqual({ ...GIG, Ownerless: [] });
  });

  test('a setlist created after sign-in is uploaded', async () => {
    const { device, phone } = await signInWithFailingWrites();
    device.addSetlist('Unsaved');
    await syncChanges(device, phone);
    expect(phone.getSongNames()).toEqual({ ...GIG, Unsaved: [] });
  });
});

describe('account deletion', () => {
  test('signs out and keeps the setlists', async () => {
    const { phone } = await createSyncFixture();
    await phone.account.deleteAccount();
    expect(phone.account.account).toBeNull();
    expect(phone.getSongNames()).toEqual(GIG);
  });

  test('another device is asked to sign in again, and neither writes nor retries', async () => {
    const { phone, tablet, backend } = await createSyncFixture();
    await phone.account.deleteAccount();
    const storedItems = new Map(tablet.services.storage.items);
    await syncChanges(tablet);
    await vi.advanceTimersByTimeAsync(3_600_000);
    expect(tablet.account).toMatchObject({ needsSignIn: true, account: { email: EMAIL } });
    expect(tablet.services.storage.items).toEqual(storedItems);
    expect(backend.sync).toHaveBeenCalledTimes(1);
  });

  test('a 401 asks for sign-in and does not count as a deletion', async () => {
    const { phone, backend } = await createSyncFixture();
    backend.setFailure('unauthorized');
    await expect(phone.account.deleteAccount()).rejects.toMatchObject({ code: 'unauthorized' });
    expect(phone.account).toMatchObject({ needsSignIn: true, account: { email: EMAIL } });
  });

  test('any device uploads its setlists when the same person signs up again', async () => {
    const { phone, tablet, launchNewDevice } = await createSyncFixture();
    await phone.account.deleteAccount();
    await syncChanges(tablet);
    await signIn(tablet);
    const newDevice = await launchNewDevice();
    await signIn(newDevice);
    expect(newDevice.getSongNames()).toEqual(GIG);
  });
});
