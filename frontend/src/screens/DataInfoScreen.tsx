import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { DataTopic } from '../components/settings/DataTopic';
import { Button } from '../components/ui/Button';
import { Columns } from '../components/ui/Columns';
import { Header } from '../components/ui/Header';
import { Screen } from '../components/ui/Screen';
import { ScrollContent } from '../components/ui/ScrollContent';
import { useFileActions } from '../hooks/useFileActions';
import { useLibraryStore } from '../hooks/useStores';
import type { ScreenProps } from '../navigation/routes';

export function DataInfoScreen({ navigation }: ScreenProps<'DataInfo'>): ReactElement {
  const { t } = useTranslation();
  const { backUpLibrary, isBusy } = useFileActions();
  const hasSetlists = useLibraryStore((state) => state.setlists.length > 0);
  return (
    <Screen testID="data-info-screen">
      <Header title={t('settings.data.title')} />
      <ScrollContent>
        <Columns
          gapClassName="gap-3"
          left={
            <>
              <DataTopic topic="tracking" />
              <DataTopic topic="device" />
              <DataTopic topic={Platform.OS === 'web' ? 'browser' : 'backups'} />
              <DataTopic topic="files" />
              <Button
                testID="data-info-backup"
                variant="outline"
                label={t('setlists.backUp')}
                disabled={!hasSetlists}
                isBusy={isBusy}
                onPress={backUpLibrary}
              />
            </>
          }
          right={
            <>
              <DataTopic topic="account" />
              <DataTopic topic="deletion" />
              <Button
                testID="data-info-account"
                variant="outline"
                label={t('settings.data.openAccount')}
                onPress={() => navigation.navigate('Account')}
              />
            </>
          }
        />
      </ScrollContent>
    </Screen>
  );
}
