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
  const { exportSetlistFile } = useFileActions();
  return (
    <ActionSheet
      {...sheetProps}
      testID="export-sheet"
      title={setlist.name}
      actions={[
        {
          testID: 'export-file',
          icon: 'document-outline',
          label: t('files.export.file'),
          onSelect: () => exportSetlistFile(setlist),
        },
      ]}
    />
  );
}
