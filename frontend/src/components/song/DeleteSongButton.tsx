import type { Song } from '@steady-set/core/setlist/records';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useStores } from '../../hooks/useStores';
import { Button } from '../ui/Button';
import { ConfirmDialog } from '../ui/ConfirmDialog';

interface DeleteSongButtonProps {
  song: Song;
  onDeleted: () => void;
}

export function DeleteSongButton({ song, onDeleted }: DeleteSongButtonProps): ReactElement {
  const { t } = useTranslation();
  const { library } = useStores();
  const [status, setStatus] = useState<'idle' | 'confirming' | 'deleted'>('idle');

  function deleteSong(): void {
    library.getState().deleteSong(song.setlistId, song.id);
    setStatus('deleted');
  }

  return (
    <>
      <Button
        testID="song-delete"
        variant="destructive"
        icon="trash-outline"
        label={t('song.delete')}
        onPress={() => setStatus('confirming')}
      />
      <ConfirmDialog
        isDestructive
        isVisible={status === 'confirming'}
        title={t('setlists.deleteTitle', { name: song.name })}
        message={t('setlists.deleteMessage')}
        confirmLabel={t('common.delete')}
        onConfirm={deleteSong}
        onClose={() => setStatus('idle')}
        onClosed={status === 'deleted' ? onDeleted : undefined}
      />
    </>
  );
}
