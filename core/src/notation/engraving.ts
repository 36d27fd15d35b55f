// Lengths are in staff spaces, from Bravura's metadata. y grows downwards from the top line.
import type { DrumVoice } from '../rhythm/pattern';
import type { NoteValue } from './transcribe';

/** A SMuFL character with its origin on the baseline, at its left edge. */
export interface Glyph {
  /** Unique in a bar, such as `kick-9` for the kick on step 9. */
  id: string;
  character: string;
  x: number;
  y: number;
}

export interface Rectangle {
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface Shapes {
  glyphs: Glyph[];
  rectangles: Rectangle[];
}

/** Also the size of a SMuFL font's em. */
export const STAFF_HEIGHT = 4;
export const NOTEHEAD_WIDTH = 1.18;
export const THICKNESSES = { staffLine: 0.13, stem: 0.12, beam: 0.5, barLine: 0.16 } as const;

export const PERCUSSION_CLEF = '\uE069';
export const AUGMENTATION_DOT = '\uE1E7';
const TIME_SIGNATURE_ZERO = 0xe080;

export function getTimeSignatureDigit(digit: number): string {
  return String.fromCharCode(TIME_SIGNATURE_ZERO + digit);
}

/** `stemY` is where an upward stem meets the notehead. */
export const NOTEHEADS: Record<DrumVoice, { character: string; y: number; stemY: number }> = {
  hihat: { character: '\uE0A9', y: -0.5, stemY: -0.944 },
  snare: { character: '\uE0A4', y: 1.5, stemY: 1.332 },
  kick: { character: '\uE0A4', y: 3.5, stemY: 3.332 },
};

export const RESTS: Record<NoteValue, { character: string; y: number }> = {
  whole: { character: '\uE4E3', y: 1 },
  half: { character: '\uE4E4', y: 2 },
  quarter: { character: '\uE4E5', y: 2 },
  eighth: { character: '\uE4E6', y: 2 },
  sixteenth: { character: '\uE4E7', y: 2 },
};

export const FLAGS: Partial<Record<NoteValue, string>> = { eighth: '\uE240', sixteenth: '\uE242' };
