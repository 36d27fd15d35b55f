import { findSetlist } from '@steady-set/core/setlist/lookup';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SongEditor } from '../components/song/SongEditor';
import { Button } from '../components/ui/Button';
import { EmptyState } from '../components/ui/EmptyState';
import { Header } from '../components/ui/Header';
import { Screen } from '../components/ui/Screen';
import { ScrollContent } from '../components/ui/ScrollContent';
import { useStores } from '../hooks/useStores';
import type { ScreenProps } from '../navigation/routes';

export function SongEditorScreen({ navigation, route }: ScreenProps<'SongEditor'>): ReactElement {
  const { t } = useTranslation();
  const { library } = useStores();
  const { setlistId, songId } = route.params;
  // Read once and not subscribed to, so that sync cannot change or close the form.
  const [setlists] = useState(() => library.getState().setlists);
  const setlist = findSetlist(setlists, setlistId);
  const song = setlist?.songs.find(({ id }) => id === songId) ?? null;
  const isMissing = !setlist || (songId !== undefined && !song);

  return (
    <Screen testID="song-editor-screen">
      {isMissing ? (
        <>
          <Header title={t('song.editTitle')} />
          <ScrollContent>
            <EmptyState
              icon="musical-note-outline"
              title={t('song.missingTitle')}
              hint={t('common.editErrors.notFound')}
            >
              <Button label={t('common.back')} onPress={() => navigation.goBack()} />
            </EmptyState>
          </ScrollContent>
        </>
      ) : (
        <SongEditor key={songId} setlistId={setlistId} initialSong={song} />
      )}
    </Screen>
  );
}
