import { getVisible, loadSetlist, openApp } from '../support/app';
import { importSetlist } from '../support/songList';
import { dropLongTimeouts, pressControls } from './actions';
import { LANGUAGES, setSystemLanguage } from './language';
import { test } from './test';
import {
  createSetlist,
  FULL_SETLIST,
  LONG_NAME,
  SONG_WITHOUT_TEMPO,
  TYPICAL_SONG,
  UNBROKEN_SETLIST,
} from './userData';

test('an empty library and a new setlist', async ({ page, checkState }) => {
  await page.goto('/setlists');
  await checkState('setlists-screen');
  await pressControls(page, 'setlists-create', 'dialog-confirm');
  await checkState('setlist-name');
  await page.getByTestId('setlist-name').fill(UNBROKEN_SETLIST.name);
  await pressControls(page, 'dialog-confirm');
  await checkState('setlist-detail-screen');
});

test('Setlists and the actions on a setlist', async ({ page, checkState }) => {
  await openApp(page);
  await loadSetlist(page, FULL_SETLIST);
  await loadSetlist(page, UNBROKEN_SETLIST);
  await pressControls(page, 'open-setlists');
  await checkState('setlist-row');
  await pressControls(page, 'setlist-options');
  await checkState('setlist-rename');
  await pressControls(page, 'setlist-export');
  await checkState('export-sheet');
  await pressControls(page, 'sheet-close', 'setlist-options', 'setlist-rename');
  await page.getByTestId('setlist-name').fill(LONG_NAME);
  await pressControls(page, 'dialog-confirm');
  await checkState('setlist-name');
});

test('Setlist detail and an edited row', async ({ page, checkState }) => {
  await page.goto('/setlists');
  await importSetlist(page, FULL_SETLIST);
  await checkState('song-row');
  await pressControls(page, 'song-expand');
  await getVisible(page, 'row-name').fill('');
  await getVisible(page, 'row-bpm').fill('x');
  await checkState('row-editor');
  await pressControls(page, 'row-options');
  await checkState('row-duplicate');
  await pressControls(page, 'sheet-close', 'row-collapse');
  await checkState('unsaved-save');
});

test('adding songs from other setlists', async ({ page, checkState }) => {
  await page.goto('/setlists');
  await importSetlist(page, FULL_SETLIST);
  await checkState('copy-songs-sheet', { openWith: ['copy-songs', 'song-search-result'] });
});

test('a toast', async ({ page, checkState }) => {
  await page.goto('/setlists');
  await importSetlist(page, UNBROKEN_SETLIST);
  await dropLongTimeouts(page);
  await pressControls(page, 'setlist-menu', 'setlist-duplicate');
  // A toast keeps the language that it was shown in.
  await checkState('toast', { languages: ['en'] });
});

test('the toast of a full setlist', async ({ page, checkState }) => {
  await page.goto('/setlists');
  await importSetlist(
    page,
    createSetlist(...Array(1000).fill({ name: TYPICAL_SONG.name, bpm: 96 })),
  );
  await dropLongTimeouts(page);
  for (const language of LANGUAGES) {
    await setSystemLanguage(page, language);
    await pressControls(page, 'add-song');
    await checkState('toast', { deviceNames: ['smallPhone'], languages: [language] });
  }
});

test('deleting and Recently deleted', async ({ page, checkState }) => {
  await page.goto('/setlists');
  await importSetlist(page, UNBROKEN_SETLIST);
  await pressControls(page, 'setlist-menu', 'setlist-delete');
  await checkState('dialog-confirm');
  await pressControls(page, 'dialog-confirm');
  await importSetlist(page, FULL_SETLIST);
  await pressControls(page, 'song-expand', 'row-options', 'row-delete', 'dialog-confirm');
  await pressControls(page, 'header-back', 'open-recently-deleted');
  await checkState('deleted-item');
  await pressControls(page, 'deleted-erase');
  await checkState('dialog-confirm');
  await pressControls(page, 'dialog-confirm');
  await checkState('recently-deleted-screen');
});

test('Missing tempos', async ({ page, checkState }) => {
  await page.goto('/setlists');
  await importSetlist(page, createSetlist(SONG_WITHOUT_TEMPO, SONG_WITHOUT_TEMPO));
  await pressControls(page, 'setlist-missing-tempos');
  await page.getByTestId('tempos-bpm').fill('288');
  await checkState('tempos-bpm');
  await pressControls(page, 'tempos-save', 'tempos-skip');
  await checkState('tempos-done');
});

test('a missing setlist and a missing song', async ({ page, checkState }) => {
  await page.goto('/setlists/missing');
  await checkState('setlist-detail-screen');
  await page.goto('/setlists/missing/song/missing');
  await checkState('song-editor-screen');
});
