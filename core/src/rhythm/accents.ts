import type { BeatAccent, SongContent } from '../setlist/song';
import { METERS, type Grouping } from './signature';

type AccentFields = Pick<SongContent, 'signature' | 'tempoUnit' | 'accents' | 'grouping'>;

const DOTTED_QUARTER_GROUPING: Grouping = [3, 3];

/** Returns the index of each group's first beat. A bar without a grouping is one group. */
export function getGroupStartIndexes({ tempoUnit, grouping }: AccentFields): number[] {
  const groupSizes = tempoUnit === 'dottedQuarter' ? DOTTED_QUARTER_GROUPING : grouping;
  const startIndexes = [0];
  let beatIndex = 0;
  for (const groupSize of groupSizes.slice(0, -1)) {
    beatIndex += groupSize;
    startIndexes.push(beatIndex);
  }
  return startIndexes;
}

/** Returns one accent per counted beat: the song's own, or else one at the start of each group. */
export function getEffectiveAccents(song: AccentFields): BeatAccent[] {
  if (song.accents.length > 0) return song.accents;
  const startIndexes = getGroupStartIndexes(song);
  return Array.from({ length: METERS[song.signature].beatCount }, (_, beatIndex) =>
    startIndexes.includes(beatIndex) ? 'accent' : 'normal',
  );
}
