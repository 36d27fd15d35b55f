import type { Signature } from '../../rhythm/signature';
import type { TempoUnit } from '../../rhythm/tempo';
import { MAX_SETLIST_NAME_LENGTH } from '../../setlist/records';
import {
  createSongContent,
  DEFAULT_SONG_CONTENT,
  MAX_NOTES_LENGTH,
  MAX_SONG_NAME_LENGTH,
  type SongContent,
} from '../../setlist/song';
import {
  sanitizeMultilineText,
  sanitizeSingleLineText,
  truncateCodePoints,
} from '../../text/sanitize';
import type {
  ColumnRole,
  ImportDraft,
  ImportNotice,
  ImportRow,
  SongTable,
  TableColumn,
  TableRow,
} from '../importResult';
import { listColumnNotices } from './columns';
import { getHeaderTopic } from './headers';
import { parseSignatureCell } from './signatureCell';
import { parseTempoCell, parseTempoUnit } from './tempoCell';

const NOTE_SEPARATOR = ' · ';
const AFFIRMATIVE = /^([xy1>→✓]|[-=]>|yes|true|s[iìí]|vero|verdadero|oui|vrai|segue|attacca)$/i;

interface BuiltRow {
  row: ImportRow;
  notices: ImportNotice[];
}

const blankSongs: Record<string, SongContent> = {};

/** Cached, because fitting a song's fields to its signature costs more than parsing its row. */
function getBlankSong(signature: Signature, tempoUnit: TempoUnit): SongContent {
  return (blankSongs[`${signature} ${tempoUnit}`] ??= createSongContent({ signature, tempoUnit }));
}

/** "G" needs its header to be understood in the notes; an artist or a comment does not. */
function getNotePrefix({ header }: TableColumn): string {
  const topic = getHeaderTopic(header);
  return header === '' || topic === 'notes' || topic === 'artist' ? '' : `${header}: `;
}

function checkLength(field: 'name' | 'notes', text: string, maxLength: number): ImportNotice[] {
  const isTruncated = truncateCodePoints(text, maxLength) !== text;
  return isTruncated ? [{ kind: 'truncatedText', field, result: String(maxLength) }] : [];
}

function buildRow(
  tableRow: TableRow,
  roles: readonly ColumnRole[],
  notePrefixes: readonly string[],
): BuiltRow {
  const { cells, lineNumber } = tableRow;
  const getCell = (role: ColumnRole): string => cells[roles.indexOf(role)] ?? '';
  const toName = (text: string): string => sanitizeSingleLineText(text, MAX_SONG_NAME_LENGTH);
  const name = toName(getCell('name'));
  const isSkipped = tableRow.isSkipped || name === '';
  const rowText = isSkipped ? cells.filter(Boolean).join(NOTE_SEPARATOR) : '';
  const tempo = parseTempoCell(getCell('bpm'));
  const meter = parseSignatureCell(getCell('signature'));
  const tempoUnit = parseTempoUnit(getCell('tempoUnit') || getCell('bpm'));
  const notes = cells
    .map((cell, index) => (cell && roles[index] === 'notes' ? notePrefixes[index] + cell : ''))
    .concat(tempo.remark, meter.remark)
    .filter(Boolean)
    .join(NOTE_SEPARATOR);

  const song: SongContent = {
    ...getBlankSong(meter.signature, tempoUnit ?? 'beat'),
    name: name || toName(rowText) || `#${lineNumber}`,
    bpm: tempo.bpm ?? DEFAULT_SONG_CONTENT.bpm,
    tempoNotSet: tempo.bpm === null,
    segue: AFFIRMATIVE.test(getCell('segue')),
    notes: sanitizeMultilineText(notes, MAX_NOTES_LENGTH),
  };

  const row = { song, isSkipped, needsTempoUnit: song.signature === '6/8' && tempoUnit === null };
  if (isSkipped) return { row, notices: [{ kind: 'skippedLine', lineNumber, original: rowText }] };

  const notices = [
    ...tableRow.notices,
    ...tempo.notices,
    ...meter.notices,
    ...checkLength('name', getCell('name'), MAX_SONG_NAME_LENGTH),
    ...checkLength('notes', notes, MAX_NOTES_LENGTH),
  ];
  return { row, notices: notices.map((notice) => ({ subject: name, lineNumber, ...notice })) };
}

/** Converts each row of `table` to one row of the draft, so their indexes match. */
export function buildDraft(table: SongTable): ImportDraft {
  const roles = table.columns.map((column) => column.role);
  const notePrefixes = table.columns.map(getNotePrefix);
  const builtRows = table.rows.map((row) => buildRow(row, roles, notePrefixes));
  const name = sanitizeSingleLineText(table.title, MAX_SETLIST_NAME_LENGTH);
  const titleNotices = checkLength('name', table.title, MAX_SETLIST_NAME_LENGTH);
  return {
    kind: 'draft',
    name,
    rows: builtRows.map(({ row }) => row),
    notices: [
      ...table.notices,
      ...titleNotices.map((notice) => ({ ...notice, subject: name })),
      ...listColumnNotices(table),
      ...builtRows.flatMap(({ notices }) => notices),
    ],
    table,
  };
}
