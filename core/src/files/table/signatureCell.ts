import { SIGNATURES, type Signature } from '../../rhythm/signature';
import { DEFAULT_SONG_CONTENT } from '../../setlist/song';
import { foldText } from '../../text/sanitize';
import type { ImportNotice } from '../importResult';
import { MAX_PARSED_TEXT_LENGTH } from '../limits';
import { isPlaceholder } from './tempoCell';

const DEFAULT_SIGNATURE = DEFAULT_SONG_CONTENT.signature;

/** The supported signature whose bar line falls where that of each numerator does. */
const SIGNATURES_BY_NUMERATOR: Record<string, Signature> = {
  2: '2/4',
  3: '3/4',
  4: '4/4',
  5: '5/4',
  6: '6/8',
  7: '7/8',
  9: '3/4',
};

// January to August in English, Italian, Spanish and French. No signature has a larger number.
const MONTH_NAMES = [
  /^(jan|gen|ene)/,
  /^fe[bv]/,
  /^mar/,
  /^a[pbv]r/,
  /^ma[ygi]/,
  /^(jun|giu|juin)/,
  /^(jul|lug|juil)/,
  /^(aug|ago|aou)/,
];

interface SignatureCell {
  signature: Signature;
  /** The cell's text when `signature` does not express all of it; it goes into the notes. */
  remark: string;
  notices: ImportNotice[];
}

function findSignature(text: string): Signature | undefined {
  return SIGNATURES.find((signature) => signature === text);
}

function parseDatePart(text: string): number {
  return Number(text) || MONTH_NAMES.findIndex((pattern) => pattern.test(text)) + 1;
}

/** Spreadsheets turn "3/4" into a date. Only one order of its day and month is a signature. */
function recoverSignatureFromDate(text: string): Signature | undefined {
  const match =
    /^\d{4}-(\d\d)-(\d\d)/.exec(text) ?? /^(\w{1,5})[-/. ](\w{1,5})\.?([-/. ]\d{2,4})?$/.exec(text);
  if (!match) return undefined;
  const [first, second] = [parseDatePart(match[1]!), parseDatePart(match[2]!)];
  return findSignature(`${first}/${second}`) ?? findSignature(`${second}/${first}`);
}

function guessSignature(text: string): Signature | undefined {
  // Playlist exporters write the beat count alone.
  const beatCount = /^([2-7])([.,]0+| (beats|quarti|tiempos|temps))?$/.exec(text)?.[1];
  if (beatCount) return SIGNATURES_BY_NUMERATOR[beatCount];
  if (/^(waltz|valzer|valse?)$/.test(text)) return '3/4';
  if (/^[1-9]\d?\/[1-9]\d?$/.test(text)) return undefined;
  return recoverSignatureFromDate(text) ?? findSignature(/\d+\/\d+/.exec(text)?.[0] ?? '');
}

export function parseSignatureCell(text: string): SignatureCell {
  const plainSignature = text === '' ? DEFAULT_SIGNATURE : findSignature(text);
  if (plainSignature) return { signature: plainSignature, remark: '', notices: [] };

  // NFKC expands "¾" to "3⁄4". The prefixes ' and =" stop a spreadsheet from making a date.
  const normalizedText = foldText(text.slice(0, MAX_PARSED_TEXT_LENGTH).normalize('NFKC'))
    .replace(/^['=]|"/g, '')
    .replace(/\s*[/⁄\\]\s*|(?<=\d)x(?=\d)/g, '/');
  const isCommonTime = isPlaceholder(normalizedText) || /^(c|4([.,]0+)?)$/.test(normalizedText);
  const exactSignature = isCommonTime ? DEFAULT_SIGNATURE : findSignature(normalizedText);
  if (exactSignature) return { signature: exactSignature, remark: '', notices: [] };

  const guessedSignature = guessSignature(normalizedText);
  const numerator = /(\d+)\/\d/.exec(normalizedText)?.[1] ?? '';
  const signature = guessedSignature ?? SIGNATURES_BY_NUMERATOR[numerator] ?? DEFAULT_SIGNATURE;
  const kind = guessedSignature ? 'guessedSignature' : 'unsupportedSignature';
  const isFullyRead = guessedSignature !== undefined && /^[\w./-]{1,10}$/.test(normalizedText);
  return {
    signature,
    remark: isFullyRead ? '' : text,
    notices: [{ kind, original: text, result: signature }],
  };
}
