import { readSetlistFile, writeSetlistFile } from '@steady-set/core/files/setlistFile';
import { createStore } from 'zustand';

import type { Services } from '../../services/types';
import type { LibraryStore } from '../library/types';
import type { FilesState, FilesStore } from './types';

export function createFilesStore(
  { files, clock }: Pick<Services, 'files' | 'clock'>,
  { library }: { library: LibraryStore },
): FilesStore {
  return createStore<FilesState>((set, get) => ({
    result: null,
    async pickFiles() {
      const [file] = await files.pickFiles();
      if (!file) return false;
      const text = new TextDecoder().decode(await file.readBytes(file.byteCount));
      set({ result: readSetlistFile(text) });
      return true;
    },
    exportSetlistFile: (setlist) =>
      files.shareFile({
        name: 'setlist.json',
        mimeType: 'application/json',
        text: writeSetlistFile(setlist, new Date(clock.now()).toISOString()),
      }),
    async backUpLibrary() {
      for (const setlist of library.getState().setlists) await get().exportSetlistFile(setlist);
    },
  }));
}
