import { CommonActions } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BackupPreview } from '../components/files/BackupPreview';
import { DraftPreview } from '../components/files/DraftPreview';
import { ImportFailureView } from '../components/files/ImportFailureView';
import { Button } from '../components/ui/Button';
import { EmptyState } from '../components/ui/EmptyState';
import { Header } from '../components/ui/Header';
import { Screen } from '../components/ui/Screen';
import { ScrollContent } from '../components/ui/ScrollContent';
import { Text } from '../components/ui/Text';
import { MAX_CONTROL_FONT_SCALE } from '../constants/tokens';
import { useFileActions } from '../hooks/useFileActions';
import { useShowToast } from '../hooks/useShowToast';
import { useFilesStore, useStores } from '../hooks/useStores';
import type { ScreenProps } from '../navigation/routes';
import type { PendingImport } from '../store/files/types';

export function ImportPreviewScreen({ navigation }: ScreenProps<'ImportPreview'>): ReactElement {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const { importFiles, isBusy } = useFileActions();
  const { clearImports, closeCurrentImport, setPastedText } = useStores().files.getState();
  const [current, ...waitingImports] = useFilesStore((state) => state.pendingImports);
  const hasWaitingImports = waitingImports.length > 0;

  useEffect(() => clearImports, [clearImports]);

  function closeImport(): void {
    if (hasWaitingImports) closeCurrentImport();
    else navigation.goBack();
  }

  /** Replaces this screen and Paste a list. Screens below stay mounted, with their edits. */
  function showSetlist(setlistId: string): void {
    navigation.dispatch((state) => {
      const routes = state.routes.filter(({ name }) => name !== 'PasteList');
      return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
    });
    navigation.replace('SetlistDetail', { setlistId });
  }

  function finishImport(setlistId: string): void {
    if (current?.isPasted) setPastedText('');
    if (hasWaitingImports) {
      showToast({ status: 'success', message: t('files.preview.imported') });
      closeCurrentImport();
    } else {
      showSetlist(setlistId);
    }
  }

  function renderImport({ id, fileName, result }: PendingImport): ReactElement {
    switch (result.kind) {
      case 'draft':
        return (
          <DraftPreview key={id} draft={result} onImported={finishImport} onCancel={closeImport} />
        );
      case 'backup':
        return (
          <BackupPreview key={id} backup={result} onRestored={closeImport} onCancel={closeImport} />
        );
      case 'failure':
        return <ImportFailureView failure={result} fileName={fileName} onCancel={closeImport} />;
    }
  }

  return (
    <Screen testID="import-preview-screen">
      <Header
        title={t(current?.result.kind === 'backup' ? 'files.backup.title' : 'files.preview.title')}
      />
      {hasWaitingImports && (
        <Text
          testID="import-waiting"
          variant="control"
          tone="accent"
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          className="px-4 pb-2 text-center"
        >
          {t('files.preview.waitingCount', { count: waitingImports.length })}
        </Text>
      )}
      {current ? (
        renderImport(current)
      ) : (
        <ScrollContent>
          <EmptyState
            icon="document-outline"
            title={t('files.preview.emptyTitle')}
            hint={t('files.preview.emptyHint')}
          >
            <Button label={t('files.preview.pick')} isBusy={isBusy} onPress={importFiles} />
          </EmptyState>
        </ScrollContent>
      )}
    </Screen>
  );
}
