// What the app must show, play and store. It shares no rule with the app's own code.

const DEFAULT_CONTENT = { bpm: 120, signature: '4/4', hasKick: false, notes: '' };

export function createModel() {
  let nameCount = 0;

  const model = {
    /** `{ name, songs, activeSong }`. Every name is unique. */
    setlists: [],
    activeSetlist: null,
    loadedSong: null,
    /** The loaded song with Stage's temporary changes. */
    workingSong: { ...DEFAULT_CONTENT },
    isPlaying: false,
    /** The navigation stack: `{ name, setlist? }`. */
    screens: [{ name: 'stage' }],
    isSheetOpen: false,
    isStorageFailing: false,
    /** The library as of the last step in which storage worked. */
    storedLibrary: [],

    getScreen: () => model.screens.at(-1),
    createName: (prefix) => `${prefix} n${++nameCount}x`,
    createSong: (content = {}) => ({
      ...DEFAULT_CONTENT,
      ...content,
      name: model.createName('Café'),
    }),

    getAdjacentSong(distance) {
      const { songs = [], activeSong } = model.activeSetlist ?? {};
      return songs[songs.indexOf(activeSong) + distance] ?? null;
    },

    loadSong(song) {
      model.loadedSong = song;
      model.workingSong = { ...(song ?? DEFAULT_CONTENT) };
      model.isPlaying = false;
    },

    selectSong(setlist, song) {
      model.activeSetlist = setlist;
      setlist.activeSong = song;
      model.loadSong(song);
    },

    activateSetlist(setlist) {
      model.activeSetlist = setlist;
      model.isPlaying = false;
      if (setlist) setlist.activeSong ??= setlist.songs[0];
      const song = setlist?.activeSong ?? null;
      if (song !== model.loadedSong) model.loadSong(song);
    },

    addSetlist(songs) {
      const setlist = { name: model.createName('Gig'), songs, activeSong: null };
      model.setlists.push(setlist);
      return setlist;
    },

    deleteSetlist(setlist) {
      model.setlists.splice(model.setlists.indexOf(setlist), 1);
      if (setlist === model.activeSetlist) model.activateSetlist(null);
    },

    addSong(setlist, song, index = setlist.songs.length) {
      setlist.songs.splice(index, 0, song);
      if (setlist === model.activeSetlist && !setlist.activeSong) model.selectSong(setlist, song);
    },

    updateSong(song, content) {
      for (const [field, value] of Object.entries(content)) {
        if (song === model.loadedSong && song[field] !== value) model.workingSong[field] = value;
        song[field] = value;
      }
    },

    moveSong({ songs }, fromIndex, toIndex) {
      songs.splice(toIndex, 0, ...songs.splice(fromIndex, 1));
    },

    deleteSong(setlist, song) {
      const index = setlist.songs.indexOf(song);
      setlist.songs.splice(index, 1);
      if (song === model.loadedSong)
        model.selectSong(setlist, setlist.songs[index] ?? setlist.songs.at(-1) ?? null);
    },
  };
  return model;
}

/** Reduces the model's setlists, or the app's, to one comparable form. */
export function summarizeLibrary(setlists) {
  return setlists
    .map((setlist) => ({
      name: setlist.name,
      songs: setlist.songs.map(({ name, bpm, signature, notes, hasKick, pattern }) => ({
        name,
        bpm,
        signature,
        notes,
        hasKick: hasKick ?? pattern.kick[0],
      })),
    }))
    .sort((left, right) => left.name.localeCompare(right.name));
}
