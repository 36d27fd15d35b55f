// Reads a typed list in three steps: parse each line on its own, classify the lines as songs or
// other text, then resolve the fields that only the whole list can decide.
import type { ImportNotice, SongTable, TableColumn, TableRow } from '../importResult';
import { MAX_PARSED_TEXT_LENGTH, MAX_ROW_COUNT } from '../limits';
import { SEGUE_SYMBOL } from '../symbols';
import { createColumns } from '../table/columns';
import { isPlausibleTempo } from '../table/tempoCell';
import { hasTwoNames, resolveArtistOrder } from './artistOrder';
import { resolveBareTempos, type ListedSong } from './bareTempos';
import { classifyLines } from './classifyLines';
import type { ParsedLine } from './listStyle';
import { moveNameSuffixes } from './nameSuffixes';
import { removeBareNumbering, removeBracketedNumbering } from './numbering';
import { parseLine } from './parseLine';
import { parseSongText } from './parseSongText';
import { splitSongs } from './splitSongs';

function parseLines(rawLines: readonly string[]): ParsedLine[] | null {
  if (rawLines.filter((line) => line.trim() !== '').length > MAX_ROW_COUNT) return null;
  const lines = rawLines
    .flatMap((rawLine, index) => (rawLine.trim() === '' ? [] : parseLine(rawLine, index + 1)))
    .filter((line) => line.text !== '');
  const songLines = removeBareNumbering(removeBracketedNumbering(lines)).flatMap((line) => {
    const texts = splitSongs(line.text, lines.length === 1);
    const isSplit = texts[0] !== line.text;
    return texts.map((text) => ({ ...line, text, isSplit }));
  });
  if (songLines.length > MAX_ROW_COUNT) return null;
  return songLines.map((line) => ({ ...line, song: parseSongText(line.text) }));
}

function createSong({ song, lineNumber, text, isSplit }: ParsedLine, rawLine: string): ListedSong {
  const notices: ImportNotice[] = isSplit ? [{ kind: 'splitLine' }] : [];
  if (rawLine.trimEnd().length > MAX_PARSED_TEXT_LENGTH) {
    notices.push({ kind: 'skippedLine', original: `…${rawLine.slice(MAX_PARSED_TEXT_LENGTH)}` });
  }
  return { ...song, lineNumber, text, notices };
}

/** Adds a line such as "Tempo: 96" or "Key: G" to the song above it. */
function mergeDetailLine(target: ListedSong, { song, text, lineNumber }: ParsedLine): void {
  const tempo = isPlausibleTempo(song.name) ? song.name : song.tempo;
  const hasOnlyValues = song.name === '' || song.name === tempo;
  const hasConflict = (tempo && target.tempo) || (song.signature && target.signature);
  if (hasOnlyValues && !hasConflict) {
    target.tempo ||= tempo;
    target.signature ||= song.signature;
    target.hasSegue ||= song.hasSegue;
    target.details.push(...song.details);
  } else {
    target.details.push(text);
  }
  target.notices.push({ kind: 'mergedLine', lineNumber, original: text });
}

/** The first detail has its own column, so that the user can make it the name. */
function createListColumns(isNameGuessed: boolean): TableColumn[] {
  return [
    { header: '', role: 'name', isGuessed: isNameGuessed },
    ...createColumns(['notes', 'notes', 'bpm', 'signature', 'segue']),
  ];
}

function toTableRow(song: ListedSong): TableRow {
  const [firstDetail = '', ...otherDetails] = song.details;
  const segue = song.hasSegue ? SEGUE_SYMBOL : '';
  const cells = [
    song.name,
    firstDetail,
    otherDetails.join(', '),
    song.tempo,
    song.signature,
    segue,
  ];
  return { lineNumber: song.lineNumber, cells, isSkipped: false, notices: song.notices };
}

/** Reads a list as people type it. Returns `null` when it has more than `MAX_ROW_COUNT` lines. */
export function readList(text: string): SongTable | null {
  const rawLines = text.split(/[\n\u2028\u2029]/);
  const lines = parseLines(rawLines);
  if (!lines) return null;
  const songs: ListedSong[] = [];
  const skippedRows: TableRow[] = [];
  let title = '';
  let headerLine = '';

  classifyLines(lines).forEach((role, index) => {
    const line = lines[index]!;
    const { lineNumber } = line;
    if (role === 'header') headerLine = line.text;
    if (role === 'title') title = line.text.replace(/\s*:$/, '');
    // A title without markup can be a song, so it stays as a row that the user can include.
    if (role === 'title' && line.style !== null) return;
    if (role === 'song') songs.push(createSong(line, rawLines[lineNumber - 1]!));
    else if (role === 'detail') mergeDetailLine(songs.at(-1)!, line);
    else skippedRows.push({ lineNumber, cells: [line.text], isSkipped: true, notices: [] });
  });

  const songsWithTempos = resolveBareTempos(songs, headerLine);
  const isNameGuessed = headerLine === '' && songsWithTempos.filter(hasTwoNames).length > 1;
  const resolvedSongs = moveNameSuffixes(resolveArtistOrder(songsWithTempos, headerLine));
  const rows = [...resolvedSongs.map(toTableRow), ...skippedRows].sort(
    (left, right) => left.lineNumber - right.lineNumber,
  );
  const notices: ImportNotice[] = title ? [{ kind: 'guessedTitle', original: title }] : [];
  return { source: 'list', title, columns: createListColumns(isNameGuessed), rows, notices };
}
