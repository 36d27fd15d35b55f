import { writeCsv } from '@steady-set/core/files/csv/writeCsv';
import { createFileName } from '@steady-set/core/files/fileName';
import { writeBackupFile } from '@steady-set/core/files/json/backupFile';
import { writeSetlistFile } from '@steady-set/core/files/json/setlistFile';
import { writeSharedText } from '@steady-set/core/files/list/sharedText';
import { writePrintPage } from '@steady-set/core/files/printPage';

import type { Services } from '../../services/types';
import type { LibraryStore } from '../library/types';
import type { ExportActions, ExportOutcome } from './types';

function getOutcome(operation: Promise<ExportOutcome | void>): Promise<ExportOutcome> {
  return operation.then(
    (outcome) => outcome ?? 'shared',
    () => 'failed',
  );
}

export function createExportActions(
  { files, clock }: Pick<Services, 'files' | 'clock'>,
  library: LibraryStore,
): ExportActions {
  const getTimestamp = (): string => new Date(clock.now()).toISOString();

  async function shareJson(name: string, text: string | null): Promise<ExportOutcome> {
    if (text === null) return 'tooLarge';
    return getOutcome(files.shareFile({ name, mimeType: 'application/json', text }));
  }

  return {
    exportSetlistFile: (setlist) =>
      shareJson(
        createFileName(setlist.name, 'setlist.json'),
        writeSetlistFile(setlist, getTimestamp()),
      ),
    exportCsv(setlist, locale) {
      const name = createFileName(setlist.name, 'csv');
      const text = writeCsv(setlist, locale);
      return getOutcome(files.shareFile({ name, mimeType: 'text/csv', text }));
    },
    shareAsText: (setlist) => getOutcome(files.shareText(writeSharedText(setlist))),
    printSetlist: (setlist, language) =>
      getOutcome(files.printHtml(writePrintPage(setlist, language))),
    async backUpLibrary() {
      const { setlists } = library.getState();
      if (setlists.length === 0) return 'noSetlists';
      const exportedAt = getTimestamp();
      const name = `Steady Set ${exportedAt.split('T')[0]}.backup.json`;
      return shareJson(name, writeBackupFile(setlists, exportedAt));
    },
  };
}
