import { expect, test } from 'vitest';

import { createFakeStorage } from '../../../test/fakes/storage';
import { createChunkedStorage } from './chunkedStorage';

const OLD_TEXT = '太'.repeat(1_200_000);
const NEW_TEXT = '鼓'.repeat(900_000);

const readAfterRelaunch = ({ items }) =>
  createChunkedStorage(createFakeStorage(items)).getItem('key');

async function storeText(text) {
  const rows = createFakeStorage();
  const storage = createChunkedStorage(rows);
  await storage.setItem('key', text);
  return { rows, storage };
}

test('text above the Android row limit reads back', async () => {
  const { rows } = await storeText(OLD_TEXT);
  expect((await readAfterRelaunch(rows)) === OLD_TEXT).toBe(true);
});

test('no chunk ends inside a surrogate pair', async () => {
  const { rows } = await storeText(`a${'🥁'.repeat(600_000)}`);
  expect([...rows.items.values()].every((chunk) => chunk.isWellFormed())).toBe(true);
});

test('chunk keys are not listed', async () => {
  const { storage } = await storeText(OLD_TEXT);
  expect(await storage.getKeys()).toEqual(['key']);
});

test('short text replaces all chunks', async () => {
  const { rows, storage } = await storeText(OLD_TEXT);
  await storage.setItem('key', 'short');
  expect([...rows.items]).toEqual([['key', 'short']]);
});

test('a missing chunk is a read error', async () => {
  const { rows } = await storeText(OLD_TEXT);
  rows.items.delete('chunk:key:0:1');
  await expect(readAfterRelaunch(rows)).rejects.toThrow('missing');
});

test.each([0, 1, 2, 3, 4, 5])(
  'a write cut off after %i rows leaves the old or the new text',
  async (rowCount) => {
    const { rows, storage } = await storeText(OLD_TEXT);
    rows.faults.remainingWriteCount = rowCount;
    await expect(storage.setItem('key', NEW_TEXT)).rejects.toThrow();
    expect([OLD_TEXT, NEW_TEXT].includes(await readAfterRelaunch(rows))).toBe(true);
  },
);
