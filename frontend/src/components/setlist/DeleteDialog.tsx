import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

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
  const isConfirmedRef = useRef(false);

  function confirmDeletion(): void {
    isConfirmedRef.current = true;
    onClose();
  }

  function handleClosed(): void {
    if (isConfirmedRef.current) onDelete();
    isConfirmedRef.current = false;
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
      onClosed={handleClosed}
    />
  );
}
