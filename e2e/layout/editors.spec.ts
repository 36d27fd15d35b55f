import { loadSetlist, openApp } from '../support/app';
import { importSetlist } from '../support/songList';
import { pressControls } from './actions';
import { test } from './test';
import { createSetlist, LONGEST_SONG, TYPICAL_SONG, UNBROKEN_SONG } from './userData';

async function openSongEditor(page, song) {
  await page.goto('/setlists');
  await importSetlist(page, createSetlist(song));
  await pressControls(page, 'song-expand', 'row-open-editor');
}

test('the Pattern editor without a song', async ({ page, checkState }) => {
  await page.goto('/pattern');
  await page.getByRole('radio', { name: 'Funk' }).click();
  await checkState('pattern-grid');
});

test('the Pattern editor with the longest song', async ({ page, checkState }) => {
  await openApp(page);
  await loadSetlist(page, createSetlist(LONGEST_SONG));
  await pressControls(page, 'open-pattern');
  await checkState('pattern-grid');
  await pressControls(page, 'pattern-view-notation');
  await checkState('pattern-staff');
});

test('the Song editor with a new song', async ({ page, checkState }) => {
  await page.goto('/setlists');
  await importSetlist(page, createSetlist(LONGEST_SONG));
  await pressControls(page, 'add-song');
  await checkState('song-name');
});

test('the Song editor with an error and a swung pattern', async ({ page, checkState }) => {
  await openSongEditor(page, { ...TYPICAL_SONG, swing: 66, swingUnit: 'sixteenth' });
  await page.getByTestId('song-name').fill('');
  await pressControls(page, 'song-save', 'song-group-swing', 'song-group-pattern');
  await pressControls(page, 'pattern-view-notation');
  await page.getByTestId('toast').waitFor({ state: 'detached' });
  await checkState('song-swing-unit-sixteenth');
});

test('the Song editor with its groups unfolded', async ({ page, checkState }) => {
  await openSongEditor(page, { ...UNBROKEN_SONG, tempoNotSet: true });
  for (const groupName of ['ends', 'swing', 'accents', 'tempo-unit'])
    await pressControls(page, `song-group-${groupName}`);
  await checkState('song-segue');
});

test('the Song editor with a section unfolded', async ({ page, checkState }) => {
  await openSongEditor(page, LONGEST_SONG);
  await pressControls(page, 'song-group-sections', 'section-row');
  await checkState('section-name');
  await pressControls(page, 'section-remove');
  await checkState('dialog-confirm');
});
