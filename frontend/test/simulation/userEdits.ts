import { createSongContent } from '@steady-set/core/setlist/song';
import { MAX_RECORDS_PER_PAGE } from '@steady-set/core/sync/limits';

const EDIT_WEIGHTS = {
  addSetlist: 2,
  renameSetlist: 2,
  deleteSetlist: 2,
  addSong: 6,
  updateSong: 10,
  moveSong: 6,
  deleteSong: 4,
  restoreItem: 3,
  eraseDeletedItems: 1,
  activateSong: 2,
};

/** The probability that a new setlist needs more than one upload page. */
const LARGE_IMPORT_PROBABILITY = 0.004;

/** Applies one random edit through the library store and returns its name. */
export function applyRandomEdit({ random, history, createUniqueText }, app) {
  const { library } = app;
  const setlist = random.pickItem(library.setlists);
  const song = random.pickItem(setlist?.songs ?? []);
  const createSong = () => createSongContent({ name: 'Song', notes: createUniqueText() });

  const edits = {
    addSetlist() {
      const isLarge = random.nextBoolean(LARGE_IMPORT_PROBABILITY);
      const length = isLarge ? MAX_RECORDS_PER_PAGE + 10 : random.nextInteger(5);
      library.addSetlists([
        { name: createUniqueText(), songs: Array.from({ length }, createSong) },
      ]);
    },
    renameSetlist: () => library.renameSetlist(setlist.id, createUniqueText()),
    deleteSetlist() {
      library.deleteSetlist(setlist.id);
      if (app.library.setlists.some(({ id }) => id === setlist.id))
        throw new Error(`Setlist ${setlist.id} is visible after its deletion`);
    },
    addSong() {
      const index = random.nextBoolean(0.3) ? random.nextInteger(setlist.songs.length) : undefined;
      library.addSongs(setlist.id, [createSong()], index);
      if (index < setlist.songs.length) history.recordOrder(app, setlist.id);
    },
    updateSong: () =>
      song && library.updateSong(setlist.id, song.id, { notes: createUniqueText() }),
    moveSong() {
      const toIndex = random.nextInteger(setlist.songs.length);
      if (!song || toIndex === song.position) return;
      library.moveSong(setlist.id, song.id, toIndex);
      history.recordOrder(app, setlist.id);
    },
    deleteSong: () => song && library.deleteSong(setlist.id, song.id),
    restoreItem() {
      const item = random.pickItem(library.listDeletedItems());
      if (item) library.restoreDeletedItem(item);
    },
    eraseDeletedItems: library.eraseDeletedItems,
    activateSong: () => song && library.activateSong(setlist.id, song.id),
  };

  const editName = setlist ? random.pickWeighted(EDIT_WEIGHTS) : 'addSetlist';
  edits[editName]();
  history.recordEdit(app, library.documents);
  return editName;
}
