import { getErrorCode, type BackendErrorCode } from '@steady-set/core/sync/backend';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useShowToast } from '../../hooks/useShowToast';
import { useStores } from '../../hooks/useStores';
import { Button } from '../ui/Button';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { ErrorNotice } from './ErrorNotice';

export function DeleteAccountButton(): ReactElement {
  const { t } = useTranslation();
  const stores = useStores();
  const showToast = useShowToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const [isDeleting, setIsDeleting] = useState(false);
  const [errorCode, setErrorCode] = useState<BackendErrorCode | null>(null);

  function openDialog(): void {
    setErrorCode(null);
    setIsConfirming(true);
  }

  function closeDialog(): void {
    // A request that has been sent cannot be cancelled.
    if (!isDeleting) setIsConfirming(false);
  }

  async function deleteAccount(): Promise<void> {
    setErrorCode(null);
    setIsDeleting(true);
    try {
      await stores.account.getState().deleteAccount();
      showToast({ status: 'success', message: t('account.deleted') });
    } catch (error) {
      const code = getErrorCode(error);
      // The sign-in form replaces this dialog, which would otherwise look like a deletion.
      if (code === 'unauthorized')
        showToast({ status: 'danger', message: t('account.notDeleted') });
      setErrorCode(code);
    }
    setIsDeleting(false);
  }

  return (
    <>
      <Button
        testID="account-delete"
        variant="destructive"
        label={t('account.deleteAccount')}
        onPress={openDialog}
      />
      <ConfirmDialog
        testID="account-delete-dialog"
        title={t('account.deleteTitle')}
        message={t('account.deleteMessage')}
        confirmLabel={t('common.delete')}
        isDestructive
        isBusy={isDeleting}
        isVisible={isConfirming}
        onConfirm={deleteAccount}
        onClose={closeDialog}
      >
        {errorCode && <ErrorNotice code={errorCode} />}
      </ConfirmDialog>
    </>
  );
}
