import type { ImportResult } from '@steady-set/core/files/importResult';
import type { SetlistContent } from '@steady-set/core/setlist/records';
import type { StoreApi } from 'zustand';

export interface FilesState {
  result: ImportResult | null;
  /** Resolves to false when the user cancels. */
  pickFiles: () => Promise<boolean>;
  exportSetlistFile: (setlist: SetlistContent) => Promise<void>;
  backUpLibrary: () => Promise<void>;
}

export type FilesStore = StoreApi<FilesState>;
