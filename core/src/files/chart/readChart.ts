import { getTitleFromFileName } from '../fileName';
import type { ImportNotice, SongTable, TableRow } from '../importResult';
import { MAX_ROW_COUNT } from '../limits';
import { parseSongText } from '../list/parseSongText';
import { createColumns } from '../table/columns';
import { parseTags, type ChartTag, type TagKind } from './chartTags';

const COLUMNS = createColumns(['name', 'bpm', 'signature', 'notes']);

interface ChartSong {
  lineNumber: number;
  tags: ChartTag[];
  hasTitle: boolean;
}

/** A `new_song` directive or a second title starts the next song. */
function groupTagsBySong(lines: readonly string[]): ChartSong[] {
  const songs: ChartSong[] = [{ lineNumber: 1, tags: [], hasTitle: false }];
  for (const [index, line] of lines.entries()) {
    if (songs.length > MAX_ROW_COUNT) break;
    for (const tag of parseTags(line)) {
      if (tag.kind === 'newSong' || (tag.kind === 'title' && songs.at(-1)!.hasTitle)) {
        songs.push({ lineNumber: index + 1, tags: [], hasTitle: false });
      }
      const song = songs.at(-1)!;
      song.hasTitle ||= tag.kind === 'title';
      if (tag.value !== '') song.tags.push(tag);
    }
  }
  const taggedSongs = songs.filter(({ tags }) => tags.length > 0);
  return taggedSongs.length > 0 ? taggedSongs : songs.slice(0, 1);
}

/** Returns the unlabelled title and artist lines that open an OnSong file. */
function getOpeningLines(lines: readonly string[]): string[] {
  const startIndex = lines.findIndex((line) => line !== '' && !line.startsWith('#'));
  const [first = '', second = ''] = lines.slice(startIndex, startIndex + 2);
  const isPlainText = (line: string): boolean =>
    line !== '' && !/[[{]|:$/.test(line) && parseTags(line).length === 0;
  return isPlainText(first) ? [first, second].filter(isPlainText) : [];
}

function formatTag({ label, value }: ChartTag): string {
  return label.length === 1
    ? value
    : `${label[0]!.toUpperCase()}${label.slice(1).toLowerCase()}: ${value}`;
}

function toTableRow({ lineNumber, tags }: ChartSong, fallbackLines: readonly string[]): TableRow {
  const getTags = (kind: TagKind): ChartTag[] => tags.filter((tag) => tag.kind === kind);
  // In Italian, "Tempo: 3/4" is the signature.
  const isSignature = ({ value }: ChartTag): boolean => /^\d\d?\/\d$/.test(value);
  const [tempoTag, ...tempoChanges] = getTags('tempo').filter((tag) => !isSignature(tag));
  const [timeTag, ...timeChanges] = [...getTags('time'), ...getTags('tempo').filter(isSignature)];
  const title = getTags('title')[0]?.value;
  const [name = '', ...unlabelledDetails] = title ? [title] : fallbackLines;
  const notices: ImportNotice[] = title ? [] : [{ kind: 'guessedName' }];

  let tempo = tempoTag?.value ?? '';
  const tempoComment = [...getTags('comment'), ...getTags('artist')].find(
    ({ value }) => /bpm|tempo|♩/i.test(value) && parseSongText(value).tempo !== '',
  );
  if (!tempoTag && tempoComment) {
    tempo = parseSongText(tempoComment.value).tempo;
    notices.push({
      kind: 'guessedTempo',
      original: tempoComment.value,
      result: /\d+/.exec(tempo)![0],
    });
  }

  const signature = timeTag?.value ?? parseSongText(tempoComment?.value ?? '').signature;
  const details = [
    ...unlabelledDetails,
    ...getTags('artist').map(({ value }) => value),
    ...[...getTags('key'), ...tempoChanges, ...timeChanges].map(formatTag),
  ];
  const cells = [name, tempo, signature, details.join(' · ')];
  return { lineNumber, cells, isSkipped: false, notices };
}

/** Reads the headers of a ChordPro or OnSong file. Lyrics and chords are not imported. */
export function readChart(text: string, fileName: string): SongTable {
  const lines = text.split('\n').map((line) => line.trim());
  const openingLines = getOpeningLines(lines);
  const fallbackLines = openingLines.length > 0 ? openingLines : [getTitleFromFileName(fileName)];
  const rows = groupTagsBySong(lines).map((song, index) =>
    toTableRow(song, index === 0 ? fallbackLines : []),
  );
  return {
    source: 'chart',
    title: '',
    columns: COLUMNS,
    rows,
    notices: [{ kind: 'skippedLyrics' }],
  };
}
