import { zodResolver } from '@hookform/resolvers/zod';
import { songNameSchema } from '@steady-set/core/setlist/formSchemas';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useEditFeedback } from '../../hooks/useEditFeedback';
import { useShowToast } from '../../hooks/useShowToast';
import { useStageStore } from '../../hooks/useStores';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { FormTextField } from '../ui/FormTextField';
import type { OverlayProps } from '../ui/Overlay';
import { useActiveSetlist } from './useActiveSetlist';

const resolver = zodResolver(z.object({ name: songNameSchema }));

/** Keep it mounted: a name that was typed and not saved is still there when it reopens. */
export function SaveAsSongDialog({
  isVisible,
  onClose,
}: Pick<OverlayProps, 'isVisible' | 'onClose'>): ReactElement {
  const { t } = useTranslation();
  const saveAsNewSong = useStageStore((state) => state.saveAsNewSong);
  const setlistName = useActiveSetlist()?.name ?? t('stage.saveAs.defaultSetlistName');
  const checkEdit = useEditFeedback();
  const showToast = useShowToast();
  const { control, handleSubmit, reset } = useForm({ resolver, defaultValues: { name: '' } });

  function saveSong({ name }: { name: string }): void {
    onClose();
    if (!checkEdit(saveAsNewSong(name, setlistName))) return;
    reset();
    showToast({ status: 'success', message: t('stage.saveAs.saved', { setlistName }) });
  }

  function submitForm(): void {
    // A second press during the fade-out must not submit again.
    if (isVisible) void handleSubmit(saveSong)();
  }

  return (
    <ConfirmDialog
      isVisible={isVisible}
      title={t('stage.saveAs.title')}
      message={t('stage.saveAs.message', { setlistName })}
      confirmLabel={t('common.save')}
      onConfirm={submitForm}
      onClose={onClose}
    >
      <FormTextField
        testID="stage-new-song-name"
        control={control}
        name="name"
        label={t('stage.saveAs.name')}
        isOnCard
        autoFocus
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
    </ConfirmDialog>
  );
}
