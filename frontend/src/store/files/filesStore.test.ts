import { MAX_BACKUP_BYTES, MAX_FILE_BYTES } from '@steady-set/core/files/limits';
import { LANGUAGES } from '@steady-set/core/settings/language';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { getSongs } from '../../../../core/test/files/readers';
import { syntaxTextArbitrary } from '../../../../core/test/files/setlistArbitraries';
import { createNumberedSongs, flushPromises, launchDevice } from '../../../test/dataStores';
import { createInputFile } from '../../../test/fakes/files';
import { createI18n } from '../../services/i18n';
import { createFilesStore } from './filesStore';

async function launchFilesStore() {
  const device = await launchDevice();
  const store = createFilesStore(device.services, { library: { getState: () => device.library } });
  const service = device.services.files;

  /** Returns the results of all pending imports. */
  async function pickFiles(...files) {
    service.filesToPick = files;
    await store.getState().pickFiles();
    return store.getState().pendingImports.map(({ result }) => result);
  }
  return { device, service, actions: store.getState(), pickFiles };
}

test('reading any file or pasted text writes nothing', async () => {
  const { device, actions, pickFiles } = await launchFilesStore();
  await flushPromises();
  const itemsBefore = new Map(device.services.storage.items);
  const property = fc.asyncProperty(syntaxTextArbitrary, async (text) => {
    await pickFiles(createInputFile('songs.csv', `Title,BPM\n${text}`));
    actions.setPastedText(text);
    actions.readPastedText();
    actions.clearImports();
  });
  await fc.assert(property, { seed: 6 });
  await flushPromises();
  expect(device.services.storage.items).toEqual(itemsBefore);
});

test('a file over 5 MB is refused after its first 64 bytes', async () => {
  const { pickFiles } = await launchFilesStore();
  const file = createInputFile('video.json', new Uint8Array(MAX_FILE_BYTES + 1));
  expect(await pickFiles(file)).toMatchObject([{ cause: 'tooLarge' }]);
  expect(file.readByteCount).toBe(64);
});

test('a backup over 5 MB is read', async () => {
  const { device, service, actions, pickFiles } = await launchFilesStore();
  const songs = createNumberedSongs(450, { notes: 'x'.repeat(2000) });
  for (let index = 0; index < 7; index++) device.addSetlist(`Set ${index}`, songs);
  await actions.backUpLibrary();
  const [{ text }] = service.sharedFiles;
  expect(text.length).toBeGreaterThan(MAX_FILE_BYTES);
  const [backup] = await pickFiles(createInputFile('renamed.txt', text));
  expect(backup.setlists).toHaveLength(7);
});

test('a backup over its own limit is refused', async () => {
  const { pickFiles } = await launchFilesStore();
  const file = createInputFile('all.json', '{"format":"setlist-backup-v1"');
  file.getByteCount = async () => MAX_BACKUP_BYTES + 1;
  expect(await pickFiles(file)).toMatchObject([{ cause: 'backupTooLarge' }]);
});

test('a file that cannot be read is reported and released', async () => {
  const { pickFiles } = await launchFilesStore();
  const file = createInputFile('cloud.csv', 'Title\nKite');
  file.readBytes = () => Promise.reject(new Error('Provider is offline'));
  expect(await pickFiles(file)).toMatchObject([{ cause: 'unreadable' }]);
  expect(file.isReleased).toBe(true);
});

test('a new file replaces a failure', async () => {
  const { pickFiles } = await launchFilesStore();
  await pickFiles(createInputFile('other.json', '{}'));
  expect(await pickFiles(createInputFile('gig.csv', 'Title\nKite'))).toMatchObject([
    { name: 'gig' },
  ]);
});

test.each(LANGUAGES)('a CSV with headers in %s imports with the same songs', async (language) => {
  const { service, actions, pickFiles } = await launchFilesStore();
  const translate = createI18n().getFixedT(language);
  const songs = createNumberedSongs(2, {
    bpm: 96,
    signature: '6/8',
    tempoUnit: 'dottedQuarter',
    segue: true,
    notes: 'Soft',
  });
  await actions.exportCsv(
    { name: 'Set', songs },
    { language, getHeader: (field) => translate(`files.fields.${field}`) },
  );
  const [{ name, text }] = service.sharedFiles;
  const [draft] = await pickFiles(createInputFile(name, text));
  expect([getSongs(draft), draft.notices]).toEqual([songs, []]);
});
