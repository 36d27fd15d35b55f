import { foldText, sanitizeSingleLineText } from '../text/sanitize';
import type { Setlist, Song } from './records';

const NOTES_PREVIEW_LENGTH = 120;

// Phone keyboards type curly apostrophes, and people leave punctuation out of a search.
const IGNORED_PUNCTUATION = /['‘’`´"“”.,!?¡¿()-]/g;

// Letters that Unicode normalization does not decompose.
const LETTER_EQUIVALENTS: Record<string, string> = {
  œ: 'oe',
  æ: 'ae',
  ß: 'ss',
  ø: 'o',
  ł: 'l',
  đ: 'd',
};
const UNDECOMPOSED_LETTERS = new RegExp(`[${Object.keys(LETTER_EQUIVALENTS).join('')}]`, 'g');

export interface SongMatch {
  song: Song;
  setlistName: string;
}

interface SearchText {
  name: string;
  nameAndNotes: string;
}

// Songs are immutable, so an entry is valid for as long as its key exists.
const searchTextCache = new WeakMap<Song, SearchText>();

/** The start of `notes` on one line. */
export function getNotesPreview(notes: string): string {
  return sanitizeSingleLineText(notes, NOTES_PREVIEW_LENGTH);
}

function normalizeSearchText(text: string): string {
  return foldText(text)
    .replace(IGNORED_PUNCTUATION, '')
    .replace(UNDECOMPOSED_LETTERS, (letter) => LETTER_EQUIVALENTS[letter] ?? letter);
}

function getSearchText(song: Song): SearchText {
  let searchText = searchTextCache.get(song);
  if (!searchText) {
    const name = normalizeSearchText(song.name);
    searchText = {
      name,
      nameAndNotes: `${name} ${normalizeSearchText(getNotesPreview(song.notes))}`,
    };
    searchTextCache.set(song, searchText);
  }
  return searchText;
}

/**
 * Finds the songs whose name or notes preview contains every word of `query`, ignoring case,
 * diacritics and punctuation. Names that start with `query` come first and matches in the notes
 * last; within a rank, the order of `setlists` is kept. An empty query matches every song.
 */
export function searchSongs(setlists: readonly Setlist[], query: string): SongMatch[] {
  const terms = normalizeSearchText(query).trim().split(/\s+/);
  const prefix = terms.join(' ');
  const containsTerms = (text: string): boolean => terms.every((term) => text.includes(term));

  const prefixMatches: SongMatch[] = [];
  const nameMatches: SongMatch[] = [];
  const notesMatches: SongMatch[] = [];
  for (const { name: setlistName, songs } of setlists) {
    for (const song of songs) {
      const { name, nameAndNotes } = getSearchText(song);
      if (!containsTerms(nameAndNotes)) continue;
      if (name.startsWith(prefix)) prefixMatches.push({ song, setlistName });
      else if (containsTerms(name)) nameMatches.push({ song, setlistName });
      else notesMatches.push({ song, setlistName });
    }
  }
  return [...prefixMatches, ...nameMatches, ...notesMatches];
}
