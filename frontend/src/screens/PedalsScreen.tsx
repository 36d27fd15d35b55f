import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Header } from '../components/ui/Header';
import { Screen } from '../components/ui/Screen';

export function PedalsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen testID="pedals-screen">
      <Header title={t('settings.title')} />
    </Screen>
  );
}
