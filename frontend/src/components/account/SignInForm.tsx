import { BackendError, getErrorCode, type BackendErrorCode } from '@steady-set/core/sync/backend';
import { RESEND_INTERVAL_SECONDS } from '@steady-set/core/sync/signIn';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useStores } from '../../hooks/useStores';
import { Button } from '../ui/Button';
import { CodeForm } from './CodeForm';
import { EmailForm } from './EmailForm';
import { ErrorNotice } from './ErrorNotice';
import { useCountdown } from './useCountdown';

interface SignInFormProps {
  initialEmail: string;
  isSessionExpired: boolean;
}

export function SignInForm({ initialEmail, isSessionExpired }: SignInFormProps): ReactElement {
  const { t, i18n } = useTranslation();
  const stores = useStores();
  const [email, setEmail] = useState(initialEmail);
  const [isCodeSent, setIsCodeSent] = useState(false);
  const [isSending, setIsSending] = useState(false);
  const [errorCode, setErrorCode] = useState<BackendErrorCode | null>(
    isSessionExpired ? 'unauthorized' : null,
  );
  const { remainingSeconds, startCountdown } = useCountdown();

  function showCodeForm(resendSeconds = RESEND_INTERVAL_SECONDS): void {
    setIsCodeSent(true);
    startCountdown(resendSeconds);
  }

  async function sendCode(recipient: string): Promise<void> {
    if (isSending) return;
    setEmail(recipient);
    setErrorCode(null);
    setIsSending(true);
    try {
      await stores.account.getState().requestCode(recipient, i18n.language);
      showCodeForm();
    } catch (error) {
      // After `resendTooSoon`, the code that was just sent is still valid.
      if (error instanceof BackendError && error.code === 'resendTooSoon') {
        showCodeForm(error.retryAfterSeconds);
      } else {
        setErrorCode(getErrorCode(error));
      }
    }
    setIsSending(false);
  }

  return (
    <>
      {errorCode && <ErrorNotice code={errorCode} />}
      {isCodeSent ? (
        <>
          <CodeForm email={email} onErrorChange={setErrorCode} />
          <View>
            <Button
              testID="account-resend"
              variant="link"
              label={
                remainingSeconds > 0
                  ? t('account.resendIn', { seconds: remainingSeconds })
                  : t('account.resend')
              }
              disabled={remainingSeconds > 0}
              isBusy={isSending}
              onPress={() => sendCode(email)}
            />
            <Button
              testID="account-change-email"
              variant="link"
              label={t('account.changeEmail')}
              disabled={isSending}
              onPress={() => setIsCodeSent(false)}
            />
          </View>
        </>
      ) : (
        <EmailForm initialEmail={email} isSending={isSending} onSubmit={sendCode} />
      )}
      {isSessionExpired && (
        <Button
          testID="account-sign-out"
          variant="link"
          label={t('account.signOut')}
          onPress={() => stores.account.getState().signOut()}
        />
      )}
    </>
  );
}
