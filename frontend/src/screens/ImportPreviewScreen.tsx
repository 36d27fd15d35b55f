import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../components/ui/Button';
import { EmptyState } from '../components/ui/EmptyState';
import { Header } from '../components/ui/Header';
import { Screen } from '../components/ui/Screen';
import { useEditFeedback } from '../hooks/useEditFeedback';
import { useFilesStore, useStores } from '../hooks/useStores';
import type { ScreenProps } from '../navigation/routes';

export function ImportPreviewScreen({ navigation }: ScreenProps<'ImportPreview'>): ReactElement {
  const { t } = useTranslation();
  const { library } = useStores();
  const checkEdit = useEditFeedback();
  const draft = useFilesStore((state) => state.result);

  function confirmImport(): void {
    if (draft?.kind !== 'draft') return;
    const result = library.getState().addSetlists([{ name: draft.name, songs: draft.songs }]);
    if (checkEdit(result)) navigation.replace('SetlistDetail', { setlistId: result.value[0]! });
  }

  return (
    <Screen testID="import-preview-screen">
      <Header title={t('files.preview.title')} />
      {draft?.kind === 'draft' ? (
        <Button
          testID="import-confirm"
          label={t('files.preview.confirm')}
          onPress={confirmImport}
        />
      ) : (
        <EmptyState icon="document-outline" title={t('files.failure.title')} />
      )}
    </Screen>
  );
}
