import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import type { EditResult } from '../store/library/types';
import { useShowToast } from './useShowToast';

type CheckEdit = <Value>(result: EditResult<Value>) => result is { ok: true; value: Value };

/** Returns a function that reports whether an edit was accepted, and shows the cause if not. */
export function useEditFeedback(): CheckEdit {
  const { t } = useTranslation();
  const showToast = useShowToast();
  return useCallback(
    <Value>(result: EditResult<Value>): result is { ok: true; value: Value } => {
      if (!result.ok)
        showToast({ status: 'danger', message: t(`common.editErrors.${result.error}`) });
      return result.ok;
    },
    [showToast, t],
  );
}
