import { MAX_SONGS_PER_SETLIST } from '../setlist/records';
import { isChordChart } from './chart/isChordChart';
import { readChart } from './chart/readChart';
import { detectDelimiter, isSingleColumn } from './csv/detectDelimiter';
import type { TextOrigin } from './csv/isHeaderlessTable';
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
/** Valid UTF-8, but not plain text: control characters, PDF, RTF, XML or HTML. */
const NOT_PLAIN_TEXT = /[\u0000-\u0008]|^\s*(%PDF-|\{\\rtf|<\?xml|<!doctype|<html)/i;
/** Chat apps and assistants wrap tables in a Markdown code block. */
const CODE_BLOCK = /^\s*```\w*(\n[\s\S]*)```\s*$/;

/** Builds the draft of `table`. A reader gives `null` when it has stopped at the row limit. */
export function readTable(table: SongTable | null, fileName = ''): ImportResult {
  if (!table || table.rows.length > MAX_ROW_COUNT) return createFailure('tooManySongs');
  const draft = buildDraft({ ...table, title: table.title || getTitleFromFileName(fileName) });
  const songCount = draft.rows.filter((row) => !row.isSkipped).length;
  if (songCount > MAX_SONGS_PER_SETLIST) return createFailure('tooManySongs');
  return songCount === 0 ? createFailure('noSongs') : draft;
}

function readText(rawText: string, fileName: string, origin: TextOrigin): ImportResult {
  const text = rawText
    .replace(/^\uFEFF+/, '')
    .replace(/\r\r\n|\r\n?|[\v\f]/g, '\n')
    .replace(CODE_BLOCK, '$1');
  // First, because the title of shared text can look like any other format.
  const sharedTable = readSharedText(text);
  if (sharedTable) return readTable(sharedTable, fileName);
  const jsonResult = readJson(text);
  if (jsonResult) return jsonResult;
  if (NOT_PLAIN_TEXT.test(text)) return createFailure('notUtf8');
  if (text.trim() === '') return createFailure('empty');

  const hintedDelimiter = DELIMITER_HINT.exec(text)?.[1];
  if (hintedDelimiter) {
    return readTable(readCsv(text.replace(DELIMITER_HINT, ''), hintedDelimiter), fileName);
  }

  // A header row outweighs chords, since a notes column can hold them.
  const csv = detectDelimiter(text, origin);
  if (!csv?.hasHeader && isChordChart(text, fileName)) {
    return readTable(readChart(text, fileName), fileName);
  }
  if (csv) return readTable(readCsv(text, csv.delimiter), fileName);
  const isList = origin === 'list' || (origin === 'spreadsheet' && isSingleColumn(text));
  if (isList) return readTable(readList(text), fileName);
  return { ...createFailure('plainText'), text };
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
