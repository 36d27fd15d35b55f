import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { DeletedItemRow } from '../components/setlist/DeletedItemRow';
import { StorageNotice } from '../components/storage/StorageNotice';
import { Button } from '../components/ui/Button';
import { ConfirmDialog } from '../components/ui/ConfirmDialog';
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
  const [isConfirmingErase, setIsConfirmingErase] = useState(false);

  function eraseItems(): void {
    setIsConfirmingErase(false);
    library.getState().eraseDeletedItems();
  }

  return (
    <Screen testID="recently-deleted-screen">
      <Header
        title={t('setlists.deleted.title')}
        trailing={
          items.length > 0 && (
            <Button
              testID="deleted-erase"
              variant="link"
              label={t('setlists.deleted.erase')}
              onPress={() => setIsConfirmingErase(true)}
            />
          )
        }
      />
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
      <ConfirmDialog
        title={t('setlists.deleted.eraseTitle')}
        message={t('setlists.deleted.eraseMessage')}
        confirmLabel={t('setlists.deleted.erase')}
        isDestructive
        isVisible={isConfirmingErase}
        onConfirm={eraseItems}
        onClose={() => setIsConfirmingErase(false)}
      />
    </Screen>
  );
}
