// "Kite 96" and "Route 66" have the same form, so only the whole list can tell them apart.
import type { ImportNotice } from '../importResult';
import { KEY_SOURCE } from '../table/musicalKey';
import { isPlausibleTempo } from '../table/tempoCell';
import type { SongText } from './parseSongText';

export interface ListedSong extends SongText {
  lineNumber: number;
  /** The text that the fields were parsed from. */
  text: string;
  notices: ImportNotice[];
}

const TRAILING_NUMBER = new RegExp(`^(.*\\S)[ -](\\d{2,3}(?:[.,]\\d+)?)(?: (${KEY_SOURCE}))?$`);
const BRACKETED_NUMBER = /\((\d{2,3})\)$/;
/** Words that a number completes: "Summer of 69", "Sonata No. 32". */
const ENDS_WITH_CONNECTOR =
  /(^|\s)(of|the|del|dei|de|des|di|du|no\.|n[°º.]|nr\.?|number|numero|op\.?|vol\.?|part|pt\.?)$/i;
/** Names that a number completes: "Route 66", "Blink-182". */
const NUMBERED_NOUN =
  /^(route|ruta|highway|interstate|room|studio|apartment|flight|channel|area|apollo|psalm|salmo|psaume|sonnet|catch|blink|sum|level|eiffel|front|heaven|matchbox|old|sham|isla|ub|m)$/i;

function splitTrailingNumber(text: string): { head: string; tempo: string; keys: string[] } | null {
  const [, head = '', tempo = '', key] = TRAILING_NUMBER.exec(text) ?? [];
  const completesName = ENDS_WITH_CONNECTOR.test(head) || NUMBERED_NOUN.test(head);
  return isPlausibleTempo(tempo) && !completesName ? { head, tempo, keys: key ? [key] : [] } : null;
}

type TempoReader = (song: SongText) => Partial<SongText> | null;

const readAfterName: TempoReader = ({ name, details }) => {
  const match = splitTrailingNumber(name);
  return match && { name: match.head, tempo: match.tempo, details: [...match.keys, ...details] };
};

const readAfterDetails: TempoReader = ({ details }) => {
  const match = splitTrailingNumber(details.at(-1) ?? '');
  if (!match) return null;
  return { tempo: match.tempo, details: [...details.slice(0, -1), match.head, ...match.keys] };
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
  { readTempo: readAfterDetails, minSongCount: 4 },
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

/** Reads unlabelled numbers as tempos where the list does so throughout, and lists each case. */
export function resolveBareTempos(songs: readonly ListedSong[]): ListedSong[] {
  const songsWithoutTempo = songs.filter(({ tempo }) => tempo === '');
  const convention = CONVENTIONS.find(({ readTempo, minSongCount }) =>
    followsConvention(songsWithoutTempo.filter(readTempo).length, minSongCount, songs.length),
  );
  const numericArtistSong = findNumericArtist(songs);

  return songs.map((song) => {
    const { text: original, tempo } = song;
    if (song === numericArtistSong) {
      const artistSong = { ...song, tempo: '', details: [tempo] };
      return addNotice(artistSong, { kind: 'possibleTempo', original: tempo });
    }
    if (tempo !== '') {
      const isAmbiguous = isPlausibleTempo(tempo) && song.details.some(isPlausibleTempo);
      return isAmbiguous
        ? addNotice(song, { kind: 'guessedTempo', original, result: tempo })
        : song;
    }
    const fields = convention?.readTempo(song);
    if (fields) {
      const result = fields.tempo;
      return addNotice({ ...song, ...fields }, { kind: 'guessedTempo', original, result });
    }
    const unreadNumber =
      (readAfterName(song) ?? readAfterDetails(song))?.tempo ??
      BRACKETED_NUMBER.exec(song.name)?.[1];
    return unreadNumber ? addNotice(song, { kind: 'possibleTempo', original: unreadNumber }) : song;
  });
}
