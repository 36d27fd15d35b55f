import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, ScrollView, View } from 'react-native';

import { LibraryLinks } from '../components/setlist/LibraryLinks';
import { NewSetlistActions } from '../components/setlist/NewSetlistActions';
import { SetlistMenu } from '../components/setlist/SetlistMenu';
import { SetlistRow } from '../components/setlist/SetlistRow';
import { StorageNotice } from '../components/storage/StorageNotice';
import { Card } from '../components/ui/Card';
import { EmptyState } from '../components/ui/EmptyState';
import { Header } from '../components/ui/Header';
import { Screen } from '../components/ui/Screen';
import { useLayout } from '../hooks/useLayout';
import { useLibraryStore } from '../hooks/useStores';
import type { ScreenProps } from '../navigation/routes';

export function SetlistsScreen({ navigation }: ScreenProps<'Setlists'>): ReactElement {
  const { t } = useTranslation();
  const { isTablet, isLandscape } = useLayout();
  const hasSidePanel = isTablet || isLandscape;
  const setlists = useLibraryStore((state) => state.setlists);
  const activeSetlistId = useLibraryStore((state) => state.activeSetlistId);
  // The id outlives the sheet, because the dialogs that it opens still need it.
  const [menuSetlistId, setMenuSetlistId] = useState<string | null>(null);
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const menuSetlist = setlists.find(({ id }) => id === menuSetlistId);

  const openSetlist = useCallback(
    (setlistId: string) => navigation.navigate('SetlistDetail', { setlistId }),
    [navigation],
  );
  const openMenu = useCallback((setlistId: string) => {
    setMenuSetlistId(setlistId);
    setIsMenuVisible(true);
  }, []);

  return (
    <Screen testID="setlists-screen">
      <Header title={t('setlists.title')} />
      <View className="w-full max-w-[1040px] flex-1 self-center">
        <StorageNotice className="px-4 pb-2" />
        <View className={`flex-1 ${hasSidePanel ? 'flex-row' : ''}`}>
          <FlatList
            data={setlists}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => (
              <SetlistRow
                setlist={item}
                isActive={item.id === activeSetlistId}
                onOpen={openSetlist}
                onOpenMenu={openMenu}
              />
            )}
            windowSize={5}
            indicatorStyle="white"
            className="flex-1"
            contentContainerClassName="grow"
            ListEmptyComponent={
              <EmptyState
                icon="musical-notes-outline"
                title={t('setlists.emptyTitle')}
                hint={t('setlists.emptyHint')}
              />
            }
            ListFooterComponent={
              hasSidePanel ? null : (
                <View className="px-4 pb-4 pt-6">
                  <LibraryLinks />
                </View>
              )
            }
          />
          {hasSidePanel ? (
            <View className="w-[340px]">
              <ScrollView contentContainerClassName="gap-3 px-4 py-2">
                <Card>
                  <NewSetlistActions />
                </Card>
                <LibraryLinks />
              </ScrollView>
            </View>
          ) : (
            <View className="px-4 py-3">
              <NewSetlistActions />
            </View>
          )}
        </View>
      </View>
      {menuSetlist && (
        <SetlistMenu
          key={menuSetlist.id}
          setlist={menuSetlist}
          isVisible={isMenuVisible}
          onClose={() => setIsMenuVisible(false)}
        />
      )}
    </Screen>
  );
}
