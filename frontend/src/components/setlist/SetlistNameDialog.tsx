import { zodResolver } from '@hookform/resolvers/zod';
import { setlistNameSchema } from '@steady-set/core/setlist/formSchemas';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { ConfirmDialog } from '../ui/ConfirmDialog';
import type { OverlayProps } from '../ui/Overlay';
import { FormTextField } from './FormTextField';

const resolver = zodResolver(z.object({ name: setlistNameSchema }));

interface SetlistNameDialogProps extends Omit<OverlayProps, 'children'> {
  confirmLabel: string;
  initialName?: string;
  /** Receives a valid name. The caller closes the dialog. */
  onSubmit: (name: string) => void;
}

export function SetlistNameDialog({
  initialName = '',
  onSubmit,
  ...dialogProps
}: SetlistNameDialogProps): ReactElement {
  const { t } = useTranslation();
  const { isVisible } = dialogProps;
  const { control, handleSubmit, reset } = useForm({
    resolver,
    defaultValues: { name: initialName },
  });

  const resetName = useEffectEvent(() => reset({ name: initialName }));
  useEffect(() => {
    if (isVisible) resetName();
  }, [isVisible]);

  function submitName(): void {
    // The dialog still receives presses while it fades out.
    if (isVisible) void handleSubmit(({ name }) => onSubmit(name))();
  }

  return (
    <ConfirmDialog {...dialogProps} onConfirm={submitName}>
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
    </ConfirmDialog>
  );
}
