import isEqual from 'fast-deep-equal';

import type { BeatAccent, SongContent } from '../setlist/song';
import { getEffectiveAccents } from './accents';

const NEXT_ACCENTS: Record<BeatAccent, BeatAccent> = {
  normal: 'accent',
  accent: 'silent',
  silent: 'normal',
};

/** Returns the song's `accents` with one beat at its next level; empty if all are the defaults. */
export function cycleAccent(song: SongContent, beatIndex: number): BeatAccent[] {
  const accents = getEffectiveAccents(song).map((accent, index) =>
    index === beatIndex ? NEXT_ACCENTS[accent] : accent,
  );
  return isEqual(accents, getEffectiveAccents({ ...song, accents: [] })) ? [] : accents;
}
