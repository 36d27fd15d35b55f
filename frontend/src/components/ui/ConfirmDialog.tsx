import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from './Dialog';
import type { OverlayProps } from './Overlay';

interface ConfirmDialogProps extends OverlayProps {
  message?: string;
  confirmLabel: string;
  isDestructive?: boolean;
  isBusy?: boolean;
  onConfirm: () => void;
}

export function ConfirmDialog({
  confirmLabel,
  isDestructive = false,
  isBusy,
  onConfirm,
  ...dialogProps
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Dialog
      {...dialogProps}
      actions={[
        {
          testID: 'dialog-cancel',
          label: t('common.cancel'),
          variant: 'secondary',
          onPress: dialogProps.onClose,
        },
        {
          testID: 'dialog-confirm',
          label: confirmLabel,
          variant: isDestructive ? 'destructive' : 'main',
          isBusy,
          onPress: onConfirm,
        },
      ]}
    />
  );
}
