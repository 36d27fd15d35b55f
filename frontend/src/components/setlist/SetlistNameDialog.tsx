import { zodResolver } from '@hookform/resolvers/zod';
import { setlistNameSchema } from '@steady-set/core/setlist/formSchemas';
import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Dialog } from '../ui/Dialog';
import { FormTextField } from '../ui/FormTextField';
import type { OverlayProps } from '../ui/Overlay';

const resolver = zodResolver(z.object({ name: setlistNameSchema }));

interface SetlistNameDialogProps extends Omit<OverlayProps, 'children'> {
  confirmLabel: string;
  initialName?: string;
  /** Receives a valid name. The caller closes the dialog. */
  onSubmit: (name: string) => void;
}

export function SetlistNameDialog({
  confirmLabel,
  initialName = '',
  onSubmit,
  onClose,
  ...dialogProps
}: SetlistNameDialogProps): ReactElement {
  const { t } = useTranslation();
  const { isVisible } = dialogProps;
  const { control, getValues, handleSubmit, reset } = useForm({
    resolver,
    defaultValues: { name: initialName },
  });

  const wasDismissedRef = useRef(false);

  const resetName = useEffectEvent(() => {
    if (!wasDismissedRef.current) reset({ name: initialName });
    wasDismissedRef.current = false;
  });
  useEffect(() => {
    if (isVisible) resetName();
  }, [isVisible]);

  /** A tap outside is often meant for the keyboard, so the typed name is kept for next time. */
  function dismissDialog(): void {
    wasDismissedRef.current = getValues('name') !== initialName;
    onClose();
  }

  function submitName(): void {
    // The dialog still receives presses while it fades out.
    if (isVisible) void handleSubmit(({ name }) => onSubmit(name))();
  }

  return (
    <Dialog
      {...dialogProps}
      onClose={dismissDialog}
      actions={[
        {
          testID: 'dialog-cancel',
          label: t('common.cancel'),
          variant: 'secondary',
          onPress: onClose,
        },
        { testID: 'dialog-confirm', label: confirmLabel, onPress: submitName },
      ]}
    >
      <FormTextField
        testID="setlist-name"
        control={control}
        name="name"
        label={t('setlists.name')}
        placeholder={t('setlists.namePlaceholder')}
        isOnCard
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        onSubmitEditing={submitName}
      />
    </Dialog>
  );
}
