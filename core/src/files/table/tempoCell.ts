import { BPM_RANGE, clampBpm, type TempoUnit } from '../../rhythm/tempo';
import { foldText } from '../../text/sanitize';
import type { ImportNotice } from '../importResult';
import { MAX_PARSED_TEXT_LENGTH } from '../limits';

/** A larger number is a year, an id or a duration, so it is not clamped into a tempo. */
const MAX_CLAMPED_BPM = 500;
/** Without a label, a smaller number is more often a count, an album or a part. */
const MIN_UNLABELLED_BPM = 30;

const PLACEHOLDER = /^([-–—?.x/]*|tb[acd]|#?n[/.]?[ad]\.?|nan|null|none|unknown|0([.,]0+)?)$/i;
const TEMPO_LABEL =
  /b\.?p\.?m\.?|ppm|ti?empo|^(?:q\.?|negra|noire|semiminima)(?= ?=)|^ ?(?:at|à|click?)\b|[♩♪]\.?|[=@]/gi;
// Excludes digits that belong to a time, a date, a negative number, "bar 32" or "80s".
const STANDALONE_NUMBER =
  /(?<![\w:/-]|\d[.,'’′]|\d ?min |\b(?:bar|battuta|comp[aá]s|mesure) )\d+(?:[.,]\d+)?(?!(?!ish)[\w'’′%]|[:.,]\d|[-/]\d+[-/]\d)/gi;
const SCIENTIFIC_NUMBER = /^\d([.,]\d+)?e\+?\d+$/i;
/** Regular expression source for the units that make a number a length and not a tempo. */
export const LENGTH_UNIT_SOURCE = String.raw`(?:m?s|secs?|second[eis]*|segundos|mins?|minut[eios]+|bars?|battute|compases|mesures)\b`;
const LENGTH_UNIT = new RegExp(String.raw`^\s*${LENGTH_UNIT_SOURCE}`, 'i');

interface TempoCell {
  /** `null` when the cell holds no tempo. */
  bpm: number | null;
  /** Text that is not the number; it goes into the notes. */
  remark: string;
  notices: ImportNotice[];
}

export function parseDecimal(text: string): number {
  return Number(text.replace(',', '.'));
}

/** True when `text` is only a number, in the range that is read as a tempo without a label. */
export function isPlausibleTempo(text: string): boolean {
  if (!/^[1-9]\d{1,2}([.,]\d+)?$/.test(text)) return false;
  const value = parseDecimal(text);
  return value >= MIN_UNLABELLED_BPM && value <= BPM_RANGE.max;
}

export function isPlaceholder(text: string): boolean {
  return PLACEHOLDER.test(text);
}

export function parseTempoUnit(text: string): TempoUnit | null {
  const foldedText = foldText(text);
  if (/♩\.|^q\.|dotted|puntat|puntillo|pointee/.test(foldedText)) return 'dottedQuarter';
  return /♪|eighth|croma|corchea|croche/.test(foldedText) ? 'beat' : null;
}

function findTempoNumber(text: string): string | undefined {
  return Array.from(text.matchAll(STANDALONE_NUMBER)).find((match) => {
    const value = parseDecimal(match[0]);
    const isLength = LENGTH_UNIT.test(text.slice(match.index + match[0].length));
    return !isLength && value >= BPM_RANGE.min && value <= MAX_CLAMPED_BPM;
  })?.[0];
}

/** Reads "96", "92,5 bpm", "♩. = 60", "96-100" or "88, faster at the end". */
export function parseTempoCell(text: string): TempoCell {
  // Most cells are a plain tempo, which needs none of the patterns below.
  const integerBpm = Number(/^(\d+)(?: ?bpm)?$/i.exec(text)?.[1] ?? 0);
  if (integerBpm === clampBpm(integerBpm)) return { bpm: integerBpm, remark: '', notices: [] };

  const unlabelledText = text
    .slice(0, MAX_PARSED_TEXT_LENGTH)
    .normalize('NFKC')
    .replace(SCIENTIFIC_NUMBER, (number) => String(parseDecimal(number)))
    .replace(TEMPO_LABEL, ' ')
    .replace(/^[\s:']+/, '')
    .trim();
  if (isPlaceholder(unlabelledText)) return { bpm: null, remark: '', notices: [] };

  const numberText = findTempoNumber(unlabelledText);
  if (!numberText) {
    return { bpm: null, remark: text, notices: [{ kind: 'unreadTempo', original: text }] };
  }

  const value = parseDecimal(numberText);
  const bpm = clampBpm(value);
  const hasRemark = numberText !== unlabelledText;
  const change = { original: numberText, result: String(bpm) };
  const notices: ImportNotice[] = [];
  if (hasRemark) notices.push({ kind: 'guessedTempo', ...change, original: text });
  if (bpm !== Math.round(value)) notices.push({ kind: 'clampedValue', field: 'bpm', ...change });
  else if (bpm !== value) notices.push({ kind: 'roundedTempo', ...change });
  return { bpm, remark: hasRemark ? text : '', notices };
}
