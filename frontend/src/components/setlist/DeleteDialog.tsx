import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeferredAction } from '../../hooks/useDeferredAction';
import { ConfirmDialog } from '../ui/ConfirmDialog';

interface DeleteDialogProps {
  /** The name of the song or setlist. */
  name: string;
  isVisible: boolean;
  onClose: () => void;
  /** Runs once the dialog has gone, because the deletion unmounts it. */
  onDelete: () => void;
}

export function DeleteDialog({
  name,
  isVisible,
  onClose,
  onDelete,
}: DeleteDialogProps): ReactElement {
  const { t } = useTranslation();
  const { deferAction, runDeferredAction } = useDeferredAction();

  function confirmDeletion(): void {
    deferAction(onDelete);
    onClose();
  }

  return (
    <ConfirmDialog
      title={t('setlists.deleteTitle', { name })}
      message={t('setlists.deleteMessage')}
      confirmLabel={t('common.delete')}
      isDestructive
      isVisible={isVisible}
      onConfirm={confirmDeletion}
      onClose={onClose}
      onClosed={runDeferredAction}
    />
  );
}
