import { findSetlist } from '@steady-set/core/setlist/lookup';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { LibraryLinks } from '../components/setlist/LibraryLinks';
import { ListLayout, useHasSidePanel } from '../components/setlist/ListLayout';
import { NewSetlistActions } from '../components/setlist/NewSetlistActions';
import { NewSetlistDialog } from '../components/setlist/NewSetlistDialog';
import { SetlistActions } from '../components/setlist/SetlistActions';
import { SetlistRow } from '../components/setlist/SetlistRow';
import { ActionSheet } from '../components/ui/ActionSheet';
import { Card } from '../components/ui/Card';
import { EmptyState } from '../components/ui/EmptyState';
import { Header } from '../components/ui/Header';
import { Screen } from '../components/ui/Screen';
import { useLibraryStore } from '../hooks/useStores';
import type { ScreenProps } from '../navigation/routes';

export function SetlistsScreen({ navigation }: ScreenProps<'Setlists'>): ReactElement {
  const { t } = useTranslation();
  const hasSidePanel = useHasSidePanel();
  const setlists = useLibraryStore((state) => state.setlists);
  const activeSetlistId = useLibraryStore((state) => state.activeSetlistId);
  const [isCreating, setIsCreating] = useState(false);
  // The id outlives the sheet, because the dialogs that it opens still need it.
  const [menuSetlistId, setMenuSetlistId] = useState<string | null>(null);
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const menuSetlist = findSetlist(setlists, menuSetlistId);

  const openSetlist = useCallback(
    (setlistId: string) => navigation.navigate('SetlistDetail', { setlistId }),
    [navigation],
  );
  const openMenu = useCallback((setlistId: string) => {
    setMenuSetlistId(setlistId);
    setIsMenuVisible(true);
  }, []);
  const newSetlistActions = <NewSetlistActions onCreate={() => setIsCreating(true)} />;

  return (
    <Screen testID="setlists-screen">
      <Header title={t('setlists.title')} />
      <ListLayout
        sidePanel={
          hasSidePanel && (
            <>
              <Card>{newSetlistActions}</Card>
              <LibraryLinks />
            </>
          )
        }
      >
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
        {!hasSidePanel && (
          <View className="border-t border-divider px-4 py-3">{newSetlistActions}</View>
        )}
      </ListLayout>
      <NewSetlistDialog isVisible={isCreating} onClose={() => setIsCreating(false)} />
      {menuSetlist && (
        <SetlistActions key={menuSetlist.id} setlist={menuSetlist}>
          {(actions) => (
            <ActionSheet
              title={menuSetlist.name}
              actions={actions}
              isVisible={isMenuVisible}
              onClose={() => setIsMenuVisible(false)}
            />
          )}
        </SetlistActions>
      )}
    </Screen>
  );
}
