import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { z } from 'zod';

import { FAKE_TIMEOUTS, flushPromises } from '../../../test/dataStores';
import { createFakeStorage } from '../../../test/fakes/storage';
import { createStorageStore } from './storageStore';

beforeEach(() => void vi.useFakeTimers(FAKE_TIMEOUTS));
afterEach(() => void vi.useRealTimers());

function openStore(storage = createFakeStorage()) {
  const { getState } = createStorageStore({ storage });
  return { ...getState(), getState, storage };
}

test('writes run in order', async () => {
  const { storage, writeValue, flushWrites } = openStore();
  for (const key of ['c', 'a', 'b']) writeValue(key, 1);
  await flushWrites();
  expect(storage.writtenKeys).toEqual(['c', 'a', 'b']);
});

test('queued writes to one key become one write of the last value', async () => {
  const { storage, writeValue, flushWrites } = openStore();
  for (const bpm of [120, 121, 122]) writeValue('bpm', bpm);
  await flushWrites();
  expect(storage.writtenKeys).toEqual(['bpm']);
  expect(storage.items.get('bpm')).toBe('122');
});

test('a failed write is reported until its automatic retry succeeds', async () => {
  const { storage, writeValue, getState } = openStore();
  storage.faults.failsWrites = true;
  writeValue('bpm', 90);
  await flushPromises();
  expect(getState().hasFailedWrite).toBe(true);

  storage.faults.failsWrites = false;
  await vi.advanceTimersByTimeAsync(1000);
  expect(getState().hasFailedWrite).toBe(false);
  expect(storage.items.get('bpm')).toBe('90');
});

test('a retry never overwrites a later value', async () => {
  const { storage, writeValue, flushWrites } = openStore();
  storage.faults.failsWrites = true;
  writeValue('bpm', 90);
  await flushWrites();
  storage.faults.failsWrites = false;
  writeValue('bpm', 100);
  await vi.runAllTimersAsync();
  expect(storage.items.get('bpm')).toBe('100');
});

test('a write that exceeds the quota does not block other keys', async () => {
  const { storage, writeValue, flushWrites } = openStore();
  storage.faults.quota = 10;
  writeValue('large', 'x'.repeat(20));
  writeValue('small', 1);
  expect(await flushWrites()).toBe(false);
  expect([...storage.items.keys()]).toEqual(['small']);
});

test('an unreadable value stays untouched while new values still survive a relaunch', async () => {
  const storage = createFakeStorage(new Map([['bpm', '"newer format"']]));
  const { readValue, writeValue, flushWrites, getState } = openStore(storage);
  expect(await readValue('bpm', z.number())).toBeNull();
  expect(getState().unreadableKeys).toEqual(['bpm']);

  writeValue('bpm', 90);
  await flushWrites();
  expect(storage.items.get('bpm')).toBe('"newer format"');
  expect(await openStore(storage).readValue('bpm', z.number())).toBe(90);
});

test('a new value survives a relaunch if its key fails on every read', async () => {
  const rows = createFakeStorage(new Map([['bpm', 'x'.repeat(3_000_000)]]));
  const { readValue, writeValue, flushWrites } = openStore(rows);
  await readValue('bpm', z.number());
  writeValue('bpm', 90);
  await flushWrites();
  expect(await openStore(rows).readValue('bpm', z.number())).toBe(90);
});

test('a dismissed key stays dismissed after a relaunch', async () => {
  const storage = createFakeStorage(new Map([['bpm', '{']]));
  const store = openStore(storage);
  await store.readValue('bpm', z.number());
  store.dismissUnreadableKeys();
  await store.flushWrites();

  const relaunched = openStore(storage);
  await relaunched.readValue('bpm', z.number());
  await flushPromises();
  expect(relaunched.getState().dismissedKeys).toEqual(['bpm']);
});

test('a value that another tab writes is reported', async () => {
  const { storage, subscribeToValue } = openStore();
  const listener = vi.fn();
  subscribeToValue('bpm', z.number(), listener);
  openStore(storage.openTab()).writeValue('bpm', 90);
  await flushPromises();
  expect(listener.mock.calls).toEqual([[90]]);
});
