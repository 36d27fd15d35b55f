import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Header } from '../components/ui/Header';
import { Screen } from '../components/ui/Screen';

export function PasteListScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen testID="paste-list-screen">
      <Header title={t('files.paste.title')} />
    </Screen>
  );
}
