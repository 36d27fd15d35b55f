import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Header } from '../components/ui/Header';
import { Screen } from '../components/ui/Screen';

export function SongEditorScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen testID="song-editor-screen">
      <Header title={t('song.editTitle')} />
    </Screen>
  );
}
