// Steps in a song list, on Setlist detail or on Stage, and in the Song editor.
import { expect } from '../support/test';
import { getVisibleSetlist } from './checks';
import { changeSignature, goBack, MAX_SONG_COUNT, pickBpm, pickNotes } from './inputs';

const hasSongRows = (walk) => getVisibleSetlist(walk)?.songs.length > 0;

function pickRow(walk) {
  const setlist = getVisibleSetlist(walk);
  const index = walk.random.nextInteger(setlist.songs.length);
  return { setlist, index, song: setlist.songs[index] };
}

async function expandRow(walk) {
  const row = pickRow(walk);
  await walk.driver.press(walk.driver.locate('song-expand').nth(row.index));
  return row;
}

/** Fills the row's form or the Song editor, and returns the entered fields. */
async function fillSongForm(walk, testIdPrefix, song) {
  const { model, driver, random } = walk;
  const content = { name: model.createName('Café') };
  if (random.nextBoolean(0.7)) content.bpm = pickBpm(walk);
  if (random.nextBoolean(0.5)) content.notes = pickNotes(walk);
  for (const [field, value] of Object.entries(content))
    await driver.fill(`${testIdPrefix}-${field}`, value);
  if (random.nextBoolean(0.3)) content.signature = await changeSignature(walk, testIdPrefix, song);
  return content;
}

/** Saves the form, or leaves it and answers the prompt. Returns whether it was saved. */
async function closeForm({ driver, random }, saveTestId, leaveForm) {
  const testId = random.pickWeighted({ [saveTestId]: 4, 'unsaved-save': 1, 'unsaved-discard': 1 });
  if (testId !== saveTestId) await leaveForm();
  await driver.press(testId);
  return testId !== 'unsaved-discard';
}

/** Returns the saved fields, or `null` if they were discarded. */
async function completeSongEditor(walk, song) {
  const content = await fillSongForm(walk, 'song', song);
  if (walk.random.nextBoolean(0.3)) {
    // The preview replaces Stage's click and must end with the screen.
    await walk.driver.press('song-play');
    walk.model.isPlaying = false;
    walk.silence = null;
  }
  const isSaved = await closeForm(walk, 'song-save', () => goBack(walk, 'song-cancel'));
  return isSaved ? content : null;
}

export const SONG_STEPS = {
  selectSong: {
    weight: 8,
    isEnabled: hasSongRows,
    async run(walk) {
      const { model, driver } = walk;
      const { setlist, index, song } = pickRow(walk);
      await driver.press(driver.locate('song-row-name').nth(index));
      if (!(model.isPlaying && song === model.loadedSong)) model.selectSong(setlist, song);
      model.screens.length = 1;
      model.isSheetOpen = false;
    },
  },

  dragSong: {
    weight: 6,
    isEnabled: (walk) => hasSongRows(walk) && (walk.isTablet || !walk.isRotated),
    async run(walk) {
      const { setlist, index: fromIndex } = pickRow(walk);
      const toIndex = pickRow(walk).index;
      await walk.driver.dragRow(fromIndex, toIndex, walk.random.pickItem([1, 2, 8]));
      walk.model.moveSong(setlist, fromIndex, toIndex);
    },
  },

  editRow: {
    weight: 4,
    isEnabled: hasSongRows,
    async run(walk) {
      const { song } = await expandRow(walk);
      const content = await fillSongForm(walk, 'row', song);
      if (await closeForm(walk, 'row-save', () => walk.driver.press('row-collapse')))
        walk.model.updateSong(song, content);
    },
  },

  leaveEditedRow: {
    weight: 2,
    isEnabled: (walk) => hasSongRows(walk) && walk.model.getScreen().name === 'setlist-detail',
    async run(walk) {
      const { model, driver, random } = walk;
      const { song } = await expandRow(walk);
      const content = await fillSongForm(walk, 'row', song);
      if (random.nextBoolean(0.3)) {
        await goBack(walk);
        await driver.press('unsaved-cancel');
        await expect(driver.locate('unsaved-cancel')).toBeHidden();
      }
      await goBack(walk);
      const isSaved = random.nextBoolean(0.5);
      await driver.press(isSaved ? 'unsaved-save' : 'unsaved-discard');
      if (isSaved) model.updateSong(song, content);
      model.screens.pop();
    },
  },

  addSong: {
    weight: 3,
    isEnabled: (walk) => getVisibleSetlist(walk)?.songs.length < MAX_SONG_COUNT,
    async run(walk) {
      const song = walk.model.createSong();
      await walk.driver.press('add-song');
      const content = await completeSongEditor(walk, song);
      if (content) walk.model.addSong(getVisibleSetlist(walk), { ...song, ...content });
    },
  },

  editSong: {
    weight: 2,
    isEnabled: hasSongRows,
    async run(walk) {
      const { song } = await expandRow(walk);
      await walk.driver.press('row-open-editor');
      const content = await completeSongEditor(walk, song);
      if (content) walk.model.updateSong(song, content);
    },
  },

  deleteSong: {
    weight: 2,
    isEnabled: hasSongRows,
    async run(walk) {
      const { setlist, song } = await expandRow(walk);
      const testIds = walk.random.pickItem([
        ['row-options', 'row-delete', 'dialog-confirm'],
        ['row-open-editor', 'song-delete', 'dialog-confirm'],
      ]);
      for (const testId of testIds) await walk.driver.press(testId);
      walk.model.deleteSong(setlist, song);
    },
  },
};
