import type { Song } from '@steady-set/core/setlist/records';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useStores } from '../../hooks/useStores';
import { DeleteDialog } from '../setlist/DeleteDialog';
import { Button } from '../ui/Button';

interface DeleteSongButtonProps {
  song: Song;
  onDeleted: () => void;
}

export function DeleteSongButton({ song, onDeleted }: DeleteSongButtonProps): ReactElement {
  const { t } = useTranslation();
  const { library } = useStores();
  const [isConfirming, setIsConfirming] = useState(false);

  function deleteSong(): void {
    library.getState().deleteSong(song.setlistId, song.id);
    onDeleted();
  }

  return (
    <>
      <Button
        testID="song-delete"
        variant="destructive"
        icon="trash-outline"
        label={t('song.delete')}
        onPress={() => setIsConfirming(true)}
      />
      <DeleteDialog
        name={song.name}
        isVisible={isConfirming}
        onDelete={deleteSong}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
