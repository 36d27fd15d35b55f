import { z } from 'zod';

import { createFailure, type ImportResult } from '../importResult';
import { BACKUP_FORMAT, readBackupFile } from './backupFile';
import { readSetlistFile, SETLIST_FORMAT } from './setlistFile';

// ChordPro's "{title: …}" and a chat's "[18:03]" also start with a bracket.
const UNAMBIGUOUS_JSON_START = /^\s*(\{\s*["'“”]|\[\s*[{"[])/;
const FORMAT_FIELD = /"format": ?"setlist-/;
const VERSIONED_FORMAT = /^setlist(-backup)?-v[1-9]\d*$/;

const formatSchema = z.object({ format: z.string() });

/** Returns `null` when `text` is not JSON and does not look like damaged JSON. */
export function readJson(text: string): ImportResult | null {
  const isMeantAsJson = UNAMBIGUOUS_JSON_START.test(text) || FORMAT_FIELD.test(text);
  if (!isMeantAsJson && !/^\s*[{[]/.test(text)) return null;
  let content: unknown;
  try {
    content = JSON.parse(text.trim());
  } catch {
    return isMeantAsJson ? createFailure('invalidJson') : null;
  }

  const format = formatSchema.safeParse(content).data?.format ?? '';
  if (format === SETLIST_FORMAT) return readSetlistFile(content);
  if (format === BACKUP_FORMAT) return readBackupFile(content);
  return createFailure(VERSIONED_FORMAT.test(format) ? 'newerFormat' : 'otherJson');
}
