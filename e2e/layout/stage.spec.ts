import { loadSetlist, openApp } from '../support/app';
import { expect } from '../support/test';
import { dropLongTimeouts, pressControls } from './actions';
import { test } from './test';
import {
  createSetlist,
  FULL_SETLIST,
  LONGEST_SONG,
  SONG_WITHOUT_TEMPO,
  TYPICAL_SONG,
  UNBROKEN_SETLIST,
  UNBROKEN_SONG,
  VAMP_SONG,
} from './userData';

const PHONES = { deviceNames: ['landscapePhone', 'smallPhone', 'phone'] };
const TABLETS = { deviceNames: ['tablet', 'portraitTablet'] };

/** Holds a `song` that starts below 60 BPM on its first beat: no beat timer or heartbeat fires. */
async function playFirstBeat(page, song) {
  await loadSetlist(page, createSetlist(song, LONGEST_SONG));
  await dropLongTimeouts(page);
  await page.evaluate(() => {
    ConstantSourceNode.prototype.stop = () => {};
  });
  await pressControls(page, 'stage-play');
}

test.beforeEach(({ page }) => openApp(page));

test('Stage and Focus without a setlist', async ({ page, checkState }) => {
  await checkState('stage-screen');
  await checkState('stage-choose-setlist', { ...PHONES, openWith: ['stage-sheet-toggle'] });
  await pressControls(page, 'open-focus');
  await checkState('focus-screen');
});

for (const [description, setlist] of [
  ['a typical song', createSetlist(TYPICAL_SONG, VAMP_SONG)],
  ['the longest song', FULL_SETLIST],
  ['a name without spaces at the end of the set', createSetlist(UNBROKEN_SONG)],
  ['a song without a tempo', createSetlist(SONG_WITHOUT_TEMPO)],
]) {
  test(`Stage and Focus with ${description}`, async ({ page, checkState }) => {
    await loadSetlist(page, setlist);
    await checkState('stage-song-name');
    await pressControls(page, 'open-focus');
    await checkState('focus-song-name');
  });
}

test('Stage and a locked Focus during a vamp', async ({ page, checkState }) => {
  await loadSetlist(page, createSetlist(VAMP_SONG, TYPICAL_SONG));
  await pressControls(page, 'stage-bpm-increase', 'stage-mute', 'stage-play');
  await checkState('stage-section');
  await pressControls(page, 'open-focus', 'focus-lock');
  await checkState('focus-section');
});

test('Stage and Focus with a segue queued in a last bar', async ({ page, checkState }) => {
  const sections = [{ bars: 1, bpm: 20 }, ...VAMP_SONG.sections];
  await playFirstBeat(page, { ...VAMP_SONG, sections, segue: true });
  await pressControls(page, 'stage-next');
  await checkState('stage-section');
  await pressControls(page, 'open-focus');
  await checkState('focus-section');
  await expect(page.getByTestId('focus-next-caption')).toHaveText('Starts on the next bar');
});

test('Stage during a count-in', async ({ page, checkState }) => {
  await playFirstBeat(page, { ...TYPICAL_SONG, bpm: 20 });
  await checkState('beat-bar-counter');
  await expect(page.getByTestId('beat-bar-counter')).toHaveText('Count-in 1 of 2');
});

test('Stage with an empty setlist', async ({ page, checkState }) => {
  await pressControls(page, 'open-setlists', 'setlists-create');
  await page.getByTestId('setlist-name').fill(FULL_SETLIST.name);
  await pressControls(page, 'dialog-confirm');
  await page.getByTestId('setlist-detail-screen').waitFor();
  await pressControls(page, 'header-back', 'header-back');
  await expect(page.getByTestId('stage-next-song')).toHaveText(/^No songs yet/);
  await checkState('stage-next-song');
});

test('a row edited on Stage', async ({ page, checkState }) => {
  await loadSetlist(page, createSetlist(TYPICAL_SONG, UNBROKEN_SONG));
  await checkState('row-editor', { ...TABLETS, openWith: ['song-expand'] });
  await checkState('row-editor', { ...PHONES, openWith: ['stage-sheet-toggle'] });
});

test('segments have equal widths when their labels allow it', async ({ page }) => {
  const segments = page.getByRole('radiogroup', { name: 'Subdivision' }).getByRole('radio');
  const widths = await segments.evaluateAll((elements) =>
    elements.map((element) => element.getBoundingClientRect().width),
  );
  expect(widths).toEqual([85, 85, 85, 85]);
});

test('the option sheets of Stage', async ({ page, checkState }) => {
  await loadSetlist(page, createSetlist(TYPICAL_SONG));
  await checkState('stage-sound-1', { openWith: ['stage-sound'] });
  await pressControls(page, 'sheet-close');
  await checkState('stage-drum-bars-done', { openWith: ['stage-drum-bars'] });
  await pressControls(page, 'sheet-close');
  await checkState('dialog-confirm', { openWith: ['stage-signature-3/4'] });
});

test('the practice sheet and its badges', async ({ page, checkState }) => {
  await pressControls(page, 'stage-practice', 'practice-timer');
  await pressControls(page, 'practice-gap-trainer', 'practice-speed-trainer');
  await checkState('practice-sheet', { openWith: ['stage-practice'] });
  await pressControls(page, 'practice-done');
  await checkState('stage-badges');
});

test('the badge counter shows the badges that do not fit', async ({ page }) => {
  await loadSetlist(page, FULL_SETLIST);
  await pressControls(page, 'stage-badges-more');
  await expect(page.getByTestId('stage-badges')).toHaveText('Stops after bar 999+6');
});

test('the setlist sheet and its dialog', async ({ page, checkState }) => {
  await loadSetlist(page, FULL_SETLIST);
  await checkState('stage-sheet-close', { ...PHONES, openWith: ['stage-sheet-toggle'] });
  await checkState('stage-new-song-name', {
    ...PHONES,
    openWith: ['stage-sheet-toggle', 'stage-save-as-song'],
  });
  await checkState('stage-new-song-name', { ...TABLETS, openWith: ['stage-save-as-song'] });
});

test('a toast with the longest name stays above the beat bar', async ({ page }) => {
  await loadSetlist(page, UNBROKEN_SETLIST);
  await dropLongTimeouts(page);
  await pressControls(page, 'stage-sheet-toggle', 'stage-save-as-song');
  await page.getByTestId('stage-new-song-name').fill(TYPICAL_SONG.name);
  await pressControls(page, 'dialog-confirm');
  const toastBox = await page.getByTestId('toast').boundingBox();
  const beatBarBox = await page.getByLabel(/^Beat bar/).boundingBox();
  expect(toastBox.y + toastBox.height).toBeLessThanOrEqual(beatBarBox.y);
});

test('called songs', async ({ page, checkState }) => {
  await loadSetlist(page, FULL_SETLIST);
  await pressControls(page, 'stage-find-song');
  await page.getByTestId('song-search-result').nth(2).click();
  await checkState('stage-position');
  await pressControls(page, 'open-focus', 'focus-find-song', 'call-timing-next');
  await page.getByTestId('song-search-result').nth(4).click();
  await page.getByTestId('call-sheet').waitFor({ state: 'detached' });
  await checkState('call-cancel-next', { openWith: ['focus-find-song'] });
  await page.getByTestId('song-search').fill('0000');
  await checkState('call-sheet');
  await pressControls(page, 'sheet-close', 'focus-lock');
  await checkState('focus-position');
});
