import { expect, test } from 'vitest';

import { readFile } from '../../../test/files/readers';
// Both files were written by the first release. Never regenerate them.
import releasedBackup from '../../../test/files/setlist-backup-v1.json';
import releasedSetlistFile from '../../../test/files/setlist-v1.json';
import { MAX_LIBRARY_BYTES } from '../../library/limits';
import { MAX_BACKUP_BYTES } from '../limits';

test('a backup from the first release keeps every value', () => {
  const result = readFile(JSON.stringify(releasedBackup));
  expect(result.setlists).toMatchObject([releasedSetlistFile.setlist]);
});

test('a damaged song refuses the whole backup and is named by its path', () => {
  const setlists = [{ name: 'Set', songs: [{ name: 'Kite' }, { name: 'Amber', pattern: '?' }] }];
  expect(readFile(JSON.stringify({ ...releasedBackup, setlists }))).toEqual({
    kind: 'failure',
    cause: 'invalidStructure',
    path: 'setlists[0].songs[1]',
  });
});

test('the backup limit is above what the library can hold', () => {
  expect(MAX_BACKUP_BYTES).toBeGreaterThan(MAX_LIBRARY_BYTES);
});
