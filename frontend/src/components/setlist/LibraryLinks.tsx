import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFileActions } from '../../hooks/useFileActions';
import { useLibraryStore } from '../../hooks/useStores';
import { ListRow } from '../ui/ListRow';

/** Actions on the library as a whole. */
export function LibraryLinks(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { importFiles, backUpLibrary, isBusy } = useFileActions();
  const hasSetlists = useLibraryStore((state) => state.setlists.length > 0);
  return (
    <View className="rounded-card bg-card px-4 py-1">
      {hasSetlists && (
        <ListRow
          testID="setlists-backup"
          icon="archive-outline"
          label={t('setlists.backUp')}
          disabled={isBusy}
          onPress={() => backUpLibrary()}
        />
      )}
      <ListRow
        testID="setlists-restore"
        icon="refresh-outline"
        label={t('setlists.restoreBackup')}
        disabled={isBusy}
        onPress={() => importFiles()}
      />
      <ListRow
        testID="open-recently-deleted"
        icon="trash-outline"
        trailingIcon="chevron-forward"
        label={t('setlists.deleted.title')}
        onPress={() => navigation.navigate('RecentlyDeleted')}
      />
    </View>
  );
}
