import { createCopyName } from '@steady-set/core/setlist/copyName';
import { findSetlist } from '@steady-set/core/setlist/lookup';
import { MAX_SETLIST_NAME_LENGTH, type Setlist } from '@steady-set/core/setlist/records';
import { pickSongContent } from '@steady-set/core/setlist/song';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useEditFeedback } from '../../hooks/useEditFeedback';
import { useShowToast } from '../../hooks/useShowToast';
import { useLibraryStore, useStores } from '../../hooks/useStores';
import { ExportSheet } from '../files/ExportSheet';
import type { SheetAction } from '../ui/ActionSheet';
import { DeleteDialog } from './DeleteDialog';
import { SetlistNameDialog } from './SetlistNameDialog';

interface SetlistActionsProps {
  setlist: Setlist;
  onDeleted?: () => void;
  /** Renders the actions, as a sheet or as rows. */
  children: (actions: SheetAction[]) => ReactElement;
}

/** The actions on one setlist, and the dialogs that they open. */
export function SetlistActions({
  setlist,
  onDeleted,
  children,
}: SetlistActionsProps): ReactElement {
  const { t } = useTranslation();
  const { library } = useStores();
  const isActive = useLibraryStore((state) => state.activeSetlistId === setlist.id);
  const checkEdit = useEditFeedback();
  const showToast = useShowToast();
  const [overlay, setOverlay] = useState<'rename' | 'export' | 'delete' | null>(null);
  const closeOverlay = (): void => setOverlay(null);

  function renameSetlist(name: string): void {
    library.getState().renameSetlist(setlist.id, name);
    closeOverlay();
  }

  function duplicateSetlist(): void {
    const { setlists, addSetlists } = library.getState();
    // The Save / Discard prompt may have just saved a newer version.
    const { songs } = findSetlist(setlists, setlist.id) ?? setlist;
    const name = createCopyName(setlist.name, setlists, MAX_SETLIST_NAME_LENGTH);
    if (checkEdit(addSetlists([{ name, songs: songs.map(pickSongContent) }])))
      showToast({ status: 'success', message: t('setlists.duplicated', { name }) });
  }

  function deleteSetlist(): void {
    library.getState().deleteSetlist(setlist.id);
    onDeleted?.();
  }

  const actions: SheetAction[] = [
    {
      testID: 'setlist-activate',
      label: isActive ? t('setlists.deactivate') : t('setlists.activate'),
      icon: isActive ? 'remove-circle-outline' : 'play-circle-outline',
      onSelect: () => library.getState().activateSetlist(isActive ? null : setlist.id),
    },
    {
      testID: 'setlist-rename',
      label: t('setlists.rename'),
      icon: 'create-outline',
      onSelect: () => setOverlay('rename'),
    },
    {
      testID: 'setlist-duplicate',
      label: t('setlists.duplicate'),
      icon: 'copy-outline',
      onSelect: duplicateSetlist,
    },
    {
      testID: 'setlist-export',
      label: t('setlists.export'),
      icon: 'share-outline',
      onSelect: () => setOverlay('export'),
    },
    {
      testID: 'setlist-delete',
      label: t('common.delete'),
      icon: 'trash-outline',
      isDestructive: true,
      onSelect: () => setOverlay('delete'),
    },
  ];

  return (
    <>
      {children(actions)}
      <SetlistNameDialog
        title={t('setlists.rename')}
        confirmLabel={t('common.save')}
        initialName={setlist.name}
        isVisible={overlay === 'rename'}
        onSubmit={renameSetlist}
        onClose={closeOverlay}
      />
      <ExportSheet setlist={setlist} isVisible={overlay === 'export'} onClose={closeOverlay} />
      <DeleteDialog
        name={setlist.name}
        isVisible={overlay === 'delete'}
        onDelete={deleteSetlist}
        onClose={closeOverlay}
      />
    </>
  );
}
