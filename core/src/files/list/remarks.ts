// Words that musicians note beside a song, in English, Italian, Spanish and French.
import { foldText } from '../../text/sanitize';
import { LENGTH_UNIT_SOURCE } from '../table/tempoCell';

const REMARK_WORDS = [
  'swing|shuffle|straight|half[ -]?time|double[ -]?time|app?rox|circa|environ',
  'drums?|bass|guitar|gtr|vocals?|piano|brushes|starts?|intro|outro|chorus|after|count[ -]in|drop d',
  'batteria|basso|chitarra|voce|spazzole|attacca|finale',
  'bateria|bajo|guitarra|voz|escobillas|empieza',
  'batterie|basse|guitare|voix|balais|depart',
].join('|');
const REMARK = new RegExp(String.raw`^\(.*\)$|^[ie]n \d+/\d|\b(?:${REMARK_WORDS})\b`);
const LEADING_LENGTH_UNIT = new RegExp(`^${LENGTH_UNIT_SOURCE}`);
const PLAYING_NOTE = new RegExp(
  String.raw`^(?:capo|cejilla|key:|key of) |\bx ?\d$|\d ${LENGTH_UNIT_SOURCE}`,
);

/** True for the text after the number in "96 guitar starts", but not in "50 Cent" or "32 bars". */
export function isRemarkAfterTempo(text: string): boolean {
  const foldedText = foldText(text);
  return REMARK.test(foldedText) && !LEADING_LENGTH_UNIT.test(foldedText);
}

/** True for "capo 2", "chorus x2" or "intro 8 bars", which are not part of a name. */
export function isPlayingNote(text: string): boolean {
  return PLAYING_NOTE.test(foldText(text));
}
