import type { Timestamp } from '@steady-set/core/setlist/records';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAccountStore, useStores } from '../../hooks/useStores';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Field } from '../ui/Field';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { DeleteAccountButton } from './DeleteAccountButton';
import { ErrorNotice } from './ErrorNotice';

const SYNC_TIME_FORMAT: Intl.DateTimeFormatOptions = {
  year: 'numeric',
  month: 'short',
  day: 'numeric',
  hour: 'numeric',
  minute: '2-digit',
  second: '2-digit',
};

interface AccountDetailsProps {
  email: string;
  lastSyncAt: Timestamp | null;
}

export function AccountDetails({ email, lastSyncAt }: AccountDetailsProps): ReactElement {
  const { t, i18n } = useTranslation();
  const stores = useStores();
  const isSyncing = useAccountStore((state) => state.isSyncing);
  const syncError = useAccountStore((state) => state.syncError);
  const foreignSetlistCount = useAccountStore((state) => state.foreignSetlistCount);

  return (
    <>
      <Card>
        <Field label={t('account.signedInAs')}>
          <Text testID="account-signed-in-email" variant="title">
            {email}
          </Text>
        </Field>
        <View className="h-px bg-divider" />
        <Field label={t('account.lastSync')} hint={t('account.syncHint')}>
          <Text testID="account-last-sync">
            {lastSyncAt
              ? new Date(lastSyncAt).toLocaleString(i18n.language, SYNC_TIME_FORMAT)
              : t('account.neverSynced')}
          </Text>
        </Field>
      </Card>
      <Button
        testID="account-sync-now"
        icon="sync"
        label={t('account.syncNow')}
        isBusy={isSyncing}
        onPress={() => stores.account.getState().syncNow()}
      />
      {syncError && <ErrorNotice code={syncError} />}
      {foreignSetlistCount > 0 && (
        <Notice
          status="warning"
          message={t('account.foreignSetlists', { count: foreignSetlistCount })}
        />
      )}
      <View className="gap-3 pt-4">
        <Button
          testID="account-sign-out"
          variant="secondary"
          label={t('account.signOut')}
          onPress={() => stores.account.getState().signOut()}
        />
        <DeleteAccountButton />
        <Text variant="caption" tone="secondary" className="text-center">
          {t('account.localDataHint')}
        </Text>
      </View>
    </>
  );
}
