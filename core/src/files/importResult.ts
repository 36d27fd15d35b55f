import type { SetlistContent } from '../setlist/records';
import type { SongContent } from '../setlist/song';

/** `notes` can be assigned to several columns; the other imported roles to one each. */
export const COLUMN_ROLES = [
  'name',
  'bpm',
  'signature',
  'notes',
  'tempoUnit',
  'segue',
  'ignored',
] as const;
export type ColumnRole = (typeof COLUMN_ROLES)[number];

/** In the order in which the preview lists them: what can lose or alter a song comes first. */
export const NOTICE_KINDS = [
  'skippedFile',
  'extraCells',
  'unbalancedQuote',
  'clampedValue',
  'adjustedValue',
  'truncatedText',
  'missingName',
  'unsupportedSignature',
  'guessedColumn',
  'possibleTempo',
  'unreadTempo',
  'guessedTitle',
  'skippedLine',
  'guessedTempo',
  'guessedSignature',
  'guessedName',
  'mergedLine',
  'splitLine',
  'ignoredColumns',
  'roundedTempo',
  'skippedLyrics',
] as const;

/** One guess, correction or omission. The preview lists each of them. */
export interface ImportNotice {
  kind: (typeof NOTICE_KINDS)[number];
  /** The name of the song, setlist or file that the notice is about. */
  subject?: string;
  lineNumber?: number;
  field?: keyof SongContent;
  failure?: ImportFailure;
  original?: string;
  result?: string;
}

export interface TableColumn {
  /** Empty when the source has no header row. */
  header: string;
  role: ColumnRole;
  /** True when `role` was inferred from the cells. */
  isGuessed: boolean;
}

export interface TableRow {
  lineNumber: number;
  cells: readonly string[];
  /** A heading or other line that is not a song. */
  isSkipped: boolean;
  notices: readonly ImportNotice[];
}

/** The common form of spreadsheets, pasted lists and chord charts. Cells are unparsed text. */
export interface SongTable {
  source: 'csv' | 'list' | 'chart';
  /** Empty when the source has no title. */
  title: string;
  columns: readonly TableColumn[];
  rows: readonly TableRow[];
  notices: readonly ImportNotice[];
}

export interface ImportRow {
  song: SongContent;
  /** Left out unless the user includes it. */
  isSkipped: boolean;
  /** The song is in 6/8 and its source does not say which note the tempo counts. */
  needsTempoUnit: boolean;
}

export interface ImportDraft {
  kind: 'draft';
  /** Empty when neither the text nor a file name gives one. */
  name: string;
  rows: readonly ImportRow[];
  notices: readonly ImportNotice[];
  /** `null` for a setlist file, whose fields cannot be reassigned. */
  table: SongTable | null;
}

export interface Backup {
  kind: 'backup';
  exportedAt: string;
  setlists: readonly SetlistContent[];
}

export type FailureCause =
  | 'tooLarge'
  | 'backupTooLarge'
  | 'tooManySongs'
  | 'unreadable'
  | 'notUtf8'
  | 'empty'
  | 'plainText'
  | 'noSongs'
  | 'invalidJson'
  | 'otherJson'
  | 'newerFormat'
  | 'invalidStructure';

export interface ImportFailure {
  kind: 'failure';
  cause: FailureCause;
  /** For `invalidStructure`: the path of the first invalid value. */
  path?: string;
  /** For `plainText`: the content, which can still be read as a list. */
  text?: string;
}

export type ImportResult = ImportDraft | Backup | ImportFailure;

export interface ImportedFile {
  /** Empty for pasted text and for files whose provider gives no name. */
  fileName: string;
  result: ImportResult;
}

export function createFailure(cause: FailureCause): ImportFailure {
  return { kind: 'failure', cause };
}
