import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../ui/ListRow';
import { SettingsGroup } from './SettingsGroup';

export function AccountSettings(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <SettingsGroup title={t('settings.groups.data')}>
      <ListRow
        testID="open-account"
        icon="person-circle-outline"
        trailingIcon="chevron-forward"
        label={t('account.title')}
        detail={t('settings.accountSummary')}
        onPress={() => navigation.navigate('Account')}
      />
      <ListRow
        testID="open-data-info"
        icon="shield-checkmark-outline"
        trailingIcon="chevron-forward"
        label={t('settings.data.title')}
        detail={t('settings.data.summary')}
        onPress={() => navigation.navigate('DataInfo')}
      />
    </SettingsGroup>
  );
}
