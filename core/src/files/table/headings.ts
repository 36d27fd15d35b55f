// Words that divide or name a list, in English, Italian, Spanish and French, after `foldText`.
import { foldText } from '../../text/sanitize';
import { MAX_PARSED_TEXT_LENGTH } from '../limits';

const NUMERAL = String.raw`\d{1,2}\.?(?:st|nd|rd|th|ere?|eme|d[oa]|r[oa]|[eoa°ºª])?`;
const NUMBER_WORD = [
  'i{1,3}|iv',
  'one|two|three|four|first|second|third|fourth',
  'uno|due|tre|prim[oa]|second[oa]|terz[oa]',
  'dos|tres|primera?|segund[oa]|tercera?',
  'un|deux|trois|premiere?|deuxieme|seconde|troisieme',
].join('|');
const PART = 'set|part|half|act|block|parte|tempo|atto|blocco|pase|tanda|bloque|acto|partie|bloc';
const SET_STYLE = 'acoustic|electric|main|dinner|dance|last|final|acustico|acoustique';
const ENCORE = 'encores?|bis(?:es)?|otras|rappels?';
const INTERMISSION = [
  '(?:set )?break|interval|intermission|sound ?check|load[ -]in|extras?|spares?|reserves?|backups?',
  'pausa|intervallo|riserv[ae]|descanso|intermedio|reservas?|pause|entracte',
  'prueba de sonido|balances|doors(?= \\d)',
].join('|');
const LIST_WORD = String.raw`set[ -]?list|song ?list|playlist|scaletta|repertorio|repertoire`;
const TIME_PREFIX = /^(?:\d\d?[:.h]\d\d(?: ?[ap]m)?\W+){1,2}|^\d\d ?min\w* (?:d[ei] )?/;
const TIME_SUFFIX = String.raw`(?:[\s\d:.,()~'’–—-]|min\w*|[ap]m|h)*`;

const NUMBERED_PART = [
  `(?:${PART})(?: ?(?:#|n[o°º.] ?)?${NUMERAL}| (?:${NUMBER_WORD}|[a-d]))`,
  `(?:${NUMERAL} ?|(?:${NUMBER_WORD}) )(?:${PART})`,
].join('|');
const NAMED_SET = `(?:${SET_STYLE}) set|set(?: (?:${SET_STYLE}))?`;
const SET_HEADING = new RegExp(String.raw`^(?:${NUMBERED_PART}|${NAMED_SET})(?:$| ?[:(–—-]| \d)`);
const OTHER_HEADING = new RegExp(`^(?:${ENCORE}|${INTERMISSION}|${LIST_WORD})${TIME_SUFFIX}$`);
const ENCORE_HEADING = new RegExp(`^(?:${ENCORE})(?: \\d)?$`);
const TOTAL_LABEL = new RegExp(
  [
    String.raw`^((grand|durata|duracion|duree|ti?empo|temps) |sub)?total[es]{0,2}( (time|songs|length|set \d))?$`,
    String.raw`^\d+ (songs|brani|canzoni|canciones|temas|morceaux|titres)$`,
  ].join('|'),
);

/** Regular expression source for the days of the week. */
export const WEEKDAY_SOURCE = [
  '(?:mon|tues|wednes|thurs|fri|satur|sun)day',
  '(?:lune|marte|mercole|giove|vener)di|sabato|domenica',
  'lunes|martes|miercoles|jueves|viernes|sabado|domingo',
  '(?:lun|mar|mercre|jeu|vendre|same)di|dimanche',
].join('|');
const MONTH_PREFIX =
  'jan|gen|ene|fe[bv]|ma[rygi]|a[pbv]r|ju[nli]|giu|lug|aug|ago|aou|se[pt]|o[ct]t|nov|d[ei]c';
const TITLE_HINT = new RegExp(
  [
    String.raw`\b(?:${LIST_WORD})\b`,
    String.raw`\b(?:gig|rehearsal)$|^(?:concert|concierto|bolo|ensayo|repetition) `,
    String.raw` @ [a-z]|\b(?:${WEEKDAY_SOURCE}),? (?:at |(?:[0-2]?\d|3[01])(?!\d))`,
    String.raw`\d[./-]\d\d?[./-]\d\d`,
  ].join('|'),
);
/** A date, an occasion or a venue. Song titles have these words too. */
const WEAK_TITLE_HINT = new RegExp(
  String.raw`\b(?:${[
    String.raw`^(?:${WEEKDAY_SOURCE})$|20[2-9]\d|\d\d?/\d\d?`,
    String.raw`${NUMERAL} (?:de )?(?:${MONTH_PREFIX})\w*|(?:${MONTH_PREFIX})\w* ${NUMERAL}`,
    'set$|songs|gig|tour|live at|practice|wedding|party$|festival',
    'pub|bar|club|hall|inn|tavern|the .+ arms|theat(?:re|er)',
    'brani|concerto|prove|matrimonio|festa|sagra|piazza|teatro|sala',
    'temas|gira|boda|fiestas|morceaux|tournee|repete|mariage|fete|salle',
  ].join('|')})\b`,
);

function normalizeHeading(text: string): string {
  return foldText(text.slice(0, MAX_PARSED_TEXT_LENGTH))
    .replace(/\s+/g, ' ')
    .replace(/^[^a-z\d]+|[^a-z\d°ºª]+$/g, '');
}

/** True for "SET 1", "2ª parte (45 min)", "Encore:" or "--- break ---". */
export function isSetHeading(text: string): boolean {
  const heading = normalizeHeading(text).replace(TIME_PREFIX, '');
  return SET_HEADING.test(heading) || OTHER_HEADING.test(heading);
}

export function isEncoreHeading(text: string): boolean {
  return ENCORE_HEADING.test(normalizeHeading(text));
}

/** True for the label of a spreadsheet's summary row. */
export function isTotalLabel(text: string): boolean {
  return TOTAL_LABEL.test(normalizeHeading(text));
}

/** True when `text` has a word or a date that suggests the name of a setlist. */
export function hasTitleHint(text: string): boolean {
  return TITLE_HINT.test(normalizeHeading(text));
}

/**
 * True when a first line names the setlist. An opening song can also stand apart or lack what the
 * other songs have, so one of `layoutSignals` is not enough.
 */
export function isTitleText(text: string, layoutSignals: readonly boolean[]): boolean {
  const signals = [...layoutSignals, WEAK_TITLE_HINT.test(normalizeHeading(text))];
  return signals.filter(Boolean).length >= 2 || hasTitleHint(text);
}
