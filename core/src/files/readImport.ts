import { MAX_SONGS_PER_SETLIST } from '../setlist/records';
import { isChordChart } from './chart/isChordChart';
import { readChart } from './chart/readChart';
import { detectDelimiter, type TextOrigin } from './csv/detectDelimiter';
import { readCsv } from './csv/readCsv';
import { getTitleFromFileName } from './fileName';
import { createFailure, type ImportResult, type SongTable } from './importResult';
import { readJson } from './json/readJson';
import { MAX_FILE_BYTES, MAX_ROW_COUNT } from './limits';
import { readList } from './list/readList';
import { readSharedText } from './list/sharedText';
import { buildDraft } from './table/buildDraft';

const SPREADSHEET_EXTENSION = /\.(csv|tsv|tab)$/i;
/** Excel's first line that names the delimiter. */
const DELIMITER_HINT = /^"?sep=([,;|\t])"?(?=\n)/i;
// Valid UTF-8, but not plain text: control characters, PDF, RTF, XML or HTML.
const NOT_PLAIN_TEXT = /[\u0000-\u0008]|^\s*(%PDF-|\{\\rtf|<\?xml|<!doctype|<html)/i;

/** Builds the draft of `table`, or the failure for a table with no songs or too many. */
export function readTable(table: SongTable): ImportResult {
  if (table.rows.length > MAX_ROW_COUNT) return createFailure('tooManySongs');
  const draft = buildDraft(table);
  const songCount = draft.rows.filter((row) => !row.isSkipped).length;
  if (songCount > MAX_SONGS_PER_SETLIST) return createFailure('tooManySongs');
  return songCount === 0 ? createFailure('noSongs') : draft;
}

function findTable(text: string, fileName: string, origin: TextOrigin): SongTable | null {
  const sharedTable = readSharedText(text);
  if (sharedTable) return sharedTable;
  const hintedDelimiter = DELIMITER_HINT.exec(text)?.[1];
  if (hintedDelimiter) return readCsv(text.replace(DELIMITER_HINT, ''), hintedDelimiter);

  // A header row is the stronger sign, since a notes column can hold chords.
  const match = detectDelimiter(text, origin);
  if (!match?.hasHeader && isChordChart(text, fileName)) return readChart(text, fileName);
  return match && readCsv(text, match.delimiter);
}

function readText(rawText: string, fileName: string, origin: TextOrigin): ImportResult {
  const jsonResult = readJson(rawText);
  if (jsonResult) return jsonResult;
  if (NOT_PLAIN_TEXT.test(rawText)) return createFailure('notUtf8');
  const text = rawText.replace(/^\uFEFF+/, '').replace(/\r\r?\n?|[\v\f]/g, '\n');
  if (text.trim() === '') return createFailure('empty');

  const table = findTable(text, fileName, origin);
  if (table) return readTable({ ...table, title: table.title || getTitleFromFileName(fileName) });
  if (origin !== 'list') return { ...createFailure('plainText'), text };

  const listText = text.replace(/[\u2028\u2029]/g, '\n');
  const lineCount = listText.split('\n').filter((line) => line.trim() !== '').length;
  if (lineCount > MAX_ROW_COUNT) return createFailure('tooManySongs');
  const list = readList(listText);
  return readTable({ ...list, title: list.title || getTitleFromFileName(fileName) });
}

/** Reads a picked file. Its content decides the format; plain text is a failure with the text. */
export function readImportBytes(bytes: Uint8Array, fileName: string): ImportResult {
  let text: string;
  try {
    text = new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    return createFailure('notUtf8');
  }
  return readText(text, fileName, SPREADSHEET_EXTENSION.test(fileName) ? 'spreadsheet' : 'file');
}

/** Reads text that the user says is a list of songs: pasted, or from a plain text file. */
export function readListText(text: string, fileName = ''): ImportResult {
  return text.length > MAX_FILE_BYTES
    ? createFailure('tooLarge')
    : readText(text, fileName, 'list');
}
