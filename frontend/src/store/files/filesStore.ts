import { combineImports } from '@steady-set/core/files/combineImports';
import { createFailure, type ImportedFile } from '@steady-set/core/files/importResult';
import { readListText } from '@steady-set/core/files/readImport';
import { createStore } from 'zustand';

import type { InputFile } from '../../services/files/types';
import type { Services } from '../../services/types';
import type { LibraryStore } from '../library/types';
import { createExportActions } from './exportActions';
import { readInputFile } from './readInputFile';
import type { FilesState, FilesStore } from './types';

export function createFilesStore(
  services: Pick<Services, 'files' | 'clock'>,
  { library }: { library: LibraryStore },
): FilesStore {
  const { files } = services;
  let lastImportId = 0;
  let isPickerOpen = false;

  return createStore<FilesState>((set, get) => {
    function queueImports(imports: readonly ImportedFile[], isPasted = false): void {
      const queuedImports = imports.map((file) => ({ ...file, isPasted, id: ++lastImportId }));
      // A failure on screen holds nothing to keep, so a new file replaces it.
      const keptImports = get().pendingImports.filter(({ result }) => result.kind !== 'failure');
      set({ pendingImports: [...keptImports, ...queuedImports] });
    }

    async function readFiles(inputFiles: readonly InputFile[]): Promise<void> {
      set({ isReading: true });
      const imports: ImportedFile[] = [];
      // In sequence, so that only one file's bytes are in memory.
      for (const file of inputFiles) {
        imports.push({ fileName: file.name, result: await readInputFile(file) });
      }
      queueImports(combineImports(imports));
      set({ isReading: false });
    }

    return {
      ...createExportActions(services, library),
      pendingImports: [],
      isReading: false,
      pastedText: '',

      async pickFiles() {
        const isRepeatedCall = isPickerOpen;
        isPickerOpen = true;
        try {
          const inputFiles = await files.pickFiles();
          if (inputFiles.length === 0) return false;
          await readFiles(inputFiles);
        } catch {
          // After a double tap, the system rejects the second picker and keeps the first.
          if (isRepeatedCall) return false;
          queueImports([{ fileName: '', result: createFailure('unreadable') }]);
        } finally {
          isPickerOpen = false;
        }
        return true;
      },
      watchIncomingFiles: (onRead) =>
        files.subscribeToIncomingFiles((file) => void readFiles([file]).then(onRead)),
      readCurrentAsList() {
        const [current, ...waitingImports] = get().pendingImports;
        if (current?.result.kind !== 'failure') return;
        const result = readListText(current.result.text ?? '', current.fileName);
        set({ pendingImports: [{ ...current, result }, ...waitingImports] });
      },
      closeCurrentImport: () => set({ pendingImports: get().pendingImports.slice(1) }),
      clearImports: () => set({ pendingImports: [] }),

      setPastedText: (pastedText) => set({ pastedText }),
      async pasteFromClipboard() {
        const text = await files.readClipboard().catch(() => '');
        const hasText = text.trim() !== '';
        if (hasText) set({ pastedText: text });
        return hasText;
      },
      readPastedText() {
        const result = readListText(get().pastedText);
        if (result.kind === 'failure') return result;
        // A double tap must not queue the same text twice.
        set({ pendingImports: get().pendingImports.filter(({ isPasted }) => !isPasted) });
        queueImports([{ fileName: '', result }], true);
        return null;
      },
    };
  });
}
