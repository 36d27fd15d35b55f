import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useEditFeedback } from '../../hooks/useEditFeedback';
import { useFileActions } from '../../hooks/useFileActions';
import { useStores } from '../../hooks/useStores';
import { AddButton } from '../ui/AddButton';
import { Button } from '../ui/Button';
import { SetlistNameDialog } from './SetlistNameDialog';

/** The three ways to get a setlist: create, import and paste. */
export function NewSetlistActions(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { library } = useStores();
  const { importFiles, isBusy } = useFileActions();
  const checkEdit = useEditFeedback();
  const [isDialogVisible, setIsDialogVisible] = useState(false);

  function createSetlist(name: string): void {
    setIsDialogVisible(false);
    const { addSetlists, activeSetlistId, activateSetlist } = library.getState();
    const result = addSetlists([{ name, songs: [] }]);
    const [setlistId] = checkEdit(result) ? result.value : [];
    if (!setlistId) return;
    if (activeSetlistId === null) activateSetlist(setlistId);
    navigation.navigate('SetlistDetail', { setlistId });
  }

  return (
    <View className="gap-3">
      <AddButton
        testID="setlists-create"
        label={t('setlists.newSetlist')}
        onPress={() => setIsDialogVisible(true)}
      />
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
          label={t('setlists.paste')}
          onPress={() => navigation.navigate('PasteList')}
          className="max-w-full grow"
        />
      </View>
      <SetlistNameDialog
        title={t('setlists.newSetlist')}
        confirmLabel={t('setlists.create')}
        isVisible={isDialogVisible}
        onSubmit={createSetlist}
        onClose={() => setIsDialogVisible(false)}
      />
    </View>
  );
}
