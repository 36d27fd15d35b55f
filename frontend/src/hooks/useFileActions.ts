import { useNavigation } from '@react-navigation/native';
import type { SetlistContent } from '@steady-set/core/setlist/records';
import { useTranslation } from 'react-i18next';

import type { ExportOutcome } from '../store/files/types';
import { useShowToast } from './useShowToast';
import { useFilesStore, useStores } from './useStores';

interface FileActions {
  /** Opens the picker, then Import preview. It also restores backups. */
  importFiles: () => void;
  exportSetlistFile: (setlist: SetlistContent) => void;
  exportCsv: (setlist: SetlistContent) => void;
  shareAsText: (setlist: SetlistContent) => void;
  printSetlist: (setlist: SetlistContent) => void;
  backUpLibrary: () => void;
  /** True while picked files are being read. */
  isBusy: boolean;
}

/** Each action reports its own errors to the user. */
export function useFileActions(): FileActions {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const showToast = useShowToast();
  const files = useStores().files.getState();
  const isBusy = useFilesStore((state) => state.isReading);
  const { language } = i18n;

  async function importFiles(): Promise<void> {
    if (await files.pickFiles()) navigation.navigate('ImportPreview');
  }

  async function reportOutcome(operation: Promise<ExportOutcome>): Promise<void> {
    const outcome = await operation;
    if (outcome === 'shared') return;
    const status = outcome === 'copied' ? 'success' : 'danger';
    showToast({ status, message: t(`files.export.outcomes.${outcome}`) });
  }

  return {
    importFiles: () => void importFiles(),
    exportSetlistFile: (setlist) => void reportOutcome(files.exportSetlistFile(setlist)),
    exportCsv: (setlist) =>
      void reportOutcome(
        files.exportCsv(setlist, { language, getHeader: (field) => t(`files.fields.${field}`) }),
      ),
    shareAsText: (setlist) => void reportOutcome(files.shareAsText(setlist)),
    printSetlist: (setlist) => void reportOutcome(files.printSetlist(setlist, language)),
    backUpLibrary: () => void reportOutcome(files.backUpLibrary()),
    isBusy,
  };
}
