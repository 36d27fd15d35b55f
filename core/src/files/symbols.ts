// Marks that the text, CSV and print writers share. They read the same in every language.
import { METERS } from '../rhythm/signature';
import type { SongContent } from '../setlist/song';

export const SEGUE_SYMBOL = '→';

/** Returns the note that the tempo counts, or an empty string for a quarter. */
export function getTempoSymbol({ signature, tempoUnit }: SongContent): string {
  if (tempoUnit === 'dottedQuarter') return '♩.';
  return METERS[signature].denominator === 8 ? '♪' : '';
}
