// "Kite - The Owls" and "The Owls - Kite" have the same form. The title is first by default.
import { getHeaderTopic } from '../table/headers';
import { isMusicalKey } from '../table/musicalKey';
import type { ListedSong } from './bareTempos';

/** A song can be played twice, so one repeated name proves nothing. */
const MIN_REPEAT_COUNT = 2;
const MIN_REPEAT_FRACTION = 0.2;
const GENERIC_TITLE = /\b(medley|mash-?up|popurr|pot-pourri|intro|interlud|jam$|solo$)/i;

/** True when the song has two text fields around a dash, so that either could be the title. */
export function hasTwoNames({ text, details: [detail] }: ListedSong): boolean {
  if (detail === undefined || isMusicalKey(detail)) return false;
  return text.replace(/[–—]/g, '-').includes(`- ${detail}`);
}

function countRepeats(values: readonly string[]): number {
  return values.length - new Set(values).size;
}

/** Artists repeat in a list and titles do not. */
function hasRepeatedFirstField(songs: readonly ListedSong[]): boolean {
  const repeatCount =
    countRepeats(songs.map(({ name }) => name)) -
    countRepeats(songs.map(({ details }) => details[0]!));
  return repeatCount >= Math.max(MIN_REPEAT_COUNT, songs.length * MIN_REPEAT_FRACTION);
}

function swapNames(song: ListedSong): ListedSong {
  const [title = '', ...otherDetails] = song.details;
  return { ...song, name: title, details: [song.name, ...otherDetails] };
}

/** Makes the title the name where `headerLine` or repetition shows that the artist is first. */
export function resolveArtistOrder(songs: ListedSong[], headerLine: string): ListedSong[] {
  const isArtistFirst =
    getHeaderTopic(headerLine.split(' ')[0]!) === 'artist' ||
    hasRepeatedFirstField(
      songs.filter((song) => hasTwoNames(song) && !GENERIC_TITLE.test(song.name)),
    );
  return isArtistFirst ? songs.map((song) => (hasTwoNames(song) ? swapNames(song) : song)) : songs;
}
