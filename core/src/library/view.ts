import type { Setlist, Song } from '../setlist/records';
import { foldText } from '../text/sanitize';
import { compareText, isVisible, type DocumentMap, type SetlistDocument } from './document';

/** Shown while sync has delivered a setlist's songs but not yet its name. */
const PENDING_NAME = '…';

const renumberedSongs = new WeakMap<Song, Song>();

function renumberSong(song: Song, position: number): Song {
  if (song.position === position) return song;
  const cached = renumberedSongs.get(song);
  const renumbered = cached?.position === position ? cached : { ...song, position };
  renumberedSongs.set(song, renumbered);
  return renumbered;
}

interface SetlistView {
  setlist: Setlist;
  sortKey: string;
}

/** Ignores case and accents, and pads numbers so that "Set 2" precedes "Set 10". */
function createSortKey({ id, name }: Setlist): string {
  return `${foldText(name).replace(/\d+/g, (digits) => digits.padStart(10, '0'))}\n${id}`;
}

// Keyed by the song array, which a change to unsent marks or tombstones leaves as it is.
const views = new WeakMap<readonly Song[], SetlistView>();

function getView({ record, songs }: SetlistDocument): SetlistView {
  const name = record.name || PENDING_NAME;
  const cached = views.get(songs);
  if (cached?.setlist.name === name) return cached;
  const setlist = { id: record.id, name, songs: cached?.setlist.songs ?? songs.map(renumberSong) };
  const view = { setlist, sortKey: createSortKey(setlist) };
  views.set(songs, view);
  return view;
}

/**
 * Returns the visible setlists, sorted by name, with song positions 0 to n - 1. Unchanged
 * setlists and songs keep their identity between calls.
 */
export function listSetlists(documents: DocumentMap): Setlist[] {
  return [...documents.values()]
    .filter(isVisible)
    .map(getView)
    .sort((left, right) => compareText(left.sortKey, right.sortKey))
    .map(({ setlist }) => setlist);
}
