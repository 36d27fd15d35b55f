import { createCopyName } from '@steady-set/core/setlist/copyName';
import { findSong } from '@steady-set/core/setlist/lookup';
import type { Song } from '@steady-set/core/setlist/records';
import { MAX_SONG_NAME_LENGTH, pickSongContent } from '@steady-set/core/setlist/song';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useEditFeedback } from '../../hooks/useEditFeedback';
import { useStores } from '../../hooks/useStores';
import { ActionSheet } from '../ui/ActionSheet';
import { IconButton } from '../ui/IconButton';
import { DeleteDialog } from './DeleteDialog';
import { useMoveActions } from './useMoveActions';

interface SongMenuProps {
  song: Song;
  songs: readonly Song[];
  index: number;
}

/** The options button of an expanded row, with its sheet. */
export function SongMenu({ song, songs, index }: SongMenuProps): ReactElement {
  const { t } = useTranslation();
  const { library, rowDraft } = useStores();
  const checkEdit = useEditFeedback();
  const moveActions = useMoveActions(song, index, index === songs.length - 1);
  const [overlay, setOverlay] = useState<'menu' | 'delete' | null>(null);
  const closeOverlay = (): void => setOverlay(null);

  function duplicateSong(): void {
    // The Save / Discard prompt may have just saved a newer version.
    const savedSong = findSong(library.getState().setlists, song) ?? song;
    const name = createCopyName(savedSong.name, songs, MAX_SONG_NAME_LENGTH);
    checkEdit(
      library
        .getState()
        .addSongs(song.setlistId, [{ ...pickSongContent(savedSong), name }], index + 1),
    );
  }

  function deleteSong(): void {
    rowDraft.getState().discardDraft();
    library.getState().deleteSong(song.setlistId, song.id);
  }

  return (
    <>
      <IconButton
        testID="row-options"
        icon="ellipsis-horizontal"
        size={20}
        color="secondary"
        label={t('setlists.optionsFor', { name: song.name })}
        onPress={() => setOverlay('menu')}
      />
      <ActionSheet
        title={song.name}
        isVisible={overlay === 'menu'}
        onClose={closeOverlay}
        actions={[
          ...moveActions,
          {
            testID: 'row-duplicate',
            label: t('setlists.duplicate'),
            icon: 'copy-outline',
            onSelect: () => rowDraft.getState().closeDraft(duplicateSong),
          },
          {
            testID: 'row-delete',
            label: t('common.delete'),
            icon: 'trash-outline',
            isDestructive: true,
            onSelect: () => setOverlay('delete'),
          },
        ]}
      />
      <DeleteDialog
        name={song.name}
        isVisible={overlay === 'delete'}
        onDelete={deleteSong}
        onClose={closeOverlay}
      />
    </>
  );
}
