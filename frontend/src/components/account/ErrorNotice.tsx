import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { AccountErrorCode } from '../../store/account/types';
import { Notice } from '../ui/Notice';

const MESSAGE_KEYS = {
  noConnection: 'account.errors.noConnection',
  invalidCode: 'account.errors.invalidCode',
  unauthorized: 'account.errors.unauthorized',
  requestTooLarge: 'account.errors.requestTooLarge',
  accountFull: 'account.errors.accountFull',
  resendTooSoon: 'account.errors.rateLimited',
  rateLimited: 'account.errors.rateLimited',
  mailFailed: 'account.errors.mailFailed',
  storageFailed: 'account.errors.storageFailed',
  invalidRequest: 'account.errors.serverError',
  httpsRequired: 'account.errors.serverError',
  notFound: 'account.errors.serverError',
  serverError: 'account.errors.serverError',
  unavailable: 'account.errors.serverError',
} as const satisfies Record<AccountErrorCode, string>;

export function ErrorNotice({ code }: { code: AccountErrorCode }): ReactElement {
  const { t } = useTranslation();
  return <Notice testID="account-error" status="warning" message={t(MESSAGE_KEYS[code])} />;
}
