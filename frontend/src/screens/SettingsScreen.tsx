import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Header } from '../components/ui/Header';
import { Screen } from '../components/ui/Screen';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen testID="settings-screen">
      <Header title={t('settings.title')} />
    </Screen>
  );
}
