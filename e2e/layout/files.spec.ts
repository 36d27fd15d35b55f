import { createSetlistFile, loadSetlist, openApp, pickFiles } from '../support/app';
import { pressControls } from './actions';
import { test } from './test';
import { FULL_SETLIST, LONG_NAME, UNBROKEN_NAME, UNBROKEN_SETLIST } from './userData';

const SPREADSHEET = [
  'Paper,BPM,Lanterns',
  `${UNBROKEN_NAME},350,6/8`,
  `${LONG_NAME},,4/4`,
  ...Array.from({ length: 12 }, () => 'Seven Stairs,99.6,7/8'),
].join('\n');

function createTextFile(extension, text) {
  return {
    name: `${UNBROKEN_NAME}.${extension}`,
    mimeType: 'text/plain',
    buffer: Buffer.from(text),
  };
}

/** Backs up two setlists and deletes one. Ends on Setlists and returns the backup's path. */
async function createBackup(page) {
  await openApp(page);
  await loadSetlist(page, FULL_SETLIST);
  await loadSetlist(page, UNBROKEN_SETLIST);
  const downloadPromise = page.waitForEvent('download');
  await pressControls(page, 'open-setlists', 'setlists-backup');
  await pressControls(page, 'setlist-options', 'setlist-delete', 'dialog-confirm');
  return (await downloadPromise).path();
}

test('Paste a list', async ({ page, checkState }) => {
  await page.goto('/paste');
  await pressControls(page, 'paste-clipboard');
  await page.getByText(/^There is no text to paste/).waitFor();
  await checkState('paste-clipboard');
  await page.getByTestId('paste-text').fill(`Set 1\n${LONG_NAME} (96)\nSet 2\nSeven Stairs`);
  await checkState('paste-preview');
  await pressControls(page, 'paste-preview');
  await checkState('import-song');
});

test('the preview of a spreadsheet', async ({ page, checkState }) => {
  await page.goto('/setlists');
  await pickFiles(page, createTextFile('csv', SPREADSHEET));
  await checkState('import-notices');
  await pressControls(page, 'import-notices-all');
  await checkState('import-notices-sheet');
  await pressControls(page, 'sheet-close', 'import-columns');
  await checkState('import-columns-sheet');
});

test('the preview of two files, with an invalid row', async ({ page, checkState }) => {
  await page.goto('/setlists');
  await pickFiles(page, [FULL_SETLIST, UNBROKEN_SETLIST].map(createSetlistFile));
  await pressControls(page, 'import-include');
  await page.getByTestId('import-song-name').first().fill('');
  await checkState('import-waiting');
});

test('import failures', async ({ page, checkState }) => {
  await page.goto('/setlists');
  await pickFiles(page, createTextFile('txt', 'The van leaves at five, so please be early.'));
  await checkState('import-as-list');
  await pressControls(page, 'import-cancel');
  // Bytes that are not UTF-8 get the longest explanation.
  await pickFiles(page, createTextFile('csv', [0xc3, 0x28, 0x00, 0xa0]));
  await checkState('import-pick-again');
});

test('Import preview without a file', async ({ page, checkState }) => {
  await page.goto('/import');
  await checkState('import-preview-screen');
});

test('the preview of a backup', async ({ page, checkState }) => {
  const backupPath = await createBackup(page);
  await pickFiles(page, backupPath);
  await checkState('restore-row');
  await pressControls(page, 'import-confirm');
  await pickFiles(page, backupPath);
  await page.getByTestId('toast').waitFor({ state: 'detached' });
  await checkState('restore-row');
});

test.describe(() => {
  test.use({ expectedConsoleError: /Date formatting failed/ });

  test('the error screen', async ({ page, checkState }) => {
    const backupPath = await createBackup(page);
    await page.evaluate(() => {
      // eslint-disable-next-line no-extend-native -- The preview then throws while it renders.
      Date.prototype.toLocaleDateString = () => {
        throw new Error('Date formatting failed');
      };
    });
    await pickFiles(page, backupPath);
    await checkState('error-screen');
  });
});
