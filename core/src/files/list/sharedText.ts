// The plain text that the app shares. Its lines have a fixed form, so any name reads back exactly.
import type { SetlistContent } from '../../setlist/records';
import type { SongContent } from '../../setlist/song';
import type { SongTable, TableRow } from '../importResult';
import { MAX_PARSED_TEXT_LENGTH } from '../limits';
import { getTempoSymbol, SEGUE_SYMBOL } from '../symbols';
import { createColumns } from '../table/columns';

const COLUMNS = createColumns(['name', 'bpm', 'signature', 'segue']);
const SONG_LINE = /^\d+\. ([^\n]+) — ((?:(?:♩\.|♪) = )?(?:\d+|\?) BPM) · (\d\/\d)(?: (→))?$/;

function writeSongLine(song: SongContent, index: number): string {
  const symbol = getTempoSymbol(song);
  const tempo = `${symbol && `${symbol} = `}${song.tempoNotSet ? '?' : song.bpm} BPM`;
  const segue = song.segue ? ` ${SEGUE_SYMBOL}` : '';
  return `${index + 1}. ${song.name} — ${tempo} · ${song.signature}${segue}`;
}

export function writeSharedText({ name, songs }: SetlistContent): string {
  return [name, '', ...songs.map(writeSongLine)].join('\n');
}

/** Returns `null` unless every line after the title has the form that `writeSharedText` writes. */
export function readSharedText(text: string): SongTable | null {
  const lines = text.trim().split('\n');
  const hasTitle =
    lines[1]?.trim() === '' || !SONG_LINE.test(lines[0]!.slice(0, MAX_PARSED_TEXT_LENGTH));
  const rows: TableRow[] = [];
  for (let index = hasTitle ? 1 : 0; index < lines.length; index += 1) {
    const line = lines[index]!.trim();
    if (line === '') continue;
    const match = line.length <= MAX_PARSED_TEXT_LENGTH && SONG_LINE.exec(line);
    if (!match) return null;
    const cells = match.slice(1).map((cell) => cell ?? '');
    rows.push({ lineNumber: index + 1, cells, isSkipped: false, notices: [] });
  }
  if (rows.length === 0) return null;
  return { source: 'list', title: hasTitle ? lines[0]! : '', columns: COLUMNS, rows, notices: [] };
}
