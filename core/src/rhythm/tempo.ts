import { clampToRange } from '../clamp';
import { METERS, type Signature } from './signature';

export const BPM_RANGE = { min: 20, max: 300 } as const;

export const TEMPO_UNITS = ['beat', 'dottedQuarter'] as const;
/** The note value that `bpm` counts. `dottedQuarter` is valid in 6/8 only. */
export type TempoUnit = (typeof TEMPO_UNITS)[number];

export function clampBpm(bpm: number): number {
  return clampToRange(Math.round(bpm), BPM_RANGE);
}

export type CountedNote = 'quarter' | 'eighth' | 'dottedQuarter';

export function getCountedNote(song: { signature: Signature; tempoUnit: TempoUnit }): CountedNote {
  if (song.tempoUnit === 'dottedQuarter') return song.tempoUnit;
  return METERS[song.signature].denominator === 8 ? 'eighth' : 'quarter';
}
