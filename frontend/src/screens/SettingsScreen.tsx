import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountSettings } from '../components/settings/AccountSettings';
import { LanguageSettings } from '../components/settings/LanguageSettings';
import { MonitoringSettings } from '../components/settings/MonitoringSettings';
import { StageSettings } from '../components/settings/StageSettings';
import { StorageNotice } from '../components/storage/StorageNotice';
import { Columns } from '../components/ui/Columns';
import { Header } from '../components/ui/Header';
import { Screen } from '../components/ui/Screen';
import { ScrollContent } from '../components/ui/ScrollContent';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen testID="settings-screen">
      <Header title={t('settings.title')} />
      <ScrollContent>
        <StorageNotice />
        <Columns
          left={
            <>
              <StageSettings />
              <MonitoringSettings />
            </>
          }
          right={
            <>
              <LanguageSettings />
              <AccountSettings />
            </>
          }
        />
      </ScrollContent>
    </Screen>
  );
}
