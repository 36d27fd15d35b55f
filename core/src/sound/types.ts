import type { DrumVoice } from '../rhythm/pattern';
import type { ClickSound } from '../setlist/song';

export const LAYERS = ['click', 'drums'] as const;
export type Layer = (typeof LAYERS)[number];

export type ClickTimbre = ClickSound | 'countIn';

/** `downbeat` is an accent on beat 1, which must stand out from the other accents of its bar. */
export type ClickLevel = 'downbeat' | 'accent' | 'beat' | 'subdivision';

export type Sound =
  | { layer: 'click'; timbre: ClickTimbre; level: ClickLevel }
  | { layer: 'drums'; voices: DrumVoice[]; isSoft?: boolean };

export interface Hit {
  /** The fraction of the bar that precedes the hit. */
  phase: number;
  sound: Sound;
}
