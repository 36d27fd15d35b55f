import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { DeletedItemRow } from '../components/setlist/DeletedItemRow';
import { StorageNotice } from '../components/storage/StorageNotice';
import { EmptyState } from '../components/ui/EmptyState';
import { Header } from '../components/ui/Header';
import { Screen } from '../components/ui/Screen';
import { Text } from '../components/ui/Text';
import { useStores } from '../hooks/useStores';

export function RecentlyDeletedScreen(): ReactElement {
  const { t } = useTranslation();
  const { library } = useStores();
  // Not a selector: `listDeletedItems` returns new objects on each call.
  const [items, setItems] = useState(() => library.getState().listDeletedItems());
  useEffect(() => library.subscribe((state) => setItems(state.listDeletedItems())), [library]);

  return (
    <Screen testID="recently-deleted-screen">
      <Header title={t('setlists.deleted.title')} />
      <FlatList
        data={items}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <DeletedItemRow item={item} />}
        windowSize={5}
        indicatorStyle="white"
        contentContainerClassName="w-full max-w-[640px] grow self-center px-4 pb-6"
        ListHeaderComponent={
          <View className="gap-2 py-2">
            <StorageNotice />
            {items.length > 0 && (
              <Text variant="small" tone="secondary">
                {t('setlists.deleted.hint')}
              </Text>
            )}
          </View>
        }
        ListEmptyComponent={
          <EmptyState
            icon="trash-outline"
            title={t('setlists.deleted.emptyTitle')}
            hint={t('setlists.deleted.hint')}
          />
        }
      />
    </Screen>
  );
}
