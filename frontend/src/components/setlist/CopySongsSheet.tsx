import type { Song } from '@steady-set/core/setlist/records';
import { pickSongContent } from '@steady-set/core/setlist/song';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useEditFeedback } from '../../hooks/useEditFeedback';
import { useShowToast } from '../../hooks/useShowToast';
import { useStores } from '../../hooks/useStores';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { SongSearchList } from './SongSearchList';

interface CopySongsSheetProps {
  setlistId: string;
  isVisible: boolean;
  onClose: () => void;
}

/** Copies songs from any setlist to the end of this one, in the order of selection. */
export function CopySongsSheet({
  setlistId,
  isVisible,
  onClose,
}: CopySongsSheetProps): ReactElement {
  const { t } = useTranslation();
  const { library } = useStores();
  const checkEdit = useEditFeedback();
  const showToast = useShowToast();
  const [selectedSongs, setSelectedSongs] = useState<readonly Song[]>([]);
  const count = selectedSongs.length;

  const toggleSong = useCallback((song: Song): void => {
    setSelectedSongs((songs) =>
      songs.some(({ id }) => id === song.id)
        ? songs.filter(({ id }) => id !== song.id)
        : [...songs, song],
    );
  }, []);

  function closeSheet(): void {
    setSelectedSongs([]);
    onClose();
  }

  function copySongs(): void {
    const result = library.getState().addSongs(setlistId, selectedSongs.map(pickSongContent));
    // Also after a refusal, since the sheet would cover its toast.
    onClose();
    if (!checkEdit(result)) return;
    setSelectedSongs([]);
    showToast({ status: 'success', message: t('setlists.songsAdded', { count }) });
  }

  return (
    <Sheet
      testID="copy-songs-sheet"
      title={t('setlists.copySongsTitle')}
      isFullHeight
      isVisible={isVisible}
      onClose={closeSheet}
      footer={
        <Button
          testID="copy-songs-confirm"
          label={count === 0 ? t('setlists.selectSongs') : t('setlists.addSongs', { count })}
          disabled={count === 0}
          onPress={copySongs}
        />
      }
    >
      <SongSearchList
        selectedSongIds={selectedSongs.map(({ id }) => id)}
        onPressSong={toggleSong}
      />
    </Sheet>
  );
}
