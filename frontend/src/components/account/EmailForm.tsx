import { zodResolver } from '@hookform/resolvers/zod';
import { codeRequestSchema } from '@steady-set/core/sync/signIn';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../ui/Button';
import { TextField } from '../ui/TextField';

interface EmailFormProps {
  initialEmail: string;
  isSending: boolean;
  /** Receives the trimmed, lower-case address. */
  onSubmit: (email: string) => void;
}

export function EmailForm({ initialEmail, isSending, onSubmit }: EmailFormProps): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(codeRequestSchema),
    defaultValues: { email: initialEmail },
  });
  const submitForm = handleSubmit(({ email }) => onSubmit(email));

  return (
    <>
      <Controller
        control={control}
        name="email"
        render={({ field, fieldState }) => (
          <TextField
            testID="account-email"
            ref={field.ref}
            label={t('account.email')}
            hint={t('account.emailHint')}
            error={fieldState.error && t('account.emailInvalid')}
            value={field.value}
            onChangeText={field.onChange}
            onBlur={field.onBlur}
            onSubmitEditing={() => submitForm()}
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="send"
          />
        )}
      />
      <Button
        testID="account-send-code"
        label={t('account.sendCode')}
        isBusy={isSending}
        onPress={() => submitForm()}
      />
    </>
  );
}
