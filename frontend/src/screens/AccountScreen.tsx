import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountDetails } from '../components/account/AccountDetails';
import { AccountLayout } from '../components/account/AccountLayout';
import { SignInForm } from '../components/account/SignInForm';
import { EmptyState } from '../components/ui/EmptyState';
import { Header } from '../components/ui/Header';
import { Screen } from '../components/ui/Screen';
import { ScrollContent } from '../components/ui/ScrollContent';
import { useAccountStore } from '../hooks/useStores';

export function AccountScreen(): ReactElement {
  const { t } = useTranslation();
  const isAvailable = useAccountStore((state) => state.isAvailable);
  const account = useAccountStore((state) => state.account);
  const needsSignIn = useAccountStore((state) => state.needsSignIn);

  return (
    <Screen testID="account-screen">
      <Header title={t('account.title')} />
      {isAvailable ? (
        <AccountLayout>
          {account && !needsSignIn ? (
            <AccountDetails email={account.email} lastSyncAt={account.lastSyncAt} />
          ) : (
            <SignInForm
              key={account?.email}
              initialEmail={account?.email ?? ''}
              isSessionExpired={needsSignIn}
            />
          )}
        </AccountLayout>
      ) : (
        <ScrollContent>
          <EmptyState
            icon="cloud-offline-outline"
            title={t('account.unavailableTitle')}
            hint={t('account.unavailableHint')}
          />
        </ScrollContent>
      )}
    </Screen>
  );
}
