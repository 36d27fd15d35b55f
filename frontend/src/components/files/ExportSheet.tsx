import type { SetlistContent } from '@steady-set/core/setlist/records';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFileActions } from '../../hooks/useFileActions';
import { ActionSheet } from '../ui/ActionSheet';

interface ExportSheetProps {
  setlist: SetlistContent;
  isVisible: boolean;
  onClose: () => void;
}

/** Keep it mounted after `onClose`: the export starts once the sheet has closed. */
export function ExportSheet({ setlist, ...sheetProps }: ExportSheetProps): ReactElement {
  const { t } = useTranslation();
  const { exportSetlistFile, printSetlist, shareAsText, exportCsv } = useFileActions();
  const formats = [
    { format: 'file', icon: 'document-outline', exportSetlist: exportSetlistFile },
    { format: 'print', icon: 'print-outline', exportSetlist: printSetlist },
    { format: 'text', icon: 'chatbubble-outline', exportSetlist: shareAsText },
    { format: 'csv', icon: 'grid-outline', exportSetlist: exportCsv },
  ] as const;
  return (
    <ActionSheet
      {...sheetProps}
      testID="export-sheet"
      title={t('files.export.title', { name: setlist.name })}
      actions={formats.map(({ format, icon, exportSetlist }) => ({
        testID: `export-${format}`,
        icon,
        label: t(`files.export.${format}`),
        detail: t(`files.export.${format}Detail`),
        disabled: format !== 'file' && setlist.songs.length === 0,
        onSelect: () => exportSetlist(setlist),
      }))}
    />
  );
}
