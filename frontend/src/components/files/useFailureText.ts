import type { ImportFailure } from '@steady-set/core/files/importResult';
import { MAX_BACKUP_MB, MAX_FILE_MB } from '@steady-set/core/files/limits';
import { useTranslation } from 'react-i18next';

/** Returns a function that gives the cause of a failed import, and what to do about it. */
export function useFailureText(): (failure: ImportFailure) => string {
  const { t } = useTranslation();
  return ({ cause, path = '' }) =>
    t(`files.failure.causes.${cause}`, { path, fileMb: MAX_FILE_MB, backupMb: MAX_BACKUP_MB });
}
