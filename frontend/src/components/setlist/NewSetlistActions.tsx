import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFileActions } from '../../hooks/useFileActions';
import { AddButton } from '../ui/AddButton';
import { Button } from '../ui/Button';

/** The three ways to get a setlist: create, import and paste. */
export function NewSetlistActions({ onCreate }: { onCreate: () => void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { importFiles, isBusy } = useFileActions();

  return (
    <View className="gap-3">
      <AddButton testID="setlists-create" label={t('setlists.newSetlist')} onPress={onCreate} />
      <View className="flex-row flex-wrap gap-2">
        <Button
          testID="setlists-import"
          variant="secondary"
          icon="download-outline"
          label={t('setlists.import')}
          isBusy={isBusy}
          onPress={() => importFiles()}
          className="max-w-full grow"
        />
        <Button
          testID="setlists-paste"
          variant="secondary"
          icon="clipboard-outline"
          label={t('files.paste.title')}
          onPress={() => navigation.navigate('PasteList')}
          className="max-w-full grow"
        />
      </View>
    </View>
  );
}
