import { zodResolver } from '@hookform/resolvers/zod';
import { getErrorCode, type BackendErrorCode } from '@steady-set/core/sync/backend';
import { CODE_LENGTH, CODE_LIFETIME_MINUTES, extractCode } from '@steady-set/core/sync/signIn';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextStyle } from 'react-native';
import { z } from 'zod';

import { FONT_FAMILIES, FONT_SIZES } from '../../constants/tokens';
import { useStores } from '../../hooks/useStores';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { TextField } from '../ui/TextField';

const formSchema = z.object({ code: z.string().length(CODE_LENGTH) });

const CODE_STYLE: TextStyle = {
  fontFamily: FONT_FAMILIES.display,
  fontSize: FONT_SIZES.large,
  letterSpacing: 8,
  textAlign: 'center',
};

interface CodeFormProps {
  email: string;
  /** Reports failures other than a wrong code, which is shown under the field. */
  onErrorChange: (code: BackendErrorCode | null) => void;
}

export function CodeForm({ email, onErrorChange }: CodeFormProps): ReactElement {
  const { t } = useTranslation();
  const stores = useStores();
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { code: '' },
  });

  async function verifyCode({ code }: { code: string }): Promise<void> {
    onErrorChange(null);
    try {
      await stores.account.getState().verifyCode(email, code);
    } catch (error) {
      const errorCode = getErrorCode(error);
      if (errorCode === 'invalidCode') setError('code', { type: errorCode }, { shouldFocus: true });
      else onErrorChange(errorCode);
    }
  }

  function submitForm(): void {
    if (!formState.isSubmitting) void handleSubmit(verifyCode)();
  }

  function getErrorText(errorType: string): string {
    return t(errorType === 'invalidCode' ? 'account.errors.invalidCode' : 'account.codeIncomplete');
  }

  return (
    <>
      <Notice status="success" message={t('account.codeSent', { email })} />
      <Controller
        control={control}
        name="code"
        render={({ field, fieldState }) => (
          // `maxLength` would cut a pasted "123 456" before extractCode removes the space.
          <TextField
            testID="account-code"
            ref={field.ref}
            label={t('account.code')}
            hint={t('account.codeHint', { minutes: CODE_LIFETIME_MINUTES })}
            error={fieldState.error && getErrorText(fieldState.error.type)}
            value={field.value}
            onChangeText={(text) => field.onChange(extractCode(text))}
            onBlur={field.onBlur}
            onSubmitEditing={submitForm}
            inputMode="numeric"
            autoComplete="one-time-code"
            autoFocus
            style={CODE_STYLE}
          />
        )}
      />
      <Button
        testID="account-verify"
        label={t('account.verify')}
        isBusy={formState.isSubmitting}
        onPress={submitForm}
      />
    </>
  );
}
