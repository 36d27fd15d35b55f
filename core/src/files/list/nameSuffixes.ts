// "Kite Em" and "Plan B" have the same form, so only the whole list can tell them apart.
import { KEY_SOURCE } from '../table/musicalKey';
import { DURATION_SOURCE, type SongText } from './parseSongText';

const YEAR = String.raw`\((?:19|20|['’])\d\d\)`;
const SUFFIXES = [
  /\.(?:mp3|wav|m4a|flac|aiff?)$/i,
  new RegExp(` ${DURATION_SOURCE}$`),
  new RegExp(`(?: [ie]n)? ${KEY_SOURCE}$`),
  new RegExp(` ${YEAR}$`),
  / by (?!.* by ).+$/,
];
const MIN_SONG_COUNT = 3;

function moveSuffix<Song extends SongText>(songs: Song[], suffix: RegExp): Song[] {
  const matchCount = songs.filter(({ name }) => suffix.test(name)).length;
  if (matchCount < MIN_SONG_COUNT || matchCount <= songs.length / 2) return songs;
  return songs.map((song) => {
    const index = song.name.search(suffix);
    if (index <= 0) return song;
    const details = [...song.details, song.name.slice(index).trim()];
    return { ...song, name: song.name.slice(0, index), details };
  });
}

/** Moves an extension, duration, key, year or artist to the details when most names end with one. */
export function moveNameSuffixes<Song extends SongText>(songs: Song[]): Song[] {
  return SUFFIXES.reduce(moveSuffix, songs);
}
