import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from './Dialog';
import type { OverlayProps } from './Overlay';

interface UnsavedChangesDialogProps extends Omit<OverlayProps, 'title'> {
  onSave: () => void;
  onDiscard: () => void;
}

export function UnsavedChangesDialog({
  onSave,
  onDiscard,
  ...dialogProps
}: UnsavedChangesDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Dialog
      {...dialogProps}
      title={t('common.unsavedTitle')}
      message={t('common.unsavedMessage')}
      actions={[
        {
          testID: 'unsaved-discard',
          label: t('common.discard'),
          variant: 'destructive',
          onPress: onDiscard,
        },
        { testID: 'unsaved-save', label: t('common.save'), onPress: onSave },
        {
          testID: 'unsaved-cancel',
          label: t('common.keepEditing'),
          variant: 'link',
          onPress: dialogProps.onClose,
        },
      ]}
    />
  );
}
