import type { CsvLocale } from '@steady-set/core/files/csv/writeCsv';
import type { ImportedFile, ImportFailure } from '@steady-set/core/files/importResult';
import type { SetlistContent } from '@steady-set/core/setlist/records';
import type { StoreApi } from 'zustand';

export interface PendingImport extends ImportedFile {
  id: number;
  isPasted: boolean;
}

export type ExportOutcome = 'shared' | 'copied' | 'failed' | 'tooLarge' | 'noSetlists';

/** These never reject. */
export interface ExportActions {
  exportSetlistFile: (setlist: SetlistContent) => Promise<ExportOutcome>;
  exportCsv: (setlist: SetlistContent, locale: CsvLocale) => Promise<ExportOutcome>;
  shareAsText: (setlist: SetlistContent) => Promise<ExportOutcome>;
  printSetlist: (setlist: SetlistContent, language: string) => Promise<ExportOutcome>;
  backUpLibrary: () => Promise<ExportOutcome>;
}

/** Reading only fills `pendingImports`. This store never changes the library. */
export interface FilesState extends ExportActions {
  /** Import preview shows the first. A later file waits, so that it cannot replace corrections. */
  pendingImports: readonly PendingImport[];
  isReading: boolean;
  /** Kept until it is imported, so that leaving Paste a list loses nothing. */
  pastedText: string;

  /** Resolves to false when the user cancels. */
  pickFiles: () => Promise<boolean>;
  /** Calls `onRead` after each "Open with" file has been read. Returns unsubscribe. */
  watchIncomingFiles: (onRead: () => void) => () => void;
  /** Reads the current import, a plain text file, as a list of songs. */
  readCurrentAsList: () => void;
  closeCurrentImport: () => void;
  clearImports: () => void;

  setPastedText: (text: string) => void;
  /** Resolves to false when the clipboard has no text or the system denies access. */
  pasteFromClipboard: () => Promise<boolean>;
  /** Queues `pastedText` for preview, or returns why it cannot be read. */
  readPastedText: () => ImportFailure | null;
}

export type FilesStore = StoreApi<FilesState>;
