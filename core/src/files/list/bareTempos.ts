// "Kite 96" and "Route 66" have the same form, so only the whole list can tell them apart.
import type { ImportNotice } from '../importResult';
import { KEY_SOURCE } from '../table/musicalKey';
import { isPlausibleTempo } from '../table/tempoCell';
import { isPartOfName } from './numberedNames';
import type { SongText } from './parseSongText';
import { canBeTempo, TEMPO_SOURCE } from './tempoText';

export interface ListedSong extends SongText {
  lineNumber: number;
  /** The text that the fields were parsed from. */
  text: string;
  notices: ImportNotice[];
}

/** "Kite 96", "Kite 96?" or "Kite 96 Em". */
const TRAILING_NUMBER = new RegExp(
  String.raw`^(.*?\S)[ -](${TEMPO_SOURCE}\??)(?:\.| (${KEY_SOURCE}))?$`,
);
/** "Kite 96 guitar starts" or "Kite 96 (brushes)". */
const NUMBER_BEFORE_REMARK = new RegExp(
  String.raw`^([^(]*?\S) (?=\d\d)(${TEMPO_SOURCE}),? (\D.*)$`,
);
const BRACKETED_NUMBER = /\((\d{2,3})\)$/;
const YEAR_HEADER = /\b(year|anno|año|année)\b/i;
const TEMPO_HEADER = /\b(bpm|ti?empo)\b/i;

interface NumberSplit {
  head: string;
  tempo: string;
  /** The key or remark after the number, if any. */
  tail: string[];
}

function splitAtNumber(text: string, pattern: RegExp): NumberSplit | null {
  if (!/\d\d/.test(text)) return null;
  const [, head = '', tempo = '', tail] = pattern.exec(text) ?? [];
  if (!canBeTempo(tempo, tail) || isPartOfName(head, tempo)) return null;
  return { head, tempo, tail: tail ? [tail] : [] };
}

type TempoReader = (song: SongText) => Partial<SongText> | null;

const readAfterName: TempoReader = ({ name, details }) => {
  const match = splitAtNumber(name, TRAILING_NUMBER) ?? splitAtNumber(name, NUMBER_BEFORE_REMARK);
  return match && { name: match.head, tempo: match.tempo, details: [...match.tail, ...details] };
};

const readAfterDetails: TempoReader = ({ details }) => {
  const match = splitAtNumber(details.at(-1) ?? '', TRAILING_NUMBER);
  if (!match) return null;
  return { tempo: match.tempo, details: [...details.slice(0, -1), match.head, ...match.tail] };
};

const readFirstField: TempoReader = ({ name, details: [nextField, ...details] }) =>
  isPlausibleTempo(name) && nextField ? { name: nextField, tempo: name, details } : null;

const readBeforeName: TempoReader = (song) => {
  const [, tempo = '', name] = /^(\d+) (.+)/.exec(song.name) ?? [];
  return isPlausibleTempo(tempo) ? { name, tempo } : null;
};

/** The more titles and band names share a form, the more songs it takes to trust it. */
const CONVENTIONS = [
  { readTempo: readAfterName, minSongCount: 2 },
  { readTempo: readFirstField, minSongCount: 3 },
  { readTempo: readAfterDetails, minSongCount: 3 },
  { readTempo: readBeforeName, minSongCount: 8 },
];

/** The smaller the share of songs that match, the more of them it takes. */
function followsConvention(matchCount: number, minSongCount: number, songCount: number): boolean {
  const share = matchCount / songCount;
  if (share > 0.5) return matchCount >= minSongCount;
  return share >= 0.25 && matchCount >= minSongCount * (share === 0.5 ? 1.5 : 3);
}

/** In a list of "Title - Artist" lines, a single "Title - 112" names a band. */
function findNumericArtist(songs: readonly ListedSong[]): ListedSong | undefined {
  const [song, ...otherSongs] = songs.filter(({ tempo }) => tempo !== '');
  const artistCount = songs.filter(({ details }) => details.length > 0).length;
  const isArtistList = artistCount >= 2 && artistCount > songs.length / 2;
  const isOnlyField = song?.details.length === 0 && /[-–—] \d+$/.test(song.text);
  return isArtistList && isOnlyField && otherSongs.length === 0 ? song : undefined;
}

function addNotice(song: ListedSong, notice: ImportNotice): ListedSong {
  return { ...song, notices: [...song.notices, notice] };
}

function moveTempoToDetails(song: ListedSong): ListedSong {
  const fields = { tempo: '', details: [...song.details, song.tempo] };
  return addNotice({ ...song, ...fields }, { kind: 'possibleTempo', original: song.tempo });
}

function markTempoAsGuessed(song: ListedSong): ListedSong {
  return addNotice(song, { kind: 'guessedTempo', original: song.text, result: song.tempo });
}

function readBareTempo(song: ListedSong, readTempo: TempoReader | undefined): ListedSong {
  const fields = readTempo?.(song);
  if (fields) return markTempoAsGuessed({ ...song, ...fields });
  const unreadNumber =
    (readAfterName(song) ?? readAfterDetails(song))?.tempo ?? BRACKETED_NUMBER.exec(song.name)?.[1];
  return unreadNumber ? addNotice(song, { kind: 'possibleTempo', original: unreadNumber }) : song;
}

/** Reads unlabelled numbers as tempos where the list does so throughout, and lists each case. */
export function resolveBareTempos(songs: readonly ListedSong[], headerLine: string): ListedSong[] {
  const songsWithoutTempo = songs.filter(({ tempo }) => tempo === '');
  const convention = CONVENTIONS.find(({ readTempo, minSongCount }) =>
    followsConvention(songsWithoutTempo.filter(readTempo).length, minSongCount, songs.length),
  );
  const numericArtistSong = findNumericArtist(songs);
  const hasYears = YEAR_HEADER.test(headerLine) && !TEMPO_HEADER.test(headerLine);

  return songs.map((song) => {
    if (song.tempo === '') return readBareTempo(song, convention?.readTempo);
    const isBareNumber = isPlausibleTempo(song.tempo);
    if (song === numericArtistSong || (isBareNumber && hasYears)) return moveTempoToDetails(song);
    const hasOtherNumber = song.details.some(isPlausibleTempo);
    return isBareNumber && hasOtherNumber ? markTempoAsGuessed(song) : song;
  });
}
