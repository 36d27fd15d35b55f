import { createFailure, type ImportResult } from '@steady-set/core/files/importResult';
import { BACKUP_SIGNATURE_BYTES, hasBackupSignature } from '@steady-set/core/files/json/backupFile';
import { MAX_BACKUP_BYTES, MAX_FILE_BYTES } from '@steady-set/core/files/limits';
import { readImportBytes } from '@steady-set/core/files/readImport';

import type { InputFile } from '../../services/files/types';

/** Some Android providers cannot read part of a file; the ordinary limit then applies. */
function isBackup(file: InputFile): Promise<boolean> {
  return file.readFirstBytes(BACKUP_SIGNATURE_BYTES).then(hasBackupSignature, () => false);
}

/** Checks the size before reading the content. Never rejects. */
export async function readInputFile(file: InputFile): Promise<ImportResult> {
  try {
    const byteCount = await file.getByteCount();
    if (byteCount > MAX_FILE_BYTES && !(await isBackup(file))) return createFailure('tooLarge');
    if (byteCount > MAX_BACKUP_BYTES) return createFailure('backupTooLarge');
    return readImportBytes(await file.readBytes(), file.name);
  } catch {
    return createFailure('unreadable');
  } finally {
    // A copy that cannot be deleted only takes up space.
    await file.release().catch(() => undefined);
  }
}
