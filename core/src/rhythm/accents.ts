import isEqual from 'fast-deep-equal';

import { METERS, type Grouping } from './signature';
import type { GroupedMeter } from './stepGroups';
import type { TempoUnit } from './tempo';

export const BEAT_ACCENTS = ['accent', 'normal', 'silent'] as const;
export type BeatAccent = (typeof BEAT_ACCENTS)[number];

interface AccentFields extends GroupedMeter {
  tempoUnit: TempoUnit;
  accents: BeatAccent[];
}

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

const NEXT_ACCENTS: Record<BeatAccent, BeatAccent> = {
  normal: 'accent',
  accent: 'silent',
  silent: 'normal',
};

/** Returns the song's `accents` with one beat at its next level; empty if all are the defaults. */
export function cycleAccent(song: AccentFields, beatIndex: number): BeatAccent[] {
  const accents = getEffectiveAccents(song).map((accent, index) =>
    index === beatIndex ? NEXT_ACCENTS[accent] : accent,
  );
  return isEqual(accents, getEffectiveAccents({ ...song, accents: [] })) ? [] : accents;
}
