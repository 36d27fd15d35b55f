// Marks that the text, CSV and print writers share. They read the same in every language.
import { getCountedNote } from '../rhythm/tempo';
import type { SongContent } from '../setlist/song';

export const SEGUE_SYMBOL = '→';
const NOTE_SYMBOLS = { quarter: '', eighth: '♪', dottedQuarter: '♩.' } as const;

/** Returns the note that the tempo counts, or an empty string for a quarter. */
export function getTempoSymbol(song: SongContent): string {
  return NOTE_SYMBOLS[getCountedNote(song)];
}
