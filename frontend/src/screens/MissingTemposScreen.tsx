import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Header } from '../components/ui/Header';
import { Screen } from '../components/ui/Screen';

export function MissingTemposScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen testID="missing-tempos-screen">
      <Header title={t('files.tempos.title')} />
    </Screen>
  );
}
