import { usePreventRemove } from '@react-navigation/native';
import { findSetlist } from '@steady-set/core/setlist/lookup';
import type { Song } from '@steady-set/core/setlist/records';
import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListLayout, useHasSidePanel } from '../components/setlist/ListLayout';
import { SetlistActions } from '../components/setlist/SetlistActions';
import { SetlistSidePanel } from '../components/setlist/SetlistSidePanel';
import { SongList } from '../components/setlist/SongList';
import { ActionSheet } from '../components/ui/ActionSheet';
import { Button } from '../components/ui/Button';
import { EmptyState } from '../components/ui/EmptyState';
import { Header } from '../components/ui/Header';
import { IconButton } from '../components/ui/IconButton';
import { Screen } from '../components/ui/Screen';
import { ScrollContent } from '../components/ui/ScrollContent';
import { useLibraryStore, useRowDraftStore, useStores } from '../hooks/useStores';
import type { ScreenProps } from '../navigation/routes';
import { hasDraftChanges } from '../store/rowDraftStore';

export function SetlistDetailScreen({
  navigation,
  route,
}: ScreenProps<'SetlistDetail'>): ReactElement {
  const { t } = useTranslation();
  const { rowDraft, stage } = useStores();
  const { closeDraft } = rowDraft.getState();
  const setlist = useLibraryStore((state) => findSetlist(state.setlists, route.params.setlistId));
  const hasChanges = useRowDraftStore((state) => hasDraftChanges(state.draft));
  const hasSidePanel = useHasSidePanel();
  const [isMenuVisible, setIsMenuVisible] = useState(false);

  usePreventRemove(hasChanges, ({ data }) => closeDraft(() => navigation.dispatch(data.action)));

  // An expanded row without changes would otherwise reappear in Stage's list.
  useEffect(
    () => () => {
      const { draft, discardDraft } = rowDraft.getState();
      if (!hasDraftChanges(draft)) discardDraft();
    },
    [rowDraft],
  );

  const loadSong = useCallback(
    (song: Song) => {
      stage.getState().selectSong(song);
      navigation.popTo('Stage');
    },
    [stage, navigation],
  );

  const showSetlists = (): void => navigation.popTo('Setlists');

  if (!setlist) {
    return (
      <Screen testID="setlist-detail-screen">
        <Header title={t('setlists.title')} />
        <ScrollContent>
          <EmptyState
            icon="help-circle-outline"
            title={t('setlists.notFoundTitle')}
            hint={t('setlists.notFoundHint')}
          >
            <Button label={t('setlists.showSetlists')} onPress={showSetlists} />
          </EmptyState>
        </ScrollContent>
      </Screen>
    );
  }

  return (
    <Screen testID="setlist-detail-screen">
      <Header
        title={setlist.name}
        trailing={
          !hasSidePanel && (
            <IconButton
              testID="setlist-menu"
              icon="ellipsis-horizontal"
              label={t('setlists.optionsFor', { name: setlist.name })}
              onPress={() => closeDraft(() => setIsMenuVisible(true))}
              className="-mr-2.5"
            />
          )
        }
      />
      <SetlistActions setlist={setlist} onDeleted={showSetlists}>
        {(actions) => (
          <ListLayout
            sidePanel={hasSidePanel && <SetlistSidePanel setlist={setlist} actions={actions} />}
          >
            <SongList
              rowTestID="song-row"
              setlist={setlist}
              onSelectSong={loadSong}
              hasActions={!hasSidePanel}
            />
            <ActionSheet
              title={setlist.name}
              actions={actions}
              isVisible={isMenuVisible}
              onClose={() => setIsMenuVisible(false)}
            />
          </ListLayout>
        )}
      </SetlistActions>
    </Screen>
  );
}
